-- Up Migration

-- One row per changed record, in commit order. The first row has no record.
CREATE TABLE catalog_changes (
  position bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  cursor text NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  record_id uuid
);
CREATE INDEX ON catalog_changes (record_id);

INSERT INTO catalog_changes DEFAULT VALUES;
