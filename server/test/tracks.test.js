import { trackSchema } from '@amberlap/shared';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildSchedule } from '../../dev/builders.js';
import { createClient, expectError, guest, requestApproval, seeder } from './support/fixture.js';

const NEW_TRACK = {
  name: 'Smiltenes kartodroms',
  country: 'LV',
  town: 'Smiltene',
  lat: 57.42,
  lng: 25.92,
  lengthM: 1100,
  timeZone: 'Europe/Riga',
};

test('a new database has the 12 initial tracks', async () => {
  expect(
    trackSchema
      .strict()
      .array()
      .parse(await seeder.listItems(null, '/tracks')),
  ).toHaveLength(12);
});

test('an added track is public at once', async () => {
  const track = await seeder.callApi(seeder.moderator, 'POST /tracks', NEW_TRACK);
  expect(await seeder.listItems(null, '/tracks')).toContainEqual({
    ...NEW_TRACK,
    id: track.id,
    website: null,
    revision: 0,
  });
});

test('returns 400 for an unknown time zone', async () => {
  const response = await createClient(seeder.moderator)
    .post('/tracks')
    .send({ ...NEW_TRACK, timeZone: 'Europe/Smiltene' });
  expect(response).toMatchObject({ status: 400, body: { fieldErrors: { timeZone: 'invalid' } } });
});

test('a name that matches another track is refused', async () => {
  const response = await createClient(seeder.moderator)
    .post('/tracks')
    .send({ ...NEW_TRACK, name: 'Nemuno Ziedas' });
  expectError(response, 400, { fieldErrors: { name: 'duplicate' } });
});

describe('a proposed track', () => {
  const proposeTrack = async () =>
    seeder.callApi(await seeder.signInContributor(), 'POST /tracks/proposals', NEW_TRACK);

  test('is public only after approval', async () => {
    const proposal = await proposeTrack();
    await guest.get(`/tracks/${proposal.targetId}`).expect(404);
    await seeder.approveSubmission(proposal);
    await guest.get(`/tracks/${proposal.targetId}`).expect(200);
  });

  test('is one submission when it is sent again with its targetId', async () => {
    const session = await seeder.signInContributor();
    const { targetId } = await seeder.callApi(session, 'POST /tracks/proposals', NEW_TRACK);
    await seeder.callApi(session, 'POST /tracks/proposals', { ...NEW_TRACK, targetId });
    expect(await seeder.listItems(seeder.moderator, '/review')).toMatchObject([{ targetId }]);
  });

  test("cannot be approved after another contributor's equal proposal", async () => {
    const proposal = await proposeTrack();
    await seeder.approveSubmission(await proposeTrack());
    await requestApproval(proposal).expect(400);
  });
});

describe('an existing track', () => {
  let track;

  beforeEach(() => {
    track = seeder.getTrack('KymiRing');
  });

  const sendEdit = changes =>
    createClient(seeder.moderator)
      .put(`/tracks/${track.id}`)
      .send({ ...track, baseRevision: 0, ...changes });

  const deleteTrack = () => createClient(seeder.moderator).delete(`/tracks/${track.id}`);

  const moveToPoland = () => sendEdit({ country: 'PL', timeZone: 'Europe/Warsaw' }).expect(200);

  const buildFields = () => ({ trackId: track.id, ...buildSchedule('2099-06-12') });
  const TEN_IN_WARSAW = '2099-06-12T08:00:00.000Z';

  test('keeps the local times of its events in a new time zone', async () => {
    const event = await seeder.publishEvent(buildFields());
    await moveToPoland();
    expect((await seeder.getEvent(event.id)).start).toBe(TEN_IN_WARSAW);
  });

  test('keeps the local times of a pending event in a new time zone', async () => {
    const submission = await seeder.submitEvent(seeder.moderator, buildFields());
    await moveToPoland();
    await seeder.approveSubmission(submission);
    expect((await seeder.getEvent(submission.targetId)).start).toBe(TEN_IN_WARSAW);
  });

  test('keeps a pending edit approvable in a new time zone', async () => {
    const event = await seeder.publishEvent(buildFields());
    const edit = await seeder.callApi(seeder.moderator, `PUT /events/${event.id}`, {
      ...event,
      priceAmount: 10,
    });
    await moveToPoland();
    await seeder.approveSubmission(edit);
    expect(await seeder.getEvent(event.id)).toMatchObject({
      start: TEN_IN_WARSAW,
      priceAmount: 10,
    });
  });

  test("gets 409 for an edit that would erase another moderator's", async () => {
    await sendEdit({ website: 'circuit.example' });
    expectError(await sendEdit({ town: 'Kausala' }), 409, { code: 'REVISION_OUTDATED' });
  });

  test('accepts an edit again after its response was lost', async () => {
    const { body } = await sendEdit({ town: 'Kausala' });
    await sendEdit({ town: 'Kausala' }).expect(200, body);
  });

  test('gets 404 when it is deleted a second time', async () => {
    await deleteTrack().expect(204);
    await deleteTrack().expect(404);
  });

  test('cannot be deleted while it has an event', async () => {
    await seeder.publishEvent(buildFields());
    expectError(await deleteTrack(), 409, { code: 'RECORD_IN_USE' });
  });

  test('cannot be deleted while it has a lap time', async () => {
    await seeder.saveLapTime(await seeder.signIn({ displayName: 'A' }), track);
    await deleteTrack().expect(409);
  });

  test('can be deleted after its event moved to another track', async () => {
    await seeder.editEvent(await seeder.publishEvent(buildFields()), {
      trackId: seeder.getTrack('Botniaring').id,
    });
    await deleteTrack().expect(204);
  });
});
