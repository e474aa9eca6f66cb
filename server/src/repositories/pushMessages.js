// An approval inserts one message for all devices. A session receives the messages that are newer
// than its push registration, enabled by the user's preferences and not yet acknowledged.
import { MAX_PAGE_SIZE } from '@amberlap/shared';
import { queryRows } from '../database.js';
import { EVENT_TABLES, LINK_COLUMNS } from './eventColumns.js';
import { buildJsonObject } from './sqlFragments.js';

const MESSAGE_LIFETIME = `interval '7 days'`;

export const insertPushMessage = (database, { eventId, kind }) =>
  queryRows(database, 'INSERT INTO push_messages (event_id, kind) VALUES ($1, $2)', [
    eventId,
    kind,
  ]);

/** Lists `{ id, kind, event }`, oldest first, with only the newest message per event and kind. */
export const listPendingMessages = (database, sessionId) =>
  queryRows(
    database,
    `WITH newest AS (
       SELECT DISTINCT ON (m.event_id, m.kind) m.*
       FROM sessions s
       JOIN users u ON u.id = s.user_id
       JOIN push_messages m
         ON m.created_at >= s.push_registered_at AND (u.notify_prefs -> m.kind)::boolean
       WHERE s.id = $1 AND m.created_at > now() - ${MESSAGE_LIFETIME}
       ORDER BY m.event_id, m.kind, m.created_at DESC
     )
     SELECT m.id, m.kind, ${buildJsonObject(LINK_COLUMNS)} AS event
     FROM ${EVENT_TABLES} JOIN newest m ON m.event_id = e.id
     WHERE NOT EXISTS (SELECT FROM push_acknowledgements WHERE session_id = $1 AND message_id = m.id)
     ORDER BY m.created_at LIMIT ${MAX_PAGE_SIZE}`,
    [sessionId],
  );

// FOR KEY SHARE omits concurrently deleted rows, which would violate the foreign keys.
const buildAcknowledgementQuery = condition => `
  INSERT INTO push_acknowledgements (session_id, message_id)
  SELECT s.id, m.id FROM sessions s JOIN users u ON u.id = s.user_id, push_messages m
  WHERE ${condition}
  ORDER BY s.id, m.id FOR KEY SHARE OF s, m
  ON CONFLICT DO NOTHING`;

export const acknowledgeMessages = (database, sessionId, messageIds) =>
  queryRows(database, buildAcknowledgementQuery('s.id = $1 AND m.id = ANY($2)'), [
    sessionId,
    messageIds,
  ]);

/** Acknowledges, for all of the user's sessions, the messages whose preference is off. */
export const acknowledgeDisabledMessages = (database, userId) =>
  queryRows(
    database,
    buildAcknowledgementQuery('u.id = $1 AND NOT (u.notify_prefs -> m.kind)::boolean'),
    [userId],
  );

export const deleteExpiredMessages = database =>
  queryRows(database, `DELETE FROM push_messages WHERE created_at <= now() - ${MESSAGE_LIFETIME}`);
