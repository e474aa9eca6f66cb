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
    const headers = { ...request.headers, 'accept-encoding': 'identity' };
    const body = await buffer(request);
    const upstreamRequest = sendRequest(serverUrl + request.url, {
      method: request.method,
      headers,
      agent: false,
    });
    const [upstream] = await once(upstreamRequest.end(body), 'response');
    return {
      status: upstream.statusCode,
      contentType: upstream.headers['content-type'],
      body: await buffer(upstream),
    };
  }

  function forwardRequest(request) {
    upstreamResponses.push(requestUpstream(request));
    return upstreamResponses.at(-1);
  }

  // A rule's `getResponse` resolves to null to close the connection without a response.
  const proxy = createServer(async (request, response) => {
    const requestLine = `${request.method} ${request.url}`;
    requests.push(requestLine);
    const { getResponse = forwardRequest } =
      rules.findLast(({ pattern }) => pattern.test(requestLine)) ?? {};
    const result = await getResponse(request).catch(() => null);
    if (!result) return response.destroy();
    const { status, contentType = 'application/json', body = '{}' } = result;
    response.writeHead(status, { 'Content-Type': contentType, Connection: 'close' }).end(body);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const addRule = (pattern, getResponse) => rules.push({ pattern, getResponse });

  /** Resolves when the server has answered every forwarded request. */
  const waitForServer = () => Promise.allSettled(upstreamResponses);

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    waitForServer,
    restore: () => (rules = []),
    disconnect: (pattern = /./) => addRule(pattern, async () => null),
    replaceResponses: (pattern, response) => addRule(pattern, async () => response),
    /** Matching requests neither reach the server nor fail. */
    hangRequests: pattern => addRule(pattern, () => new Promise(() => {})),
    /** The server handles matching requests, but the app gets no response. */
    loseResponses: pattern => addRule(pattern, request => forwardRequest(request).then(() => null)),

    /** `mutateBody` changes the parsed JSON of each matching response. */
    editResponses(pattern, mutateBody) {
      addRule(pattern, async request => {
        const response = await forwardRequest(request);
        const body = JSON.parse(response.body);
        mutateBody(body);
        return { ...response, body: JSON.stringify(body) };
      });
    },

    /** The server handles matching requests, but their responses wait for the returned function. */
    holdResponses(pattern) {
      let releaseResponses;
      const releasePromise = new Promise(resolve => (releaseResponses = resolve));
      addRule(pattern, request => forwardRequest(request).finally(() => releasePromise));
      return releaseResponses;
    },

    /** Waits for the server, so that no request outlives its test. */
    stop() {
      proxy.close().closeAllConnections();
      return waitForServer();
    },
  };
}
