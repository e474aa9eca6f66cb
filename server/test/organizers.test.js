import { organizerSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteExpiredData } from '../src/services/cleanup.js';
import { createClient, guest, listUploadedFiles, seeder, server } from './support/fixture.js';
import { JPEG_FILE } from './support/images.js';

let organizer;
let member;

beforeEach(async () => {
  organizer = await seeder.publishOrganizer({ country: 'LV' });
  member = await seeder.signInContributor({ organizerId: organizer.id });
});

const sendEdit = (changes, session = member) =>
  createClient(session)
    .put(`/organizers/${organizer.id}`)
    .send({ ...organizer, ...changes });

const submitEdit = async changes => (await sendEdit(changes).expect(200)).body;

describe('page edit', () => {
  test('is not public before approval', async () => {
    await submitEdit({ name: 'Renamed' });
    await guest.get('/organizers').expect(200, { items: [organizer] });
  });

  test('publishes normalized contacts after approval', async () => {
    await seeder.approveSubmission(
      await submitEdit({ phone: '2123 4567', socials: [{ url: 'instagram.com/club' }] }),
    );
    expect(organizerSchema.strict().parse(await seeder.getOrganizer(organizer.id))).toMatchObject({
      phone: '+37121234567',
      socials: [{ kind: 'instagram', url: 'https://instagram.com/club' }],
      revision: 1,
    });
  });

  test.each([
    [{ name: 'tooLong' }, { name: 'a'.repeat(121) }],
    [{ 'description.et': 'tooLong' }, { description: { et: 'a'.repeat(5001) } }],
    [{ socials: 'tooMany' }, { socials: Array(11).fill({ url: 't.me/club' }) }],
  ])('returns 400 with %j', async (fieldErrors, changes) => {
    expect(await sendEdit(changes)).toMatchObject({ status: 400, body: { fieldErrors } });
  });

  test('returns 403 for a member of another organizer', async () => {
    const { id: organizerId } = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
    await sendEdit({}, await seeder.signInContributor({ organizerId })).expect(403);
  });

  test('gets 409 at approval after it was replaced', async () => {
    const { id } = await submitEdit({ name: 'First' });
    await submitEdit({ name: 'Second' });
    await createClient(seeder.moderator).post(`/review/${id}/approve`).expect(409);
  });

  test('gets 409 at approval after another edit was published', async () => {
    const { id } = await submitEdit({ name: 'First' });
    await seeder.editOrganizer(organizer, { email: 'info@club.example' });
    await createClient(seeder.moderator).post(`/review/${id}/approve`).expect(409);
  });
});

describe('new organizer', () => {
  const submitOrganizer = () => seeder.callApi(member, 'POST /organizers', { name: 'Zemgale' });

  test('does not make its submitter a member', async () => {
    await seeder.approveSubmission(await submitOrganizer());
    expect((await seeder.callApi(member, 'GET /me')).organizerIds).toEqual([organizer.id]);
  });

  test('can be corrected by its author after a rejection', async () => {
    const { targetId } = await seeder.rejectSubmission(await submitOrganizer());
    await seeder.approveSubmission(
      await seeder.callApi(member, `PUT /organizers/${targetId}`, { name: 'Zemgale Pit Bike' }),
    );
    expect((await seeder.getOrganizer(targetId)).name).toBe('Zemgale Pit Bike');
  });
});

describe('logo', () => {
  let logoPath;

  beforeEach(async () => {
    logoPath = await seeder.uploadLogo(member, organizer, JPEG_FILE);
  });

  async function runCleanupTwoDaysLater() {
    await server.pool.query(`UPDATE uploads SET created_at = now() - interval '2 days'`);
    await deleteExpiredData(server);
  }

  test('is public only after approval', async () => {
    const submission = await submitEdit({ logoPath });
    await guest.get(logoPath).expect(404);
    await seeder.approveSubmission(submission);
    await guest.get(logoPath).expect(200).expect('Content-Type', 'image/webp');
  });

  test('cannot be the pending upload of another user', async () => {
    const { body } = await sendEdit({ logoPath }, seeder.moderator).expect(400);
    expect(body.fieldErrors).toEqual({ logoPath: 'notFound' });
  });

  test('survives an edit of other fields by another user', async () => {
    await seeder.approveSubmission(await submitEdit({ logoPath }));
    await seeder.editOrganizer(organizer, { logoPath, name: 'Renamed' });
    await guest.get(logoPath).expect(200);
  });

  test('is deleted when its removal is approved', async () => {
    await seeder.approveSubmission(await submitEdit({ logoPath }));
    await seeder.approveSubmission(await submitEdit({ logoPath: null }));
    expect(await listUploadedFiles()).toEqual([]);
  });

  test('can be resubmitted days after a rejection', async () => {
    await seeder.rejectSubmission(await submitEdit({ logoPath }));
    await runCleanupTwoDaysLater();
    await sendEdit({ logoPath }).expect(200);
  });

  test('is deleted by the cleanup if it was never submitted', async () => {
    await runCleanupTwoDaysLater();
    expect(await listUploadedFiles()).toEqual([]);
  });
});
