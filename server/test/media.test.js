import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { MAX_IMAGE_BYTES } from '@amberlap/shared';
import sharp from 'sharp';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { convertPhoto } from '../src/services/imageConversion.js';
import { createClient, guest, listUploadedFiles, seeder, server } from './support/fixture.js';
import { createImage, JPEG_FILE } from './support/images.js';

let event;
let contributor;

beforeEach(async () => {
  event = await seeder.publishEvent();
  contributor = await seeder.signInContributor();
});

const submitPhoto = (file = JPEG_FILE) =>
  seeder.submitMedia(contributor, { eventId: event.id, kind: 'photo', file });

const postMedia = (fields, file) =>
  createClient(contributor)
    .post('/media')
    .field({ eventId: event.id, ...fields })
    .attach('file', file, 'photo.jpg');

const readMetadata = async path =>
  sharp((await createClient(contributor).get(path)).body).metadata();

describe('stored image', () => {
  test('is upright and has no metadata', async () => {
    const file = await createImage(40, 20)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '56/1 57/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { width, height, exif } = await readMetadata((await submitPhoto(file)).path);
    expect({ width, height, exif }).toEqual({ width: 20, height: 40, exif: undefined });
  });

  test('is resized and has a thumbnail', async () => {
    const file = await createImage(4800, 1200).png().toBuffer();
    const { payload } = await seeder.approveSubmission(await submitPhoto(file));
    expect(
      await Promise.all([payload.path, payload.thumbnailPath].map(readMetadata)),
    ).toMatchObject([{ width: 2400 }, { width: 480 }]);
  });
});

describe('visibility', () => {
  test('a pending file is readable only by its uploader and moderators', async () => {
    const { path } = await submitPhoto();
    const sessions = [contributor, seeder.moderator, await seeder.signIn(), null];
    const responses = await Promise.all(sessions.map(session => createClient(session).get(path)));
    expect(responses.map(response => response.status)).toEqual([200, 200, 404, 404]);
  });

  test('a pending file may not be cached', async () => {
    await createClient(contributor)
      .get((await submitPhoto()).path)
      .expect('Cache-Control', 'no-store');
  });

  test('an approved photo is public on its event', async () => {
    await seeder.approveSubmission(await submitPhoto());
    const [{ path }] = (await seeder.getEvent(event.id)).media;
    await guest
      .get(path)
      .expect(200)
      .expect('Cache-Control', /^public/);
  });

  test('event summaries count the published photos and results', async () => {
    await submitPhoto();
    await seeder.approveSubmission(await submitPhoto());
    const { targetId } = await seeder.approveSubmission(await submitPhoto());
    await seeder.callApi(seeder.moderator, `DELETE /media/${targetId}`);
    await seeder.publishMedia({ eventId: event.id, kind: 'result', url: 'timing.example' });
    expect(await seeder.listItems(null, '/events')).toMatchObject([
      { photoCount: 1, resultCount: 1 },
    ]);
  });
});

test.each([
  ['rejected', submission => seeder.rejectSubmission(submission)],
  ['withdrawn', ({ id }) => seeder.callApi(contributor, `DELETE /submissions/${id}`)],
  [
    'removed',
    async submission => {
      const { targetId } = await seeder.approveSubmission(submission);
      await seeder.callApi(seeder.moderator, `DELETE /media/${targetId}`);
    },
  ],
])('the files of %s media are deleted', async (description, discardMedia) => {
  await discardMedia(await submitPhoto());
  expect(await listUploadedFiles()).toEqual([]);
});

test("removed media is marked in its author's submissions", async () => {
  const { targetId } = await seeder.approveSubmission(await submitPhoto());
  await seeder.callApi(seeder.moderator, `DELETE /media/${targetId}`);
  const [submission] = await seeder.listItems(contributor, '/me/submissions');
  expect(submission).toMatchObject({ targetId, isRemoved: true });
});

describe('an upload that is sent again with its targetId', () => {
  const fields = { kind: 'photo', targetId: randomUUID() };

  test('replaces the first, and its files', async () => {
    await postMedia(fields, JPEG_FILE).expect(201);
    await postMedia(fields, JPEG_FILE).expect(201);
    expect(await listUploadedFiles()).toHaveLength(2);
  });

  test('returns the approved submission', async () => {
    const { body } = await postMedia(fields, JPEG_FILE);
    await seeder.approveSubmission(body);
    await postMedia(fields, JPEG_FILE).expect(201, body);
  });
});

test('an upload directory that cannot be written gives 503', async () => {
  await rm(server.config.uploadDirectory, { recursive: true });
  onTestFinished(() => mkdir(server.config.uploadDirectory));
  await postMedia({ kind: 'photo' }, JPEG_FILE).expect(503);
});

test('a conversion is refused while 16 others wait', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 20 }, async () => convertPhoto(JPEG_FILE)),
  );
  expect(results.slice(0, 16).filter(result => result.reason)).toEqual([]);
  expect(results.at(-1).reason).toMatchObject({ status: 429, details: { retryAfterSeconds: 30 } });
});

const truncateFile = file => file.subarray(0, Math.floor(file.length * 0.7));

test.each([
  ['a file above 15 MB', 413, 'imageTooLarge', () => Buffer.alloc(MAX_IMAGE_BYTES + 1)],
  [
    'an image above 60 megapixels',
    413,
    'imageTooLarge',
    () => createImage(8000, 7501).png().toBuffer(),
  ],
  [
    'a truncated JPEG',
    400,
    'invalidImage',
    () => createImage(800, 800).jpeg().toBuffer().then(truncateFile),
  ],
  [
    'a truncated PNG',
    400,
    'invalidImage',
    () => createImage(800, 800).png().toBuffer().then(truncateFile),
  ],
  [
    'an SVG image',
    400,
    'invalidImage',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a text file', 400, 'invalidImage', () => Buffer.from('results')],
])('refuses %s with %i and stores nothing', async (description, status, errorCode, createFile) => {
  const response = await postMedia({ kind: 'photo' }, await createFile());
  expect(response).toMatchObject({ status, body: { fieldErrors: { file: errorCode } } });
  expect(await listUploadedFiles()).toEqual([]);
});

test.each([
  [{ kind: 'photo', url: 'photos.example' }, { file: 'required' }],
  [{ kind: 'livestream' }, { url: 'required' }],
  [{ kind: 'video' }, { file: 'invalid' }, JPEG_FILE],
  [{ kind: 'result', url: 'timing.example' }, { url: 'invalid' }, JPEG_FILE],
])('refuses the source of %j with %j', async (fields, fieldErrors, file) => {
  expect(await postMedia(fields, file)).toMatchObject({ status: 400, body: { fieldErrors } });
});
