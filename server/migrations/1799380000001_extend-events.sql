-- Up Migration

ALTER TABLE events
  ADD is_postponed boolean NOT NULL DEFAULT false CHECK (NOT is_postponed OR status = 'cancelled'),
  ADD series_id uuid,
  ADD is_minimum_price boolean NOT NULL DEFAULT false,
  ADD registration_deadline date,
  ADD change_note text,
  ADD change_note_at timestamptz,
  ADD previous_end_at timestamptz,
  ADD previous_time_zone text;
CREATE INDEX ON events (series_id) WHERE series_id IS NOT NULL;

UPDATE events
SET previous_end_at = previous_start_at + (end_at - start_at),
    previous_time_zone =
      (SELECT time_zone FROM tracks WHERE id = coalesce(previous_track_id, track_id))
WHERE previous_start_at IS NOT NULL;

-- The superseded revisions of events, organizers and tracks, which are the bases of open edits.
CREATE TABLE record_revisions (
  record_id uuid,
  revision integer,
  content jsonb NOT NULL,
  PRIMARY KEY (record_id, revision)
);

ALTER TABLE tracks ADD revision integer NOT NULL DEFAULT 0;
ALTER TABLE organizers ADD contacts jsonb NOT NULL DEFAULT '[]';
ALTER TABLE media ADD caption text;
