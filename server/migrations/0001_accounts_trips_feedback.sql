CREATE TABLE profiles (
  id uuid PRIMARY KEY,
  -- For display. Sign-in goes through identities.
  email text,
  display_name text NOT NULL,
  role text NOT NULL CHECK (role IN ('user', 'curator')),
  default_mode text NOT NULL CHECK (default_mode IN ('walk', 'bike')),
  trigger_radius_m integer,
  created_at timestamptz NOT NULL,
  deletion_requested_at timestamptz
);
CREATE INDEX ON profiles (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE identities (
  provider text NOT NULL CHECK (provider IN ('email', 'apple')),
  subject text NOT NULL,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  -- Apple only. Kept so that it can be revoked when the account is deleted.
  refresh_token text,
  PRIMARY KEY (provider, subject)
);
CREATE INDEX ON identities (profile_id);

CREATE TABLE sessions (
  token_hash text PRIMARY KEY,
  profile_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (profile_id);
CREATE INDEX ON sessions (expires_at);

-- One row per sign-in mail. A used or expired row stays while it counts towards the mail limit.
CREATE TABLE sign_in_challenges (
  token_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  email text NOT NULL,
  wrong_code_count integer NOT NULL DEFAULT 0,
  is_consumed boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_challenges (email);

CREATE TABLE apple_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- The columns are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- route_id and the place ids have no foreign keys: a trip outlives its route and places.
CREATE TABLE trips (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles,
  route_id uuid,
  route_name text,
  mode text NOT NULL CHECK (mode IN ('walk', 'bike')),
  started_at timestamptz NOT NULL,
  ended_at timestamptz NOT NULL,
  distance_m integer NOT NULL,
  duration_s integer NOT NULL,
  played_place_ids text[] NOT NULL,
  track_path text NOT NULL,
  preview_polylines text[] NOT NULL,
  playback_log jsonb NOT NULL,
  unplayed_places jsonb NOT NULL
);
CREATE INDEX ON trips (owner_id, started_at, id);
CREATE INDEX ON trips (track_path);

-- Keeps a late retry of POST /trips from restoring a deleted trip.
CREATE TABLE deleted_trips (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES profiles ON DELETE CASCADE
);
CREATE INDEX ON deleted_trips (owner_id);

CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  user_id uuid REFERENCES profiles,
  text text NOT NULL,
  place_id uuid,
  place_name text,
  created_at timestamptz NOT NULL,
  resolved_at timestamptz
);
CREATE INDEX ON feedback (created_at, id);
CREATE INDEX ON feedback (user_id);
