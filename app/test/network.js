import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

/** Starts a proxy that stands for the phone's network, between the app and `serverUrl`. */
export async function startNetwork(serverUrl) {
  // Each request as "METHOD /path".
  const requests = [];
  let rules = [];

  function forwardRequest(request, response, responseGate) {
    const { method, headers, url } = request;
    const upstreamRequest = sendRequest(
      serverUrl + url,
      { method, headers, agent: false },
      async upstream => {
        await responseGate;
        upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers));
      },
    );
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  }

  const proxy = createServer((request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);
    const rule = rules.findLast(({ pattern }) => pattern.test(requestLine));
    (rule?.handleRequest ?? forwardRequest)(request, response);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const addRule = (pattern, handleRequest) => rules.push({ pattern, handleRequest });

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    disconnect: (pattern = /./) => addRule(pattern, (request, response) => response.destroy()),
    restore: () => (rules = []),
    stop: () => proxy.close().closeAllConnections(),

    replaceResponses(pattern, { status, contentType = 'application/json', body = '{}' }) {
      addRule(pattern, (request, response) =>
        response.writeHead(status, { 'Content-Type': contentType }).end(body),
      );
    },

    /** The server handles matching requests, but their responses wait for the returned function. */
    holdResponses(pattern) {
      let releaseResponses;
      const gate = new Promise(resolve => (releaseResponses = resolve));
      addRule(pattern, (request, response) => forwardRequest(request, response, gate));
      return releaseResponses;
    },
  };
}
