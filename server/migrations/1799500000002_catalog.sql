-- Up Migration

-- One row per class. The voyage's times and status are repeated on each row,
-- so that one conditional UPDATE can check them while it reserves seats.
CREATE TABLE departures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  voyage_id uuid NOT NULL,
  mode text NOT NULL CHECK (mode IN ('ferry', 'flight')),
  direction text NOT NULL CHECK (direction IN ('to_island', 'to_mainland')),
  carrier text NOT NULL,
  vessel_or_flight_no text NOT NULL,
  mainland_terminal text NOT NULL
    CHECK (mainland_terminal IN ('gresik', 'paciran', 'surabaya', 'sumenep')),
  class text NOT NULL CHECK (class IN ('economy', 'executive', 'vip')),
  depart_at timestamptz NOT NULL,
  arrive_at timestamptz NOT NULL,
  is_departure_time_unknown boolean NOT NULL DEFAULT false,
  fare_idr integer NOT NULL CHECK (fare_idr > 0),
  capacity integer NOT NULL,
  seats_sold integer NOT NULL DEFAULT 0,
  status text NOT NULL DEFAULT 'scheduled'
    CHECK (status IN ('scheduled', 'delayed', 'cancelled', 'departed')),
  status_reason text CHECK (status_reason IN ('high_waves', 'bad_weather', 'technical', 'other')),
  status_note text,
  updated_at timestamptz NOT NULL,
  CHECK (seats_sold BETWEEN 0 AND capacity),
  CHECK (arrive_at > depart_at),
  UNIQUE (voyage_id, class)
);
CREATE INDEX ON departures (mode, direction, depart_at);
CREATE INDEX ON departures (depart_at);
CREATE INDEX departures_not_departed_index ON departures (depart_at)
  WHERE status IN ('scheduled', 'delayed');
CREATE INDEX departures_unknown_time_index ON departures (id) WHERE is_departure_time_unknown;

CREATE TABLE photos (
  id uuid PRIMARY KEY,
  created_at timestamptz NOT NULL
);

CREATE TABLE tours (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  title_id text NOT NULL,
  title_en text NOT NULL,
  desc_id text NOT NULL,
  desc_en text NOT NULL,
  itinerary_id text[] NOT NULL,
  itinerary_en text[] NOT NULL,
  included_id text[] NOT NULL,
  included_en text[] NOT NULL,
  duration_hours integer NOT NULL CHECK (duration_hours > 0),
  price_idr integer NOT NULL CHECK (price_idr > 0),
  max_participants integer NOT NULL CHECK (max_participants > 0),
  photo_ids uuid[] NOT NULL,
  active boolean NOT NULL
);

CREATE TABLE places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (kind IN ('destination', 'culinary', 'hotel')),
  name_id text NOT NULL,
  name_en text NOT NULL,
  desc_id text NOT NULL,
  desc_en text NOT NULL,
  area text NOT NULL,
  lat double precision,
  lng double precision,
  price_hint text,
  photo_ids uuid[] NOT NULL,
  active boolean NOT NULL,
  CHECK ((lat IS NULL) = (lng IS NULL)),
  CHECK (lat IS NOT NULL OR kind = 'culinary')
);

CREATE TABLE shuttle_fares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  port text NOT NULL CHECK (port IN ('island', 'mainland')),
  zone text NOT NULL,
  vehicle text NOT NULL CHECK (vehicle IN ('motorbike', 'car', 'minibus')),
  seats integer NOT NULL CHECK (seats > 0),
  price_idr integer NOT NULL CHECK (price_idr > 0),
  active boolean NOT NULL
);
CREATE UNIQUE INDEX shuttle_fares_route_key ON shuttle_fares (port, lower(zone), vehicle);

CREATE TABLE weather_forecasts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  area_code text NOT NULL,
  valid_from timestamptz NOT NULL,
  valid_to timestamptz NOT NULL,
  weather text NOT NULL,
  wind_kt integer,
  wind_from text,
  wave_min_m double precision NOT NULL,
  wave_max_m double precision NOT NULL,
  issued_at timestamptz NOT NULL,
  fetched_at timestamptz NOT NULL,
  UNIQUE (area_code, valid_from)
);

-- Down Migration

DROP TABLE weather_forecasts, shuttle_fares, places, tours, photos, departures;
