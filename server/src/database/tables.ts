import type { Generated, JSONColumnType } from 'kysely';
import type { Profile } from '../features/accounts/accounts.schema.ts';
import type { Feedback } from '../features/feedback/feedback.schema.ts';
import type { MediaRecord } from '../features/media/media.repository.ts';
import type { Place, PlaceCategory } from '../features/places/places.schema.ts';
import type { RouteRecord } from '../features/routes/routes.repository.ts';
import type { RouteLeg } from '../features/routes/routes.schema.ts';
import type { Trip } from '../features/trips/trips.schema.ts';
import type { BoundingBox } from '../geo/coordinates.ts';

interface PlacesTable extends Omit<Place, 'translations'> {
  translations: JSONColumnType<Place['translations']>;
  searchText: string;
  mediaPaths: string[];
}

interface PlaceCellsTable extends BoundingBox {
  zoom: number;
  x: number;
  y: number;
  category: PlaceCategory;
  placeCount: number;
  latSum: number;
  lonSum: number;
}

interface RoutesTable extends Omit<RouteRecord, 'translations' | 'legs' | 'startLeg' | 'endLeg'> {
  translations: JSONColumnType<RouteRecord['translations']>;
  legs: JSONColumnType<RouteLeg[]>;
  startLeg: JSONColumnType<RouteLeg | null, string | null, string | null>;
  endLeg: JSONColumnType<RouteLeg | null, string | null, string | null>;
}

/** The tables as queries see them: names in camel case, timestamps as ISO strings. */
export interface Tables {
  profiles: Profile;
  identities: {
    provider: 'email' | 'apple';
    subject: string;
    profileId: string;
    refreshToken: string | null;
  };
  sessions: { tokenHash: string; profileId: string; expiresAt: string };
  signInChallenges: {
    tokenHash: string;
    codeHash: string;
    email: string;
    wrongCodeCount: Generated<number>;
    isConsumed: Generated<boolean>;
    createdAt: string;
    expiresAt: string;
  };
  appleNonces: { nonceHash: string; expiresAt: string };
  trips: Omit<Trip, 'playbackLog' | 'unplayedPlaces'> & {
    playbackLog: JSONColumnType<Trip['playbackLog']>;
    unplayedPlaces: JSONColumnType<Trip['unplayedPlaces']>;
  };
  deletedTrips: { id: string; ownerId: string };
  feedback: Feedback;
  media: MediaRecord;
  places: PlacesTable;
  placeCells: PlaceCellsTable;
  catalogVersion: { version: string };
  routes: RoutesTable;
  deletedRoutes: { id: string };
}
