import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';

/** Starts a proxy that stands for the phone's network, between the app and `serverUrl`. */
export async function startNetwork(serverUrl) {
  // Each request as "METHOD /path".
  const requests = [];
  const upstreamResponses = [];
  let rules = [];

  async function requestUpstream(request) {
    const { method, headers, url } = request;
    const body = await buffer(request);
    const upstreamRequest = sendRequest(serverUrl + url, { method, headers, agent: false });
    const [upstream] = await once(upstreamRequest.end(body), 'response');
    return upstream;
  }

  async function forwardRequest(request, response, responseGate) {
    const upstreamResponse = requestUpstream(request);
    upstreamResponses.push(upstreamResponse);
    try {
      const [upstream] = await Promise.all([upstreamResponse, responseGate]);
      upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers));
    } catch {
      response.destroy();
    }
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

    /** Resolves when the server has answered every forwarded request, so none outlives its test. */
    stop() {
      proxy.close().closeAllConnections();
      return Promise.allSettled(upstreamResponses);
    },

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
