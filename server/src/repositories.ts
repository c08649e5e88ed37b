import {
  createPostgresCatalogRepositories,
  type CatalogRepositories,
} from './catalog/catalogRepositories.ts';
import { pingDatabase, type Database } from './database/database.ts';
import {
  createPostgresChallengeRepository,
  type ChallengeRepository,
} from './features/accounts/challenges.repository.ts';
import {
  createPostgresProfileRepository,
  type ProfileRepository,
} from './features/accounts/profiles.repository.ts';
import {
  createPostgresSessionRepository,
  type SessionRepository,
} from './features/accounts/sessions.repository.ts';
import {
  createPostgresFeedbackRepository,
  type FeedbackRepository,
} from './features/feedback/feedback.repository.ts';
import {
  createPostgresTripRepository,
  type TripRepository,
} from './features/trips/trips.repository.ts';

export interface Repositories extends CatalogRepositories {
  profiles: ProfileRepository;
  sessions: SessionRepository;
  challenges: ChallengeRepository;
  trips: TripRepository;
  feedback: FeedbackRepository;
  /** Rejects while the storage behind the repositories is unreachable. */
  checkStorage: () => Promise<void>;
}

export function createPostgresRepositories(database: Database): Repositories {
  return {
    ...createPostgresCatalogRepositories(database),
    profiles: createPostgresProfileRepository(database),
    sessions: createPostgresSessionRepository(database),
    challenges: createPostgresChallengeRepository(database),
    trips: createPostgresTripRepository(database),
    feedback: createPostgresFeedbackRepository(database),
    checkStorage: () => pingDatabase(database),
  };
}
