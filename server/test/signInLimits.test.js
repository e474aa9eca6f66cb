import supertest from 'supertest';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../../dev/testing/testServer.js';

const EMAIL = 'name@example.test';

const server = await startTestServer({ TRUST_PROXY_HOPS: '1' });
beforeEach(() => server.reset());
afterAll(() => server.stop());

/** A phone at `ipAddress`. It remembers the code that its last request sent. */
function createPhone(ipAddress, requestId = ipAddress) {
  const phone = { ipAddress };
  const sendRequest = (path, body) =>
    supertest(server.apiUrl)
      .post(path)
      .set('X-Forwarded-For', phone.ipAddress)
      .send({ email: EMAIL, requestId, ...body });

  phone.requestCode = async body => {
    const response = await sendRequest('/auth/code', body);
    if (response.ok) [phone.code] = /\d{6}/.exec(server.mailer.messages.at(-1).subject);
    return response;
  };
  phone.sendCode = () => sendRequest('/auth/verify', { code: phone.code });
  phone.sendWrongCode = () =>
    sendRequest('/auth/verify', { code: phone.code === '000000' ? '000001' : '000000' });
  return phone;
}

async function repeatRequest(requestCount, sendRequest) {
  const responses = [];
  for (let index = 0; index < requestCount; index += 1) responses.push(await sendRequest(index));
  return responses;
}

/** Requests three codes and guesses five times at each. Returns the number of evaluated guesses. */
async function guessCodes(phone) {
  const rounds = await repeatRequest(3, async () => {
    await phone.requestCode();
    return repeatRequest(5, phone.sendWrongCode);
  });
  return rounds.flat().filter(({ status }) => status === 401).length;
}

test("a stranger's requests and guesses leave the owner's code valid", async () => {
  const [owner, stranger] = [createPhone('192.0.2.1'), createPhone('192.0.2.2')];
  await owner.requestCode();
  await guessCodes(stranger);
  await owner.sendCode().expect(200);
});

test('a stranger cannot use up the hourly codes', async () => {
  await repeatRequest(20, () => createPhone('192.0.2.2').requestCode());
  expect((await createPhone('192.0.2.1').requestCode()).status).toBe(204);
});

test('a code works after the phone changes network', async () => {
  const phone = createPhone('192.0.2.1');
  await phone.requestCode();
  phone.ipAddress = '192.0.2.9';
  await phone.sendCode().expect(200);
});

test('a mailbox gets at most 15 codes an hour', async () => {
  await repeatRequest(20, index => createPhone(`192.0.2.${index}`).requestCode());
  expect(server.mailer.messages).toHaveLength(15);
});

test('the addresses of one IPv6 subnet are one client', async () => {
  await repeatRequest(8, index => createPhone(`2001:db8::${index}`).requestCode());
  expect(server.mailer.messages).toHaveLength(5);
});

test('tagged addresses share the limit of their mailbox', async () => {
  const phone = createPhone('192.0.2.1');
  await repeatRequest(8, index => phone.requestCode({ email: `name+${index}@example.test` }));
  expect(server.mailer.messages).toHaveLength(5);
});

test('at most 10 guesses per IP address and 30 in all are evaluated, even if their codes are deleted', async () => {
  const guessCounts = await repeatRequest(4, async index => {
    await server.pool.query('DELETE FROM sign_in_codes');
    return guessCodes(createPhone(`192.0.2.${index}`));
  });
  expect(guessCounts).toEqual([10, 10, 10, 0]);
});

test('a refusal says when the oldest code stops counting', async () => {
  const phone = createPhone('192.0.2.1');
  await repeatRequest(5, () => phone.requestCode());
  await server.pool.query(`UPDATE sign_in_codes SET created_at = now() - interval '40 minutes'`);
  const { headers } = await phone.requestCode();
  expect(Math.ceil(headers['retry-after'] / 60)).toBe(20);
});

test('the fifth wrong code asks for a new one', async () => {
  const phone = createPhone('192.0.2.1');
  await phone.requestCode();
  const responses = await repeatRequest(5, phone.sendWrongCode);
  expect(responses.slice(3).map(({ body }) => body.fieldErrors.code)).toEqual([
    'wrongCode',
    'expiredCode',
  ]);
});
