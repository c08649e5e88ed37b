CREATE EXTENSION IF NOT EXISTS pg_trgm;

CREATE TABLE media (
  id uuid PRIMARY KEY,
  path text NOT NULL UNIQUE,
  kind text NOT NULL CHECK (kind IN ('photo', 'audio', 'track')),
  owner_id uuid REFERENCES profiles,
  audio_duration_s integer,
  retained_until timestamptz NOT NULL
);
CREATE INDEX media_owner_id_index ON media (owner_id);
CREATE INDEX media_retained_until_index ON media (retained_until);

CREATE TABLE places (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  description text NOT NULL,
  language text NOT NULL CHECK (language IN ('pl', 'en')),
  translations jsonb NOT NULL,
  category text NOT NULL CHECK (category IN ('monument', 'nature', 'city', 'other')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  address text NOT NULL,
  audio_path text,
  audio_duration_s integer,
  photo_path text,
  photo_credit text,
  text_credit text,
  status text NOT NULL CHECK (status IN ('pending', 'published', 'rejected')),
  reject_reason text,
  created_by uuid REFERENCES profiles,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  -- The repository derives these two columns from the others, for the indexes.
  search_text text COLLATE "C" NOT NULL,
  media_paths text[] NOT NULL
);
CREATE INDEX places_page_index ON places (lat, lon, id) WHERE status = 'published';
CREATE INDEX places_position_index ON places USING gist (point(lon, lat));
CREATE INDEX places_name_prefix_index ON places (search_text) WHERE status = 'published';
CREATE INDEX places_name_trigram_index ON places USING gin (search_text gin_trgm_ops)
  WHERE status = 'published';
CREATE INDEX places_media_paths_index ON places USING gin (media_paths) WHERE media_paths <> '{}';
CREATE INDEX places_created_by_index ON places (created_by, created_at, id)
  WHERE created_by IS NOT NULL;
CREATE INDEX places_pending_index ON places (created_at, id) WHERE status = 'pending';

-- One row, whose value changes with every change to a published place. It is random rather than
-- a counter, so that a restored backup never repeats an ETag.
CREATE TABLE catalog_version (version uuid NOT NULL);
INSERT INTO catalog_version VALUES (gen_random_uuid());

-- Totals of the published places by grid cell, so that clusters never scan the places. The grid
-- is that of src/features/places/clusterGrid.ts. The extent grows and never shrinks.
CREATE TABLE place_cells (
  zoom integer NOT NULL,
  x integer NOT NULL,
  y integer NOT NULL,
  category text NOT NULL,
  place_count integer NOT NULL,
  lat_sum double precision NOT NULL,
  lon_sum double precision NOT NULL,
  west double precision NOT NULL,
  south double precision NOT NULL,
  east double precision NOT NULL,
  north double precision NOT NULL,
  PRIMARY KEY (zoom, x, y, category)
);

-- Adds the published rows of the transition table changed_places to the totals, with the weight
-- in the trigger's argument: 1 for new row versions and -1 for old ones.
CREATE FUNCTION record_catalog_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  weight integer := TG_ARGV[0];
BEGIN
  IF NOT EXISTS (SELECT FROM changed_places WHERE status = 'published') THEN
    RETURN NULL;
  END IF;
  -- The lock on this row also serializes writers, so they cannot deadlock on place_cells.
  UPDATE catalog_version SET version = gen_random_uuid();
  INSERT INTO place_cells AS cell
  SELECT zoom, floor(lon / (45 / 2 ^ zoom)) AS x, floor(lat / (28 / 2 ^ zoom)) AS y, category,
    weight * count(*), weight * sum(lat), weight * sum(lon), min(lon), min(lat), max(lon), max(lat)
  FROM changed_places, unnest(ARRAY[6, 9, 12]) AS zoom
  WHERE status = 'published'
  GROUP BY zoom, x, y, category
  ON CONFLICT (zoom, x, y, category) DO UPDATE SET
    place_count = cell.place_count + excluded.place_count,
    lat_sum = cell.lat_sum + excluded.lat_sum,
    lon_sum = cell.lon_sum + excluded.lon_sum,
    west = least(cell.west, excluded.west),
    south = least(cell.south, excluded.south),
    east = greatest(cell.east, excluded.east),
    north = greatest(cell.north, excluded.north);
  RETURN NULL;
END;
$$;

CREATE TRIGGER places_inserted AFTER INSERT ON places REFERENCING NEW TABLE AS changed_places
  EXECUTE FUNCTION record_catalog_change('1');
CREATE TRIGGER places_updated_new AFTER UPDATE ON places REFERENCING NEW TABLE AS changed_places
  EXECUTE FUNCTION record_catalog_change('1');
CREATE TRIGGER places_updated_old AFTER UPDATE ON places REFERENCING OLD TABLE AS changed_places
  EXECUTE FUNCTION record_catalog_change('-1');
CREATE TRIGGER places_deleted AFTER DELETE ON places REFERENCING OLD TABLE AS changed_places
  EXECUTE FUNCTION record_catalog_change('-1');

CREATE TABLE routes (
  id uuid PRIMARY KEY,
  owner_id uuid REFERENCES profiles,
  is_curated boolean NOT NULL,
  name text NOT NULL,
  description text NOT NULL,
  language text NOT NULL CHECK (language IN ('pl', 'en')),
  translations jsonb NOT NULL,
  mode text NOT NULL CHECK (mode IN ('walk', 'bike')),
  stop_ids uuid[] NOT NULL,
  legs jsonb NOT NULL,
  start_leg jsonb,
  end_leg jsonb,
  cover_path text,
  cover_credit text,
  source_route_id uuid,
  share_token text UNIQUE,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CHECK (is_curated OR owner_id IS NOT NULL)
);
CREATE INDEX routes_owner_id_index ON routes (owner_id);
CREATE INDEX routes_curated_index ON routes (created_at, id) WHERE is_curated;
CREATE INDEX routes_cover_path_index ON routes (cover_path) WHERE cover_path IS NOT NULL;

-- Ids of deleted routes, so that a retried request cannot create them again.
CREATE TABLE deleted_routes (id uuid PRIMARY KEY);
