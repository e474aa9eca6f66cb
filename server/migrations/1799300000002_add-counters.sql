-- Up Migration

-- Triggers maintain these counters in the writing transaction, so the cost of event lists and
-- statistics does not grow with the number of media, events or lap times.

ALTER TABLE events
  ADD photo_count integer NOT NULL DEFAULT 0,
  ADD result_count integer NOT NULL DEFAULT 0;

CREATE FUNCTION update_media_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  delta integer := CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END;
  media_kind text := coalesce(NEW.kind, OLD.kind);
BEGIN
  UPDATE events
  SET photo_count = photo_count + CASE media_kind WHEN 'photo' THEN delta ELSE 0 END,
      result_count = result_count + CASE media_kind WHEN 'result' THEN delta ELSE 0 END
  WHERE id = coalesce(NEW.event_id, OLD.event_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER update_media_counts AFTER INSERT OR DELETE ON media
  FOR EACH ROW EXECUTE FUNCTION update_media_counts();

ALTER TABLE users ADD personal_best_count integer NOT NULL DEFAULT 0;
CREATE INDEX ON users (personal_best_count DESC, created_at) WHERE personal_best_count > 0;

CREATE FUNCTION update_personal_best_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE users
  SET personal_best_count = personal_best_count + CASE TG_OP WHEN 'INSERT' THEN 1 ELSE -1 END
  WHERE id = coalesce(NEW.user_id, OLD.user_id);
  RETURN NULL;
END
$$;

CREATE TRIGGER update_personal_best_count AFTER INSERT OR DELETE ON lap_times
  FOR EACH ROW EXECUTE FUNCTION update_personal_best_count();

-- Excludes cancelled events.
CREATE TABLE season_event_counts (
  season integer,
  track_id uuid REFERENCES tracks,
  type text,
  event_count integer NOT NULL,
  PRIMARY KEY (season, track_id, type)
);

CREATE FUNCTION update_season_event_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.status = 'published' THEN
    UPDATE season_event_counts SET event_count = event_count - 1
    WHERE season = extract(year FROM OLD.first_date)::integer
      AND track_id = OLD.track_id AND type = OLD.type;
  END IF;
  IF NEW.status = 'published' THEN
    INSERT INTO season_event_counts
    VALUES (extract(year FROM NEW.first_date), NEW.track_id, NEW.type, 1)
    ON CONFLICT (season, track_id, type)
    DO UPDATE SET event_count = season_event_counts.event_count + 1;
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER update_season_event_counts
  AFTER INSERT OR DELETE OR UPDATE OF status, first_date, track_id, type ON events
  FOR EACH ROW EXECUTE FUNCTION update_season_event_counts();
