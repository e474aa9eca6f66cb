-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  display_name text,
  language text NOT NULL DEFAULT 'en',
  role text NOT NULL DEFAULT 'rider' CHECK (role IN ('rider', 'contributor', 'moderator')),
  notify_prefs jsonb NOT NULL
    DEFAULT '{"reminders": true, "newEvents": true, "changes": true, "media": true}',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  is_used boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_codes (email);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_used_at timestamptz NOT NULL DEFAULT now(),
  push_token text,
  push_registered_at timestamptz,
  CHECK ((push_token IS NULL) = (push_registered_at IS NULL))
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE tracks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  country text NOT NULL,
  town text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  length_m integer NOT NULL,
  website text,
  time_zone text NOT NULL
);

CREATE TABLE organizers (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  country text,
  description jsonb NOT NULL,
  phone text,
  email text,
  website text,
  socials jsonb NOT NULL,
  logo_path text,
  revision integer NOT NULL DEFAULT 0
);

CREATE TABLE organizer_members (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  organizer_id uuid REFERENCES organizers,
  PRIMARY KEY (user_id, organizer_id)
);

CREATE TABLE championships (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  season integer NOT NULL,
  UNIQUE (name, season)
);

-- The json columns are only ever copied into responses, which is cheaper for json than for jsonb.
CREATE TABLE events (
  id uuid PRIMARY KEY,
  title json NOT NULL,
  type text NOT NULL CHECK (type IN ('race', 'training')),
  status text NOT NULL DEFAULT 'published' CHECK (status IN ('published', 'cancelled')),
  track_id uuid NOT NULL REFERENCES tracks,
  organizer_id uuid NOT NULL REFERENCES organizers,
  championship_ids uuid[] NOT NULL,
  classes json NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at >= start_at),
  -- The covered dates in the track's time zone; past_at is the midnight that ends last_date.
  first_date date NOT NULL,
  last_date date NOT NULL,
  past_at timestamptz NOT NULL,
  price_amount numeric(8, 2) CHECK (price_amount >= 0),
  price_currency text NOT NULL,
  info json NOT NULL,
  registration_urls json NOT NULL,
  attendee_count integer NOT NULL DEFAULT 0 CHECK (attendee_count >= 0),
  cancellation_reason text,
  previous_start_at timestamptz,
  previous_track_id uuid REFERENCES tracks,
  revision integer NOT NULL DEFAULT 0,
  submitted_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON events (start_at, id);
CREATE INDEX ON events (organizer_id, start_at, id);
CREATE INDEX ON events (track_id, start_at, id);
CREATE INDEX ON events (submitted_by);

CREATE TABLE attendance (
  user_id uuid REFERENCES users,
  event_id uuid REFERENCES events,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, event_id)
);
CREATE INDEX ON attendance (event_id);

CREATE TABLE media (
  id uuid PRIMARY KEY,
  event_id uuid NOT NULL REFERENCES events,
  kind text NOT NULL CHECK (kind IN ('photo', 'result', 'video', 'livestream')),
  path text UNIQUE,
  thumbnail_path text UNIQUE,
  url text,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((path IS NULL) <> (url IS NULL))
);
CREATE INDEX ON media (event_id, created_at);

-- One row per file in UPLOAD_DIRECTORY. organizer_id is set for logos.
CREATE TABLE uploads (
  path text PRIMARY KEY,
  owner_id uuid REFERENCES users ON DELETE SET NULL,
  organizer_id uuid REFERENCES organizers,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON uploads (owner_id);

CREATE TABLE lap_times (
  user_id uuid REFERENCES users ON DELETE CASCADE,
  track_id uuid REFERENCES tracks,
  time_ms integer NOT NULL,
  bike text NOT NULL,
  class text NOT NULL,
  set_on date NOT NULL,
  -- Breaks ties, so it changes only when time_ms does.
  time_updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, track_id)
);
CREATE INDEX ON lap_times (track_id, time_ms, time_updated_at);

CREATE TABLE submissions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL
    CHECK (kind IN ('application', 'event', 'eventEdit', 'cancellation', 'organizer', 'media')),
  status text NOT NULL
    CHECK (status IN ('draft', 'pending', 'approved', 'rejected', 'replaced', 'withdrawn')),
  target_id uuid NOT NULL,
  payload jsonb NOT NULL,
  upload_paths text[] NOT NULL,
  review_note text,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON submissions (author_id, created_at);
CREATE INDEX ON submissions (status);

CREATE TABLE push_messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  event_id uuid NOT NULL REFERENCES events,
  kind text NOT NULL CHECK (kind IN ('newEvents', 'changes', 'media')),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON push_messages (created_at);

CREATE TABLE push_acknowledgements (
  session_id uuid REFERENCES sessions ON DELETE CASCADE,
  message_id uuid REFERENCES push_messages ON DELETE CASCADE,
  PRIMARY KEY (session_id, message_id)
);
CREATE INDEX ON push_acknowledgements (message_id);
