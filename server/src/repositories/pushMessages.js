// An approval inserts one message for all devices. Approvals hold the publication lock, so the
// order of `position` is the order of their commits.
import { MAX_PAGE_SIZE } from '@amberlap/shared';
import { insertRow, queryRows } from '../database.js';

const MESSAGE_LIFETIME = `interval '7 days'`;

export const insertPushMessage = (database, { kind, eventIds, hasNote = false, removedEventId }) =>
  insertRow(database, 'push_messages', {
    kind,
    event_ids: eventIds,
    has_note: hasNote,
    removed_event_id: removedEventId,
  });

// These conditions relate the message `m` about the event `e` to the user `u`. A preference, an
// attendance or a follow admits only the messages that were published after it.
const buildEnabledCondition = key =>
  `m.created_at >= coalesce((u.notify_since ->> ${key})::timestamptz, '-infinity')`;

const IS_PREFERRED = `(u.notify_prefs -> m.kind)::boolean AND ${buildEnabledCondition('m.kind')}`;

const HAS_FULL_SCOPE = `u.notification_scope = 'all' AND ${buildEnabledCondition(`'all'`)}`;

const IS_FOLLOWER = `EXISTS (
  SELECT FROM organizer_follows f
  WHERE f.user_id = u.id AND f.organizer_id = e.organizer_id AND f.created_at <= m.created_at)`;

const IS_ATTENDEE = `EXISTS (
  SELECT FROM attendance a
  WHERE a.user_id = u.id AND a.event_id = e.id AND a.created_at <= m.created_at
    AND (m.removed_event_id IS NULL OR m.removed_event_id = a.removed_event_id))`;

/**
 * Lists the session's unacknowledged messages as `{ id, kind, eventIds, hasNote }`, oldest first.
 * An event is only in its newest media message, and in the newest of its other messages.
 */
export const listPendingMessages = (database, sessionId) =>
  queryRows(
    database,
    `WITH newest AS (
       SELECT DISTINCT ON (e.id, m.kind = 'media') m.id, m.position, m.kind, e.id AS event_id,
              e.start_at, bool_or(m.has_note) OVER (PARTITION BY e.id, m.kind = 'media') AS has_note
       FROM sessions s
       JOIN users u ON u.id = s.user_id
       JOIN push_messages m ON m.position > s.push_position AND m.created_at >= s.push_registered_at
       JOIN events e ON e.id = ANY(m.event_ids)
       WHERE s.id = $1 AND m.created_at > now() - ${MESSAGE_LIFETIME} AND ${IS_PREFERRED}
         AND ((m.removed_event_id IS NULL AND ((${HAS_FULL_SCOPE}) OR ${IS_FOLLOWER}))
              OR ${IS_ATTENDEE})
       ORDER BY e.id, m.kind = 'media', m.position DESC
     )
     SELECT id, kind, array_agg(event_id ORDER BY start_at) AS "eventIds",
            bool_or(has_note) AS "hasNote"
     FROM newest GROUP BY position, id, kind ORDER BY position LIMIT ${MAX_PAGE_SIZE}`,
    [sessionId],
  );

/** Acknowledges `messageIds` and every earlier message. */
export const acknowledgeMessages = (database, sessionId, messageIds) =>
  queryRows(
    database,
    `UPDATE sessions
     SET push_position =
       greatest(push_position, (SELECT max(position) FROM push_messages WHERE id = ANY($2)))
     WHERE id = $1`,
    [sessionId, messageIds],
  );

export const deleteExpiredMessages = database =>
  queryRows(database, `DELETE FROM push_messages WHERE created_at <= now() - ${MESSAGE_LIFETIME}`);
