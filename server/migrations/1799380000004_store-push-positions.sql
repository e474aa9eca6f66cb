-- Up Migration

-- A message with removed_event_id is only for the riders who were moved from that event.
ALTER TABLE push_messages
  ADD position bigint,
  ADD event_ids uuid[],
  ADD has_note boolean NOT NULL DEFAULT false,
  ADD removed_event_id uuid;

UPDATE push_messages m SET position = numbered.position, event_ids = ARRAY[m.event_id]
FROM (SELECT id, row_number() OVER (ORDER BY created_at) AS position FROM push_messages) numbered
WHERE numbered.id = m.id;

-- The position of the session's last acknowledged message.
ALTER TABLE sessions ADD push_position bigint NOT NULL DEFAULT 0;

-- Each session resumes at its oldest undelivered message.
WITH newest AS (
  SELECT DISTINCT ON (event_id, kind) * FROM push_messages ORDER BY event_id, kind, position DESC
), oldest_undelivered AS (
  SELECT s.id, min(m.position) FILTER (WHERE a.message_id IS NULL) AS position
  FROM sessions s
  JOIN users u ON u.id = s.user_id
  LEFT JOIN newest m ON m.created_at >= s.push_registered_at AND (u.notify_prefs -> m.kind)::boolean
  LEFT JOIN push_acknowledgements a ON a.session_id = s.id AND a.message_id = m.id
  GROUP BY s.id
)
UPDATE sessions s
SET push_position = coalesce(o.position - 1, (SELECT max(position) FROM push_messages), 0)
FROM oldest_undelivered o WHERE o.id = s.id;

DROP TABLE push_acknowledgements;

ALTER TABLE push_messages
  DROP event_id,
  ALTER event_ids SET NOT NULL,
  ALTER position SET NOT NULL,
  ALTER position ADD GENERATED ALWAYS AS IDENTITY;
SELECT setval(pg_get_serial_sequence('push_messages', 'position'), max(position)) FROM push_messages;
CREATE UNIQUE INDEX ON push_messages (position);

-- Maps a preference, or the scope 'all', to the time at which it was last turned on.
ALTER TABLE users ADD notify_since jsonb NOT NULL DEFAULT '{}';
