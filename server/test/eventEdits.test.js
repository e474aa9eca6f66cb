import { beforeEach, describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/builders.js';
import { setUserRole } from '../src/services/accounts.js';
import {
  createClient,
  expectError,
  guest,
  listPushMessages,
  requestApproval,
  seeder,
  server,
  signInWithPush,
  waitForAttendeeEmails,
} from './support/fixture.js';

let event;
let submitter;

beforeEach(async () => {
  submitter = await seeder.signInContributor();
  event = await seeder.publishEvent(
    { info: { en: 'Gate 1' }, ...buildSchedule('2099-10-17') },
    submitter,
  );
});

const sendEdit = (changes, session = submitter) =>
  createClient(session)
    .put(`/events/${event.id}`)
    .send({ ...event, baseRevision: event.revision, ...changes });

const submitEdit = async changes => (await sendEdit(changes).expect(200)).body;

test('the published version is unchanged until approval', async () => {
  await submitEdit({ title: { en: 'Renamed' } });
  expect(await seeder.getEvent(event.id)).toEqual(event);
});

describe('after a colleague changed the event', () => {
  test('an edit of other fields keeps both changes', async () => {
    const otherChanges = { info: { en: 'Gate 2' }, registrationUrls: ['https://club.example/'] };
    await seeder.editEvent(event, otherChanges);
    await seeder.approveSubmission(await submitEdit({ priceAmount: 10 }));
    expect(await seeder.getEvent(event.id)).toMatchObject({ ...otherChanges, priceAmount: 10 });
  });

  test('an edit of another language of the same text keeps both changes', async () => {
    const edit = await submitEdit({ info: { en: 'Gate 1', lv: 'Vārti' } });
    await seeder.editEvent(event, { info: { en: 'Gate 2' } });
    await seeder.approveSubmission(edit);
    expect((await seeder.getEvent(event.id)).info).toEqual({ en: 'Gate 2', lv: 'Vārti' });
  });

  test('the review item lists only the fields that its author changed', async () => {
    await submitEdit({ priceAmount: 10 });
    await seeder.editEvent(event, { info: { en: 'Gate 2' } });
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([
      { changedFields: ['priceAmount'], conflictingFields: [] },
    ]);
  });

  test('an edit of the same field gets 409 at submission', async () => {
    await seeder.editEvent(event, { info: { en: 'Gate 2' } });
    expectError(await sendEdit({ info: { en: 'Gate 3' }, priceAmount: 10 }), 409, {
      code: 'REVISION_OUTDATED',
      changedFields: ['priceAmount', 'info.en'],
      conflictingFields: ['info.en'],
    });
  });

  test('a new start time conflicts with a new date at approval', async () => {
    const edit = await submitEdit({ start: '2099-10-17T06:00:00Z' });
    await seeder.editEvent(event, buildSchedule('2099-10-23'));
    expectError(await requestApproval(edit), 409, { conflictingFields: ['schedule'] });
  });

  test('the same change is approved without another revision', async () => {
    const edit = await submitEdit({ priceAmount: 10 });
    const editedEvent = await seeder.editEvent(event, { priceAmount: 10 });
    await seeder.approveSubmission(edit);
    expect(await seeder.getEvent(event.id)).toEqual(editedEvent);
  });

  test('an edit does not reverse a cancellation', async () => {
    await seeder.cancelEvent(event);
    expect((await seeder.editEvent(event, { priceAmount: 10 })).status).toBe('cancelled');
  });

  test('a new date for the cancelled event gets 409', async () => {
    await seeder.cancelEvent(event);
    expectError(await sendEdit(buildSchedule('2099-10-23')), 409, { code: 'EVENT_CANCELLED' });
  });
});

test('an edit that changes nothing gets 400', async () => {
  expectError(await sendEdit({}), 400, { fieldErrors: { body: 'unchanged' } });
});

test('an edit that is sent twice is one submission', async () => {
  await submitEdit({ priceAmount: 10 });
  await submitEdit({ priceAmount: 10 });
  expect(await seeder.listItems(seeder.moderator, '/review')).toHaveLength(1);
});

test('an edit that omits the deadline and the price mark keeps them', async () => {
  const fields = { registrationDeadline: '2099-10-10', isMinimumPrice: true };
  await seeder.editEvent(event, fields);
  const input = await seeder.buildEventInput({ ...buildSchedule('2099-10-17'), priceAmount: 10 });
  expect(await seeder.editEvent({ id: event.id }, input)).toMatchObject(fields);
});

describe('permission', () => {
  test('a submitter who is not a member cannot move the event to another organizer', async () => {
    const { id: organizerId } = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
    await sendEdit({ organizerId }).expect(403);
  });

  test('a member can move the event to another organizer', async () => {
    const { id: organizerId } = await seeder.publishOrganizer({ name: 'Žaibo Trasa' });
    const member = await seeder.signInContributor({ organizerId: event.organizerId });
    await sendEdit({ organizerId }, member).expect(200);
  });

  test('the edit of a demoted author cannot be approved', async () => {
    const edit = await submitEdit({ priceAmount: 10 });
    await setUserRole(server, submitter.user.email, 'rider');
    await requestApproval(edit).expect(403);
  });
});

describe('previous schedule', () => {
  const moveEvent = () => seeder.editEvent(event, buildSchedule('2099-10-19'));

  test('records the start and track before a move', async () => {
    const changes = { ...buildSchedule('2099-10-19'), trackId: seeder.getTrack('Porsche Ring').id };
    expect(await seeder.editEvent(event, changes)).toMatchObject({
      previousStart: event.start,
      previousTrack: event.track,
    });
  });

  test('survives a price change', async () => {
    expect((await seeder.editEvent(await moveEvent(), { priceAmount: 10 })).previousStart).toBe(
      event.start,
    );
  });

  test('survives a change of the start time', async () => {
    const editedEvent = await seeder.editEvent(await moveEvent(), {
      start: '2099-10-19T06:30:00Z',
    });
    expect(editedEvent.previousStart).toBe(event.start);
  });

  test('is not set by the same local time at a track in another zone', async () => {
    const editedEvent = await seeder.editEvent(event, {
      trackId: seeder.getTrack('Tor Poznań').id,
      start: '2099-10-17T10:00:00+02:00',
      end: '2099-10-17T18:00:00+02:00',
    });
    expect(editedEvent.previousStart).toBeNull();
  });
});

describe('a change note alone', () => {
  const changeNote = 'The gate opens at 07:00';
  let attendee;

  beforeEach(async () => {
    attendee = await signInWithPush();
    await seeder.attendEvent(attendee, event);
    await seeder.editEvent(event, { changeNote });
  });

  test('is the body of the push message', async () => {
    expect(await listPushMessages(attendee)).toMatchObject([{ body: changeNote }]);
  });

  test('is emailed to attendees', async () => {
    expect(await waitForAttendeeEmails()).toMatchObject([
      { text: expect.stringContaining(changeNote) },
    ]);
  });

  test('stands on the share page after a later edit', async () => {
    await seeder.editEvent(event, { priceAmount: 10 });
    await guest.get(`/share/events/${event.id}`).expect(200, new RegExp(changeNote));
  });

  test('leaves the share page when the event is past', async () => {
    await seeder.editEvent(event, buildSchedule('2020-06-01'));
    expect((await guest.get(`/share/events/${event.id}`).expect(200)).text).not.toContain(
      changeNote,
    );
  });

  test('gets 400 when it is sent again after approval', async () => {
    await sendEdit({ changeNote }).expect(400);
  });
});
