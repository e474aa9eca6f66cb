-- Up Migration

-- Roles are cluster-wide: another database may have created this one, possibly concurrently.
DO $$
BEGIN
  IF to_regrole('amberlap_rider') IS NULL THEN
    CREATE ROLE amberlap_rider NOLOGIN;
    GRANT amberlap_rider TO CURRENT_USER;
  ELSIF NOT pg_has_role('amberlap_rider', 'MEMBER') THEN
    GRANT amberlap_rider TO CURRENT_USER;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END
$$;

GRANT SELECT ON attendance, championships, events, media, organizers, tracks TO amberlap_rider;

ALTER TABLE attendance ENABLE ROW LEVEL SECURITY;

CREATE POLICY select_own_attendance ON attendance FOR SELECT TO amberlap_rider
  USING (user_id = nullif(current_setting('amberlap.user_id', true), '')::uuid);
