// Lock order: a write locks the user, then the attendance row, then the event. Account deletion
// also starts with the user, so the two cannot deadlock. Each write is one statement, so the event
// row is never locked during a network round trip.
import { queryColumn, queryRow, queryRows, queryValue, runTransaction } from '../database.js';
import { DETAIL_COLUMNS, EVENT_TABLES } from './eventColumns.js';
import { buildListQuery } from './sqlFragments.js';

const LOCKED_USER_QUERY = 'SELECT id FROM users WHERE id = $1 FOR KEY SHARE';

// There is no user condition: the row-level security policy supplies it.
const ATTENDED_EVENTS_QUERY = buildListQuery(`
  SELECT ${DETAIL_COLUMNS} FROM ${EVENT_TABLES}
  WHERE e.id = ANY(ARRAY(SELECT event_id FROM attendance))
  ORDER BY e.start_at, e.id`);

/** Returns the new attendee count, or undefined if no row was inserted. */
export const insertAttendance = (database, { userId, eventId }, now) =>
  queryValue(
    database,
    `WITH inserted AS (
       INSERT INTO attendance (user_id, event_id)
       SELECT u.id, e.id FROM (${LOCKED_USER_QUERY}) u, events e
       WHERE e.id = $2 AND e.status = 'published' AND e.past_at > $3
       ON CONFLICT DO NOTHING RETURNING event_id
     )
     UPDATE events SET attendee_count = attendee_count + 1
     WHERE id = (SELECT event_id FROM inserted) RETURNING attendee_count`,
    [userId, eventId, now],
  );

/** Returns the new attendee count, or undefined if no row was deleted. */
export const deleteAttendance = (database, { userId, eventId }) =>
  queryValue(
    database,
    `WITH deleted AS (
       DELETE FROM attendance WHERE user_id = (${LOCKED_USER_QUERY}) AND event_id = $2
       RETURNING event_id
     )
     UPDATE events SET attendee_count = attendee_count - 1
     WHERE id = (SELECT event_id FROM deleted) RETURNING attendee_count`,
    [userId, eventId],
  );

/** The caller must have locked the user and then the user's events. */
export const deleteAllAttendance = (database, userId) =>
  queryRows(
    database,
    `WITH deleted AS (DELETE FROM attendance WHERE user_id = $1 RETURNING event_id)
     UPDATE events SET attendee_count = attendee_count - 1
     WHERE id IN (SELECT event_id FROM deleted)`,
    [userId],
  );

export const findAttendanceState = (database, { userId, eventId }) =>
  queryRow(
    database,
    `SELECT status, past_at AS "pastAt", attendee_count AS "attendeeCount",
            EXISTS (SELECT FROM attendance WHERE user_id = $1 AND event_id = $2) AS "isAttending"
     FROM events WHERE id = $2`,
    [userId, eventId],
  );

/** Reads under the restricted role, for which only the attendance rows of `userId` exist. */
export const listAttendedEventsJson = (pool, userId) =>
  runTransaction(pool, async client => {
    await queryRows(
      client,
      `SELECT set_config('role', 'amberlap_rider', true), set_config('amberlap.user_id', $1, true)`,
      [userId],
    );
    return queryValue(client, ATTENDED_EVENTS_QUERY);
  });

/** Lists the ids of the attendees whose `changes` preference is on. */
export const listSubscribedAttendeeIds = (database, eventId) =>
  queryColumn(
    database,
    `SELECT u.id FROM attendance a JOIN users u ON u.id = a.user_id
     WHERE a.event_id = $1 AND (u.notify_prefs -> 'changes')::boolean`,
    [eventId],
  );
