-- Up Migration

-- Matches JavaScript's toISOString, whatever the session's time zone.
CREATE FUNCTION format_timestamp(value timestamptz) RETURNS text LANGUAGE sql STABLE
  RETURN to_char(value AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Multiplying by an odd number permutes the 2^30 six-character Base32 values,
-- so references never collide and consecutive ones do not look alike.
CREATE SEQUENCE booking_reference_sequence MAXVALUE 1073741823;
CREATE FUNCTION generate_booking_reference() RETURNS text LANGUAGE plpgsql AS $$
DECLARE
  remainder integer := nextval('booking_reference_sequence') * 663608943 % 1073741824;
  reference text := 'LB-';
BEGIN
  FOR character_index IN 1..6 LOOP
    reference := reference || substr('0123456789ABCDEFGHJKMNPQRSTVWXYZ', remainder % 32 + 1, 1);
    remainder := remainder / 32;
  END LOOP;
  RETURN reference;
END
$$;

-- Drops case, Latin accents and every kind of apostrophe, and leaves one space between words.
-- Dashes and ASCII punctuation separate words.
CREATE FUNCTION normalize_search_text(value text) RETURNS text LANGUAGE sql IMMUTABLE
  RETURN trim(regexp_replace(
    regexp_replace(lower(normalize(value, NFKD)), '[''`\u2018\u2019\u02bc\u0300-\u036f]', '', 'g'),
    '[ -/:-@[-_{-~\u2010-\u2015]+', ' ', 'g'));

-- 'siti nur' gives {s, si, sit, siti, n, nu, nur}. A prefix has at most 20 characters.
CREATE FUNCTION list_word_prefixes(search_text text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  word text;
  prefixes text[] := '{}';
BEGIN
  FOREACH word IN ARRAY string_to_array(search_text, ' ') LOOP
    FOR prefix_length IN 1..least(length(word), 20) LOOP
      prefixes := prefixes || left(word, prefix_length);
    END LOOP;
  END LOOP;
  RETURN prefixes;
END
$$;

-- Pairs the words' three-character prefixes: 'siti nur aini' gives {nur sit, ain sit, ain nur}.
-- Two frequent words each match many rows of an index, but their pair matches few.
CREATE FUNCTION list_prefix_pairs(search_text text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  prefix text;
  earlier_prefix text;
  earlier_prefixes text[] := '{}';
  pairs text[] := '{}';
BEGIN
  FOREACH prefix IN ARRAY string_to_array(search_text, ' ')::varchar(3)[] LOOP
    CONTINUE WHEN length(prefix) < 3 OR prefix = ANY(earlier_prefixes);
    FOREACH earlier_prefix IN ARRAY earlier_prefixes LOOP
      pairs := pairs || (least(prefix, earlier_prefix) || ' ' || greatest(prefix, earlier_prefix));
    END LOOP;
    earlier_prefixes := earlier_prefixes || prefix;
  END LOOP;
  RETURN pairs;
END
$$;

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_reference text NOT NULL UNIQUE DEFAULT generate_booking_reference(),
  profile_id uuid NOT NULL REFERENCES profiles,
  type text NOT NULL CHECK (type IN ('ferry', 'flight', 'tour', 'shuttle')),
  departure_id uuid REFERENCES departures,
  tour_id uuid REFERENCES tours,
  shuttle_fare_id uuid REFERENCES shuttle_fares,
  -- {port, zone, vehicle} as sold; a later edit of the fare does not change the ride.
  shuttle_route jsonb,
  shuttle_direction text CHECK (shuttle_direction IN ('pickup_from_port', 'drop_at_port')),
  service_date date NOT NULL,
  pickup_at timestamptz,
  pickup_address text,
  pax integer NOT NULL CHECK (pax > 0),
  subtotal_idr bigint NOT NULL CHECK (subtotal_idr > 0),
  fee_idr bigint NOT NULL CHECK (fee_idr >= 0),
  total_idr bigint NOT NULL,
  status text NOT NULL DEFAULT 'awaiting_payment' CHECK (
    status IN ('awaiting_payment', 'under_review', 'confirmed', 'cancelled', 'expired', 'used')
  ),
  status_reason text NOT NULL DEFAULT 'created',
  reminded_service_date date,
  idempotency_key text NOT NULL,
  request_hash text NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  CHECK (total_idr = subtotal_idr + fee_idr),
  CHECK ((departure_id IS NOT NULL) = (type IN ('ferry', 'flight'))),
  CHECK ((tour_id IS NOT NULL) = (type = 'tour')),
  CHECK ((shuttle_fare_id IS NOT NULL) = (type = 'shuttle')),
  UNIQUE (profile_id, idempotency_key)
);
CREATE INDEX ON bookings (profile_id, created_at);
CREATE INDEX ON bookings (profile_id, service_date);
CREATE INDEX bookings_departure_index ON bookings (departure_id) WHERE departure_id IS NOT NULL;
CREATE INDEX bookings_pickup_index ON bookings (service_date, tour_id) WHERE departure_id IS NULL;
CREATE INDEX bookings_expiry_index ON bookings (expires_at) WHERE status = 'awaiting_payment';
CREATE INDEX bookings_reminder_index ON bookings (service_date) WHERE status = 'confirmed';
CREATE INDEX bookings_unpaid_index ON bookings (profile_id)
  WHERE status IN ('awaiting_payment', 'under_review');

-- The row with passenger_index 0 holds the booking's contact phone.
-- A tour or shuttle booking has one row, for the account holder, without an ID.
CREATE TABLE booking_passengers (
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL REFERENCES bookings,
  passenger_index integer NOT NULL,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  full_name text NOT NULL,
  search_name text GENERATED ALWAYS AS (normalize_search_text(full_name)) STORED,
  id_type text CHECK (id_type IN ('nik', 'passport')),
  id_number text,
  phone text,
  PRIMARY KEY (booking_id, passenger_index)
);
-- The second column is a bucket of 2,000 passengers, so that a search can read only the newest.
CREATE INDEX booking_passengers_name_index ON booking_passengers USING gin (
  (list_word_prefixes(search_name) || list_prefix_pairs(search_name)),
  (ARRAY[sequence_number / 2000])
);
CREATE INDEX ON booking_passengers (phone, sequence_number) WHERE phone IS NOT NULL;

CREATE TABLE booking_status_history (
  booking_id uuid NOT NULL REFERENCES bookings,
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL,
  reason text NOT NULL,
  note text,
  actor text NOT NULL CHECK (actor IN ('traveller', 'operator', 'provider', 'system')),
  actor_profile_id uuid REFERENCES profiles,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (booking_id, sequence_number)
);

CREATE TABLE tickets (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  code text NOT NULL UNIQUE CHECK (code ~ '^[0-9A-HJKMNP-TV-Z]{10}$'),
  issued_at timestamptz NOT NULL,
  checked_in_at timestamptz
);

CREATE TABLE ticket_scans (
  scan_id text PRIMARY KEY,
  operator_id uuid NOT NULL REFERENCES profiles,
  booking_id uuid REFERENCES bookings,
  result text,
  created_at timestamptz NOT NULL
);

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  profile_id uuid NOT NULL REFERENCES profiles,
  booking_id uuid REFERENCES bookings,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX ON notifications (profile_id, created_at, id);
CREATE INDEX notifications_unread_index ON notifications (profile_id) WHERE read_at IS NULL;

-- Down Migration

DROP TABLE notifications, ticket_scans, tickets, booking_status_history, booking_passengers, bookings;
DROP FUNCTION list_prefix_pairs, list_word_prefixes, normalize_search_text;
DROP FUNCTION generate_booking_reference, format_timestamp;
DROP SEQUENCE booking_reference_sequence;
