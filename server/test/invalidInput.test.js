import { FIELD_ERROR_CODES } from '@amberlap/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createClient, guest, seeder } from './support/fixture.js';
import { buildRouteTable, sendRequest } from './support/routeTable.js';

const BOUNDARY_TEXTS = [
  ' ',
  '\0',
  "'; --",
  '%',
  '__proto__',
  '-1',
  '1e309',
  '99999999999',
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '00000000-0000-0000-0000-000000000000',
];
const TEXT_VALUES = [
  ...BOUNDARY_TEXTS,
  ...fc.sample(fc.string({ unit: 'binary', minLength: 1 }), 4),
];
const JSON_VALUES = [
  ...TEXT_VALUES,
  '\ud800',
  null,
  2 ** 31,
  -1,
  1e-320,
  [null],
  { en: '\0' },
  [{ url: 1 }],
  ...fc.sample(fc.jsonValue(), 6),
];

/** Lists copies of `entry` in which one field of `entry[part]` has one of `values`. */
const listMutations = (entry, part, values) =>
  Object.keys(entry[part] ?? {}).flatMap(name =>
    values.map(value => ({ ...entry, [part]: { ...entry[part], [name]: value } })),
  );

async function expectNoServerError(listRequests) {
  for (const request of (await buildRouteTable('moderator')).flatMap(listRequests)) {
    const { status, body } = await sendRequest(request);
    const description = JSON.stringify({ ...request, session: undefined, file: undefined });
    expect(status, description).toBeLessThan(500);
    expect(FIELD_ERROR_CODES, description).toEqual(
      expect.arrayContaining(Object.values(body.fieldErrors ?? {})),
    );
  }
}

test('no path parameter causes a server error', () =>
  expectNoServerError(entry => listMutations(entry, 'params', TEXT_VALUES)));

test('no query parameter causes a server error', () =>
  expectNoServerError(entry => listMutations(entry, 'query', [...TEXT_VALUES, '', ['1', '2']])));

test('no body field causes a server error', () =>
  expectNoServerError(entry =>
    listMutations(entry, 'body', entry.file ? TEXT_VALUES : JSON_VALUES),
  ));

test('no body of the wrong shape causes a server error', () =>
  expectNoServerError(entry =>
    [undefined, [], {}, 'text'].map(body => ({ ...entry, body, file: undefined })),
  ));

test('no file content causes a server error', () =>
  expectNoServerError(entry =>
    entry.file
      ? [[], ...fc.sample(fc.uint8Array(), 10)].map(bytes => ({
          ...entry,
          file: Buffer.from(bytes),
        }))
      : [],
  ));

test.each([
  ['malformed JSON', { 'Content-Type': 'application/json' }],
  ['an unknown charset', { 'Content-Type': 'application/json; charset=x' }],
  ['corrupt gzip data', { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }],
  ['an unterminated multipart body', { 'Content-Type': 'multipart/form-data; boundary=x' }],
  ['a multipart body without a boundary', { 'Content-Type': 'multipart/form-data' }],
])('returns 400 for %s', async (description, headers) => {
  const response = await createClient(seeder.moderator).post('/media').set(headers).send('{"a":');
  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_INPUT' } });
});

test('returns 400 for a malformed escape sequence in the path', async () => {
  await guest.get('/events/%E0%A4%A').expect(400);
});

test('every JSON route returns 400 for a body that is sent as text/plain', async () => {
  for (const entry of await buildRouteTable('moderator')) {
    if (!entry.body || entry.file) continue;
    const { status } = await sendRequest({ ...entry, body: JSON.stringify(entry.body) }).type(
      'text',
    );
    expect.soft(status, entry.route).toBe(400);
  }
});

test('returns 413 for a JSON body above 256 kB', async () => {
  const response = await guest.post('/auth/code').send({ email: 'a'.repeat(256 * 1024) });
  expect(response).toMatchObject({ status: 413, body: { code: 'TOO_LARGE' } });
});

test('returns a JSON 404 for an unknown route', async () => {
  await guest.get('/unknown').expect(404, { code: 'NOT_FOUND', message: 'route not found' });
});
