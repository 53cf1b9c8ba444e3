-- Up Migration

CREATE TABLE profiles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  auth_user_id text NOT NULL DEFAULT gen_random_uuid(),
  name text NOT NULL DEFAULT '',
  phone text,
  photo_key text,
  language text NOT NULL DEFAULT 'id' CHECK (language IN ('id', 'en')),
  role text NOT NULL DEFAULT 'traveller' CHECK (role IN ('traveller', 'operator')),
  push_token text,
  notifications_enabled boolean NOT NULL DEFAULT true,
  deletion_requested_at timestamptz,
  -- Set when no booking of the profile holds personal data any more.
  erased_at timestamptz,
  CHECK (phone IS NOT NULL OR deletion_requested_at IS NOT NULL)
);
CREATE UNIQUE INDEX profiles_phone_key ON profiles (phone) WHERE deletion_requested_at IS NULL;
CREATE INDEX profiles_operator_index ON profiles (id) WHERE role = 'operator';
CREATE INDEX profiles_pending_erasure_index ON profiles (deletion_requested_at)
  WHERE deletion_requested_at IS NOT NULL AND erased_at IS NULL;

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles,
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (profile_id);

CREATE TABLE sign_in_codes (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  phone_hash text NOT NULL,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (phone_hash);

-- rate-limiter-flexible defines these columns and their order.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE saved_passengers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles,
  full_name text NOT NULL,
  id_type text NOT NULL CHECK (id_type IN ('nik', 'passport')),
  id_number text NOT NULL,
  phone text,
  UNIQUE (profile_id, id_number)
);

-- Down Migration

DROP TABLE saved_passengers, rate_limits, sign_in_codes, sessions, profiles;
