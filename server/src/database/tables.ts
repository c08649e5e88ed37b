import type { Generated, JSONColumnType } from 'kysely';
import type { Profile } from '../features/accounts/accounts.schema.ts';
import type { Feedback } from '../features/feedback/feedback.schema.ts';
import type { Trip } from '../features/trips/trips.schema.ts';
import type { CatalogTables } from './catalogTables.ts';

/** The tables as queries see them: names in camel case, timestamps as ISO strings. */
export interface Tables extends CatalogTables {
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
}
