// Lock order: the acting user, then the event, then attendance rows. A transaction that locks
// several events holds the publication lock, so at most one of them runs at a time.
import { queryColumn, queryRow, queryRows, queryValue } from '../database.js';
import { queryAsRider } from './riderRole.js';

// A rider's write is one statement, so the event is never locked during a network round trip.
const LOCKS = `
  locked_user AS (SELECT id FROM users WHERE id = $1 FOR KEY SHARE),
  locked_event AS (SELECT e.* FROM locked_user, events e WHERE e.id = $2 FOR NO KEY UPDATE OF e)`;

/** Returns the new attendee count, or undefined if no row was inserted. */
export const insertAttendance = (database, { userId, eventId }, { isRegistered = false, now }) =>
  queryValue(
    database,
    `WITH ${LOCKS}, inserted AS (
       INSERT INTO attendance (user_id, event_id, is_registered)
       SELECT $1, id, $3 FROM locked_event WHERE status = 'published' AND past_at > $4
       ON CONFLICT DO NOTHING RETURNING event_id
     )
     UPDATE events SET attendee_count = attendee_count + 1
     WHERE id = (SELECT event_id FROM inserted) RETURNING attendee_count`,
    [userId, eventId, isRegistered, now],
  );

export const updateRegistration = (database, { userId, eventId }, isRegistered) =>
  queryRows(
    database,
    `WITH ${LOCKS} UPDATE attendance SET is_registered = $3
     WHERE user_id = $1 AND event_id = (SELECT id FROM locked_event)`,
    [userId, eventId, isRegistered],
  );

/** Returns the new attendee count, or undefined if no row was deleted. */
export const deleteAttendance = (database, { userId, eventId }) =>
  queryValue(
    database,
    `WITH ${LOCKS}, deleted AS (
       DELETE FROM attendance WHERE user_id = $1 AND event_id = (SELECT id FROM locked_event)
       RETURNING event_id
     )
     UPDATE events SET attendee_count = attendee_count - 1
     WHERE id = (SELECT event_id FROM deleted) RETURNING attendee_count`,
    [userId, eventId],
  );

/** The caller must hold the publication lock and have locked the user for deletion. */
export async function deleteAttendanceOfUser(database, userId) {
  await queryRows(
    database,
    `UPDATE events SET attendee_count = attendee_count - 1
     WHERE id IN (SELECT event_id FROM attendance WHERE user_id = $1)`,
    [userId],
  );
  await queryRows(database, 'DELETE FROM attendance WHERE user_id = $1', [userId]);
}

/**
 * Moves the attendees of `eventId` who do not attend `replacementId` yet, and returns their ids.
 * The caller must have locked both events. An INSERT would also lock each user.
 */
export async function moveAttendance(database, eventId, replacementId) {
  const userIds = await queryColumn(
    database,
    `UPDATE attendance SET event_id = $2, removed_event_id = $1
     WHERE event_id = $1 AND user_id NOT IN (SELECT user_id FROM attendance WHERE event_id = $2)
     RETURNING user_id`,
    [eventId, replacementId],
  );
  await queryRows(
    database,
    `UPDATE attendance SET is_registered = true
     WHERE event_id = $2
       AND user_id IN (SELECT user_id FROM attendance WHERE event_id = $1 AND is_registered)`,
    [eventId, replacementId],
  );
  await queryRows(
    database,
    'UPDATE events SET attendee_count = attendee_count + $2 WHERE id = $1',
    [replacementId, userIds.length],
  );
  return userIds;
}

export const findAttendanceState = (database, { userId, eventId }) =>
  queryRow(
    database,
    `SELECT status, past_at AS "pastAt", attendee_count AS "attendeeCount",
            EXISTS (SELECT FROM attendance WHERE user_id = $1 AND event_id = $2) AS "isAttending"
     FROM events WHERE id = $2`,
    [userId, eventId],
  );

/** Returns `eventId` or the id of its replacement if the user attends it, otherwise undefined. */
export const findAttendedEventId = (database, { userId, eventId }) =>
  queryValue(
    database,
    'SELECT event_id FROM attendance WHERE user_id = $1 AND $2 IN (event_id, removed_event_id)',
    [userId, eventId],
  );

export const listOwnAttendance = (pool, userId) =>
  queryAsRider(
    pool,
    userId,
    'SELECT event_id AS "eventId", is_registered AS "isRegistered" FROM attendance ORDER BY 1',
  );

export const listAttendeeIds = (database, eventId) =>
  queryColumn(database, 'SELECT user_id FROM attendance WHERE event_id = $1', [eventId]);

/** Maps event ids to counts. A postponed event has no last date, so `fromDate` does not exclude it. */
export const getAttendeeCounts = (database, fromDate = '-infinity') =>
  queryValue(
    database,
    `SELECT coalesce(json_object_agg(id, attendee_count), '{}') FROM events
     WHERE attendee_count > 0 AND (last_date >= $1 OR is_postponed)`,
    [fromDate],
  );
