-- Up Migration

ALTER TABLE users
  ADD notification_scope text NOT NULL DEFAULT 'all' CHECK (notification_scope IN ('all', 'followed')),
  ADD is_suspended boolean NOT NULL DEFAULT false;

-- removed_event_id is the removed event from which the row was moved to its replacement.
ALTER TABLE attendance
  ADD is_registered boolean NOT NULL DEFAULT false,
  ADD removed_event_id uuid;

CREATE TABLE organizer_follows (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  organizer_id uuid REFERENCES organizers ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, organizer_id)
);

GRANT SELECT ON organizer_follows TO amberlap_rider;

ALTER TABLE organizer_follows ENABLE ROW LEVEL SECURITY;

CREATE POLICY select_own_follows ON organizer_follows FOR SELECT TO amberlap_rider
  USING (user_id = nullif(current_setting('amberlap.user_id', true), '')::uuid);
