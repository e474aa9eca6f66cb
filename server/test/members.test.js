import { beforeEach, expect, test } from 'vitest';
import { createClient, requestApproval, seeder, waitForEmails } from './support/fixture.js';

let organizerId;
let member;
let colleague;

beforeEach(async () => {
  organizerId = (await seeder.publishOrganizer()).id;
  member = await seeder.signInContributor({ organizerId, email: 'a@example.test' });
  colleague = await seeder.signInContributor({ organizerId, email: 'b@example.test' });
});

const removeColleague = (session = member) =>
  createClient(session).delete(`/organizers/${organizerId}/members/${colleague.user.id}`);

const listMembershipSubjects = async session =>
  (await waitForEmails(session))
    .map(({ subject }) => subject)
    .filter(subject => subject.includes('manages'));

test('a member sees who manages the page', async () => {
  expect(await seeder.listItems(member, `/organizers/${organizerId}/members`)).toEqual(
    [member, colleague].map(({ user: { id, email } }) => ({ id, email, displayName: null })),
  );
});

test('the existing members get an email when someone joins', async () => {
  expect(await listMembershipSubjects(member)).toEqual([
    'b@example.test now manages Daugava Moto Club',
  ]);
});

test('removing a member twice sends them one email', async () => {
  await removeColleague().expect(204);
  await removeColleague().expect(204);
  expect(await listMembershipSubjects(colleague)).toEqual([
    'b@example.test no longer manages Daugava Moto Club',
  ]);
});

test('a member who leaves is not told of their own action', async () => {
  await removeColleague(colleague).expect(204);
  expect(await listMembershipSubjects(colleague)).toEqual([]);
});

test('leaving can be repeated after a lost response', async () => {
  await removeColleague(colleague);
  await removeColleague(colleague).expect(204);
});

test("removal withdraws the person's open submissions for the organizer", async () => {
  const submission = await seeder.submitEvent(colleague, { organizerId });
  await removeColleague();
  await requestApproval(submission).expect(409);
});

test('removal keeps their submissions for another organizer', async () => {
  const otherOrganizer = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
  const submission = await seeder.submitEvent(colleague, { organizerId: otherOrganizer.id });
  await removeColleague();
  await requestApproval(submission).expect(200);
});

test('a removed member cannot edit the events that they entered', async () => {
  const event = await seeder.publishEvent({ organizerId }, colleague);
  await removeColleague();
  await createClient(colleague)
    .put(`/events/${event.id}`)
    .send({ ...event, priceAmount: 1 })
    .expect(403);
});

test("a member sees that a colleague's change is pending", async () => {
  const event = await seeder.publishEvent({ organizerId });
  await seeder.callApi(colleague, `POST /events/${event.id}/cancellation`, { reason: 'Rain' });
  expect(await seeder.listItems(member, `/organizers/${organizerId}/pending-changes`)).toEqual([
    { kind: 'cancellation', targetId: event.id, isOwn: false },
  ]);
});
