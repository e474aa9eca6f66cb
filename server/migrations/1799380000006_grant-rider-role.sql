-- Up Migration

-- From PostgreSQL 16, the creator of a role is its member but may not assume it. A login that may
-- not make these grants is reported by the check at start-up.
DO $$
BEGIN
  EXECUTE format('GRANT USAGE ON SCHEMA %I TO amberlap_rider', current_schema());
  IF NOT pg_has_role('amberlap_rider', 'USAGE') THEN
    GRANT amberlap_rider TO CURRENT_USER;
  END IF;
EXCEPTION WHEN insufficient_privilege OR unique_violation THEN
  NULL;
END
$$;
