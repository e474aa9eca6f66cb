-- Up Migration

-- mailbox is the address without its aliases. client_hash is the hash of an IP address or subnet.
ALTER TABLE sign_in_codes
  ADD request_id text NOT NULL DEFAULT '',
  ADD mailbox text,
  ADD client_hash bytea;
UPDATE sign_in_codes SET mailbox = email;
ALTER TABLE sign_in_codes ALTER mailbox SET NOT NULL;
CREATE INDEX ON sign_in_codes (mailbox);

CREATE TABLE sign_in_failures (
  email text NOT NULL,
  client_hash bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sign_in_failures (email);
