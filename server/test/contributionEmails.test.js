import { beforeEach, describe, expect, test } from 'vitest';
import { buildRelativeSchedule, buildSchedule } from '../../dev/builders.js';
import { seeder, server, waitForEmails } from './support/fixture.js';

let event;
let member;

beforeEach(async () => {
  event = await seeder.publishEvent(buildSchedule('2099-06-12'));
  member = await seeder.signInContributor({ organizerId: event.organizerId });
  await waitForEmails();
  await server.pool.query('DELETE FROM review_digests');
  server.mailer.messages.length = 0;
});

const submitEvent = (title, schedule = buildSchedule('2099-07-03'), session = member) =>
  seeder.submitEvent(session, { title: { en: title }, ...schedule });

const listSubjects = async session => (await waitForEmails(session)).map(({ subject }) => subject);

describe('a moderator', () => {
  test('is told what waits, with its title and date', async () => {
    await submitEvent('Round 2');
    expect(await listSubjects(seeder.moderator)).toEqual([
      'Waiting for review: New event · Round 2 · 3 Jul 2099',
    ]);
  });

  test('is not told of their own submission', async () => {
    await submitEvent('Round 2', buildRelativeSchedule(1), seeder.moderator);
    expect(await listSubjects(seeder.moderator)).toEqual([]);
  });

  describe('within an hour of the last email', () => {
    beforeEach(async () => {
      await submitEvent('Round 2');
      await waitForEmails();
      server.mailer.messages.length = 0;
    });

    test('gets no email for another ordinary submission', async () => {
      await submitEvent('Round 3');
      expect(await listSubjects(seeder.moderator)).toEqual([]);
    });

    test('gets one email for two submissions when the hour has passed', async () => {
      await submitEvent('Round 3');
      await submitEvent('Round 4');
      await waitForEmails();
      await server.pool.query(`
        UPDATE review_digests SET sent_at = sent_at - interval '1 hour';
        UPDATE pgboss.job SET start_after = start_after - interval '1 hour'`);
      expect(await waitForEmails(seeder.moderator)).toMatchObject([
        { text: expect.stringMatching(/Round 4.*Round 3/s) },
      ]);
    });

    test('is told at once of a status change', async () => {
      await seeder.callApi(member, `POST /events/${event.id}/cancellation`, {
        reason: 'Rain',
        isPostponed: true,
      });
      expect(await listSubjects(seeder.moderator)).toEqual([
        'Urgent review: Postponement · Round 1 · 12 Jun 2099',
      ]);
    });

    test('is told at once of an event that starts within 72 hours', async () => {
      await submitEvent('Round 3', buildRelativeSchedule(2));
      expect(await listSubjects(seeder.moderator)).toEqual([
        expect.stringContaining('Urgent review: New event · Round 3'),
      ]);
    });
  });
});

describe('an author', () => {
  test('is told of a rejection, with its reason', async () => {
    await seeder.rejectSubmission(await submitEvent('Night race'), 'The track closes at 21:00');
    expect(await waitForEmails(member)).toMatchObject([
      {
        subject: 'Rejected: New event · Night race · 3 Jul 2099',
        text: expect.stringContaining('closes at 21:00'),
      },
    ]);
  });

  test('is told of an approved proposal', async () => {
    await seeder.approveSubmission(
      await seeder.callApi(member, 'POST /championships/proposals', { name: 'Cup', season: 2099 }),
    );
    expect(await listSubjects(member)).toEqual(['Approved: New championship · Cup']);
  });

  test('is told of an approved application in their language', async () => {
    expect(await listSubjects(await seeder.signInContributor({ language: 'lv' }))).toEqual([
      'Apstiprināts: Pieteikums',
    ]);
  });

  test('is not told of an approved event', async () => {
    await seeder.approveSubmission(await submitEvent('Round 2'));
    expect(await listSubjects(member)).toEqual([]);
  });
});
