import { organizerSchema } from '@amberlap/shared';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteExpiredData } from '../src/services/cleanup.js';
import {
  createClient,
  expectError,
  guest,
  listUploadedFiles,
  requestApproval,
  seeder,
  server,
} from './support/fixture.js';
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
    [{ contacts: 'tooMany' }, { contacts: Array(6).fill({ role: 'press', email: 'a@club.test' }) }],
    [{ body: 'unchanged' }, {}],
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

  test("gets 409 at approval after a colleague's edit of the same field", async () => {
    const edit = await submitEdit({ name: 'First' });
    await seeder.editOrganizer(organizer, { name: 'Second' });
    expectError(await requestApproval(edit), 409, { conflictingFields: ['name'] });
  });

  test("merges with a colleague's edit of another field", async () => {
    const edit = await submitEdit({ name: 'First' });
    await seeder.editOrganizer(organizer, { email: 'info@club.example' });
    await seeder.approveSubmission(edit);
    expect(await seeder.getOrganizer(organizer.id)).toMatchObject({
      name: 'First',
      email: 'info@club.example',
    });
  });

  test('keeps the contact persons if it omits them', async () => {
    const { contacts } = await seeder.editOrganizer(organizer, {
      contacts: [{ role: 'press', phone: '2123 4567' }],
    });
    const editedOrganizer = await seeder.editOrganizer({ id: organizer.id }, { name: 'Renamed' });
    expect(editedOrganizer.contacts).toEqual(contacts);
  });
});

describe('a name that matches another page', () => {
  const name = 'daugava moto-club';

  test('is refused for a new page', async () => {
    expectError(await createClient(member).post('/organizers').send({ name }), 400, {
      fieldErrors: { name: 'duplicate' },
    });
  });

  test('is refused in an application', async () => {
    const application = { kind: 'organizer', organizerName: name, reason: 'We race' };
    expectError(await createClient(member).post('/applications').send(application), 400, {
      fieldErrors: { organizerName: 'duplicate' },
    });
  });

  test('is refused at approval if the other page appeared in the meantime', async () => {
    const edit = await submitEdit({ name: 'Zaibo Trasa' });
    await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
    expectError(await requestApproval(edit), 400, { fieldErrors: { name: 'duplicate' } });
  });

  test('does not prevent an edit of an existing duplicate', async () => {
    await seeder.publishOrganizer({ name: 'Other' });
    await server.pool.query('UPDATE organizers SET name = $1', [organizer.name]);
    await sendEdit({ email: 'info@club.example' }).expect(200);
  });
});

describe('deleting a page', () => {
  const deletePage = () => createClient(seeder.moderator).delete(`/organizers/${organizer.id}`);

  test('removes it with its logo', async () => {
    const logoPath = await seeder.uploadLogo(member, organizer, JPEG_FILE);
    await seeder.approveSubmission(await submitEdit({ logoPath }));
    await deletePage().expect(204);
    expect(await listUploadedFiles()).toEqual([]);
  });

  test('withdraws its pending edits', async () => {
    const edit = await submitEdit({ name: 'Renamed' });
    await deletePage();
    await requestApproval(edit).expect(409);
  });

  test('gets 409 while it has an event', async () => {
    await seeder.publishEvent({ organizerId: organizer.id });
    await deletePage().expect(409);
  });

  test('gets 404 the second time', async () => {
    await deletePage();
    await deletePage().expect(404);
  });
});

test.each([
  ['navy', 'light'],
  ['white', 'dark'],
])(
  'a transparent %s logo is padded to an opaque square on a %s background',
  async (color, expectedBackground) => {
    const svg = `<svg width="80" height="40"><circle cx="40" cy="20" r="9" fill="${color}"/></svg>`;
    const logoPath = await seeder.uploadLogo(
      member,
      organizer,
      await sharp(Buffer.from(svg)).png().toBuffer(),
    );
    const { body } = await createClient(member).get(logoPath);
    const { data, info } = await sharp(body).raw().toBuffer({ resolveWithObject: true });
    const [padding, background] = [0, 40].map(row => (data[row * 80 * 3] > 128 ? 'light' : 'dark'));
    expect({ ...info, padding, background }).toMatchObject({
      width: 80,
      height: 80,
      channels: 3,
      padding: expectedBackground,
      background: expectedBackground,
    });
  },
);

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
