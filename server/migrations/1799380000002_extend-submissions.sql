-- Up Migration

-- record_id is the record that the submission concerns: the event for media, otherwise the target.
ALTER TABLE submissions
  DROP CONSTRAINT submissions_kind_check,
  ADD record_id uuid,
  ADD subject jsonb,
  ADD event_date date,
  ADD position bigint;

UPDATE submissions s
SET record_id = coalesce((payload ->> 'eventId')::uuid, target_id), position = numbered.position
FROM (SELECT id, row_number() OVER (ORDER BY created_at) AS position FROM submissions) numbered
WHERE numbered.id = s.id;

UPDATE submissions s
SET subject = coalesce(
      payload -> 'title',
      (SELECT title::jsonb FROM events WHERE id = s.record_id),
      nullif(
        jsonb_build_object('en', coalesce(
          payload ->> 'name',
          payload ->> 'organizerName',
          (SELECT name FROM organizers WHERE id = s.record_id))),
        '{"en": null}')),
    event_date = coalesce(
      (SELECT first_date FROM events WHERE id = s.record_id),
      ((payload ->> 'start')::timestamptz AT TIME ZONE 'Europe/Riga')::date);

-- baseRevision distinguishes an edit of a page from a new page.
UPDATE submissions SET payload = payload - 'baseRevision'
WHERE kind = 'organizer' AND target_id NOT IN (SELECT id FROM organizers);

ALTER TABLE submissions
  ALTER record_id SET NOT NULL,
  ALTER position SET NOT NULL,
  ALTER position ADD GENERATED ALWAYS AS IDENTITY;
SELECT setval(pg_get_serial_sequence('submissions', 'position'), max(position)) FROM submissions;
CREATE INDEX ON submissions (target_id);
CREATE INDEX ON submissions (record_id);

CREATE VIEW record_ids AS
  SELECT id FROM events UNION ALL SELECT id FROM organizers UNION ALL SELECT id FROM tracks
  UNION ALL SELECT id FROM championships UNION ALL SELECT id FROM media
  UNION ALL SELECT id FROM users;

-- Each moderator's last hourly email, and the submissions that it reported.
CREATE TABLE review_digests (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  submission_ids uuid[] NOT NULL,
  sent_at timestamptz NOT NULL DEFAULT now()
);
