import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../dev/testing/testServer.js';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';

async function startServerBehindProxy() {
  const server = await startTestServer({ TRUST_PROXY_HOPS: '1' });
  onTestFinished(() => server.stop());

  /** Sends `requestCount` requests from `ipAddress` and returns how many got 429 with Retry-After. */
  return async function countRefusals(path, ipAddress, requestCount) {
    let refusalCount = 0;
    for (let index = 0; index < requestCount; index += 1) {
      const headers = { 'X-Forwarded-For': ipAddress };
      const response = await fetch(server.apiUrl + path, { method: 'POST', headers });
      const { code } = await response.json();
      if (code === 'RATE_LIMITED' && response.headers.has('Retry-After')) refusalCount += 1;
    }
    return refusalCount;
  };
}

test.each(['/auth/code', '/auth/verify', '/media', `/organizers/${UNKNOWN_ID}/logo`])(
  'refuses only request 1001 to %s from one IP address',
  async path => {
    const countRefusals = await startServerBehindProxy();
    expect(await countRefusals(path, '192.0.2.1', 1001)).toBe(1);
  },
);

test('counts the addresses behind a trusted proxy separately', async () => {
  const countRefusals = await startServerBehindProxy();
  await countRefusals('/auth/code', '192.0.2.1', 1001);
  expect(await countRefusals('/auth/code', '192.0.2.2', 1)).toBe(0);
});
