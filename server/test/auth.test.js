import { sessionSchema } from '@amberlap/shared';
import { describe, expect, test } from 'vitest';
import { createClient, guest, listStatuses, seeder, server } from './support/fixture.js';

const EMAIL = 'rider@example.test';

async function requestCode(body) {
  await guest
    .post('/auth/code')
    .send({ email: EMAIL, ...body })
    .expect(204);
  return seeder.readSignInCode(EMAIL);
}

const verifyCode = (code, body) => guest.post('/auth/verify').send({ email: EMAIL, code, ...body });

const getOtherCode = code => (code === '000000' ? '000001' : '000000');

const sendConcurrently = (requestCount, sendRequest) =>
  Promise.all(Array.from({ length: requestCount }, sendRequest));

describe('sign-in code', () => {
  test('creates a rider without a display name and with all preferences on', async () => {
    const { body } = await verifyCode(await requestCode(), { language: 'lt' }).expect(200);
    expect(sessionSchema.parse(body).user).toMatchObject({
      email: EMAIL,
      role: 'rider',
      displayName: null,
      language: 'lt',
      notifyPrefs: { reminders: true, newEvents: true, changes: true, media: true },
    });
  });

  test('ignores case and surrounding spaces in the email address', async () => {
    const { user } = await seeder.signIn({ email: EMAIL });
    const typedEmail = { email: ' Rider@Example.test ' };
    const { body } = await verifyCode(await requestCode(typedEmail), typedEmail);
    expect(body.user.id).toBe(user.id);
  });

  test('gives one account to both spellings of an international domain', async () => {
    const { user } = await seeder.signIn({ email: 'info@xn--biernieki-mrb.test' });
    const email = 'info@biķernieki.test';
    await guest.post('/auth/code').send({ email });
    const { body } = await verifyCode(await seeder.readSignInCode(user.email), { email });
    expect(body.user.id).toBe(user.id);
  });

  test('accepts a code pasted with a space', async () => {
    const code = await requestCode();
    await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`).expect(200);
  });

  test('is mailed in the requested language', async () => {
    const code = await requestCode({ language: 'lv' });
    expect(server.mailer.messages.at(-1).subject).toBe(`${code} ir tavs Amberlap kods`);
  });

  test('returns 401 for a wrong code', async () => {
    const response = await verifyCode(getOtherCode(await requestCode()));
    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_CODE' } });
  });

  test('expires after 10 minutes', async () => {
    const code = await requestCode();
    await server.pool.query(`UPDATE sign_in_codes SET created_at = now() - interval '10 minutes'`);
    await verifyCode(code).expect(401);
  });

  test('works once for concurrent requests', async () => {
    const code = await requestCode();
    expect(listStatuses(await sendConcurrently(3, () => verifyCode(code)))).toEqual([
      200, 401, 401,
    ]);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %i concurrent wrong attempts the right code gives %i', async (attemptCount, status) => {
    const code = await requestCode();
    await sendConcurrently(attemptCount, () => verifyCode(getOtherCode(code)));
    await verifyCode(code).expect(status);
  });

  test('is sent at most 5 times per email per hour', async () => {
    const responses = await sendConcurrently(7, () =>
      guest.post('/auth/code').send({ email: EMAIL }),
    );
    expect(listStatuses(responses)).toEqual([204, 204, 204, 204, 204, 429, 429]);
  });
});

describe('session', () => {
  const ageSessions = interval =>
    server.pool.query('UPDATE sessions SET last_used_at = last_used_at - $1::interval', [interval]);

  test('ends at sign-out', async () => {
    const rider = createClient(await seeder.signIn());
    await rider.delete('/auth/session').expect(204);
    await rider.get('/me').expect(401);
  });

  test('expires a year after its last use', async () => {
    const rider = createClient(await seeder.signIn());
    await ageSessions('367 days');
    await rider.get('/me').expect(401);
  });

  test('is extended by use', async () => {
    const rider = createClient(await seeder.signIn());
    await ageSessions('300 days');
    await rider.get('/me');
    await ageSessions('300 days');
    await rider.get('/me').expect(200);
  });

  test('is stored as the hash of its token', async () => {
    const { token } = await seeder.signIn();
    const { rowCount } = await server.pool.query(
      'SELECT FROM sessions WHERE token_hash = sha256($1)',
      [Buffer.from(token)],
    );
    expect(rowCount).toBe(1);
  });
});
