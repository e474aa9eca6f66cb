-- Up Migration

-- The length is published as 1 km.
WITH inserted AS (
  INSERT INTO tracks (name, country, town, lat, lng, length_m, time_zone)
  SELECT 'Smalininkų kartodromas', 'LT', 'Smalininkai', 55.07885, 22.5842, 1000, 'Europe/Vilnius'
  WHERE NOT EXISTS (SELECT FROM tracks WHERE name ILIKE '%smalinink%')
  RETURNING id
)
INSERT INTO catalog_changes (record_id) SELECT id FROM inserted;

-- These addresses were not checked live.
WITH updated AS (
  UPDATE tracks t SET website = addition.website
  FROM (VALUES
    ('Porsche Ring', 'https://www.audruring.ee'),
    ('KymiRing', 'https://www.kymiring.fi')
  ) addition (name, website)
  WHERE t.name = addition.name AND t.website IS NULL
  RETURNING id
)
INSERT INTO catalog_changes (record_id) SELECT id FROM updated;
