import { beforeEach, expect, test } from 'vitest';
import { setUserRole } from '../src/services/accounts.js';
import { createClient, seeder, server } from './support/fixture.js';

let applicant;

beforeEach(async () => {
  applicant = await seeder.signIn();
});

const submitApplication = (fields, session = applicant) =>
  seeder.callApi(session, 'POST /applications', { reason: 'We run track days', ...fields });

const getUser = (session = applicant) => seeder.callApi(session, 'GET /me');

test('a pending application grants nothing', async () => {
  await submitApplication({ kind: 'organizer', organizerId: (await seeder.publishOrganizer()).id });
  expect(await getUser()).toMatchObject({ role: 'rider', organizerIds: [] });
});

test('an approved team application grants no membership, even with organizerId', async () => {
  const { id: organizerId } = await seeder.publishOrganizer();
  await seeder.approveSubmission(await submitApplication({ kind: 'team', organizerId }));
  expect(await getUser()).toMatchObject({ role: 'contributor', organizerIds: [] });
});

test('an approved application for an existing organizer creates the membership', async () => {
  const { id: organizerId } = await seeder.publishOrganizer();
  await seeder.approveSubmission(await submitApplication({ kind: 'organizer', organizerId }));
  expect(await getUser()).toMatchObject({ role: 'contributor', organizerIds: [organizerId] });
});

test('an approved application for a new organizer creates its page for the applicant', async () => {
  await seeder.approveSubmission(
    await submitApplication({ kind: 'organizer', organizerName: 'Žaibo Trasa' }),
  );
  const [organizerId] = (await getUser()).organizerIds;
  expect((await seeder.getOrganizer(organizerId)).name).toBe('Žaibo Trasa');
});

test('applying again for a new organizer replaces the open application', async () => {
  await submitApplication({ kind: 'organizer', organizerName: 'Zaibo' });
  await submitApplication({ kind: 'organizer', organizerName: 'Žaibo Trasa' });
  expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
    { subject: { en: 'Žaibo Trasa' } },
  ]);
});

test('applying as a rider, for a new page and for an existing page leaves the last application', async () => {
  const { id: organizerId } = await seeder.publishOrganizer();
  await submitApplication({ kind: 'rider' });
  await submitApplication({ kind: 'organizer', organizerName: 'Žaibo Trasa' });
  await submitApplication({ kind: 'organizer', organizerId });
  expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
    { targetId: organizerId },
  ]);
});

test('an application for a sixth existing page gets 429', async () => {
  const statuses = [];
  for (const name of 'ABCDEF') {
    const application = {
      kind: 'organizer',
      organizerId: (await seeder.publishOrganizer({ name })).id,
      reason: 'I help',
    };
    statuses.push((await createClient(applicant).post('/applications').send(application)).status);
  }
  expect(statuses).toEqual([201, 201, 201, 201, 201, 429]);
});

test('approval does not demote a moderator', async () => {
  await seeder.approveSubmission(await submitApplication({ kind: 'rider' }, seeder.moderator));
  expect((await getUser(seeder.moderator)).role).toBe('moderator');
});

test('the role rider removes the memberships', async () => {
  const member = await seeder.signInContributor({
    organizerId: (await seeder.publishOrganizer()).id,
  });
  await setUserRole(server, member.user.email, 'rider');
  expect(await getUser(member)).toMatchObject({ role: 'rider', organizerIds: [] });
});

test.each([
  [{ organizerName: 'required' }, { kind: 'organizer', reason: 'We run track days' }],
  [{ reason: 'tooLong' }, { kind: 'rider', reason: 'a'.repeat(501) }],
])('returns 400 with %j', async (fieldErrors, application) => {
  const response = await createClient(applicant).post('/applications').send(application);
  expect(response).toMatchObject({ status: 400, body: { fieldErrors } });
});
