import { describe, expect, test } from 'vitest';
import { createClient, guest, listUploadedFiles, seeder, server } from './support/fixture.js';
import { JPEG_FILE } from './support/images.js';

async function listTablesContaining(text) {
  const { rows } = await server.pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1`,
  );
  const tables = [];
  for (const { tablename } of rows) {
    const { rowCount } = await server.pool.query(
      `SELECT FROM ${tablename} r WHERE strpos(r::text, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tables.push(tablename);
  }
  return tables;
}

describe('PATCH /me', () => {
  test('changes one preference and keeps the others', async () => {
    const rider = createClient(await seeder.signIn({ notifyPrefs: { media: false } }));
    const { body } = await rider.patch('/me').send({ notifyPrefs: { changes: false } });
    expect(body.notifyPrefs).toEqual({
      reminders: true,
      newEvents: true,
      changes: false,
      media: false,
    });
  });

  test('cannot change the role', async () => {
    const { body } = await createClient(await seeder.signIn())
      .patch('/me')
      .send({ role: 'moderator' });
    expect(body.role).toBe('rider');
  });
});

describe('DELETE /me', () => {
  test('leaves the user id, email address and push token in no table', async () => {
    const event = await seeder.publishEvent();
    const session = await seeder.signInContributor({
      displayName: 'Rider 46',
      organizerId: event.organizerId,
    });
    await seeder.publishEvent({}, session);
    await seeder.attendEvent(session, event);
    await seeder.saveLapTime(session, event.track);
    await seeder.followOrganizer(session, event.organizerId);
    await seeder.callApi(session, 'PUT /me/push', { token: 'device-token' });
    const listTables = async () =>
      (
        await Promise.all(
          [session.user.id, session.user.email, 'device-token'].map(listTablesContaining),
        )
      ).flat();
    expect(await listTables()).toEqual(
      expect.arrayContaining([
        'attendance',
        'lap_times',
        'organizer_follows',
        'sessions',
        'sign_in_codes',
        'submissions',
      ]),
    );

    await createClient(session).delete('/me').expect(204);

    expect(await listTables()).toEqual([]);
  });

  test('corrects the attendee counts', async () => {
    const event = await seeder.publishEvent();
    const session = await seeder.signIn();
    await seeder.attendEvent(session, event);
    await seeder.attendEvent(seeder.moderator, event);
    await createClient(session).delete('/me');
    expect((await seeder.getEvent(event.id)).attendeeCount).toBe(1);
  });

  test('keeps the published events of a contributor', async () => {
    const session = await seeder.signInContributor();
    const event = await seeder.publishEvent({}, session);
    await createClient(session).delete('/me').expect(204);
    await guest.get(`/events/${event.id}`).expect(200, event);
  });

  test('deletes pending files and keeps published ones', async () => {
    const session = await seeder.signInContributor();
    const photo = { eventId: (await seeder.publishEvent()).id, kind: 'photo', file: JPEG_FILE };
    const { payload } = await seeder.approveSubmission(await seeder.submitMedia(session, photo));
    await seeder.submitMedia(session, photo);
    await createClient(session).delete('/me');
    const paths = (await listUploadedFiles()).map(fileName => `/files/${fileName}`);
    expect(paths.sort()).toEqual([payload.path, payload.thumbnailPath].sort());
  });
});
