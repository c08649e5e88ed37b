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
  createPostgresMediaRepository,
  type MediaRepository,
} from './features/media/media.repository.ts';
import type { PlaceRepository } from './features/places/places.repository.ts';
import { createPostgresPlaceRepository } from './features/places/postgresPlaceRepository.ts';
import { createPostgresRouteRepository } from './features/routes/postgresRouteRepository.ts';
import type { RouteRepository } from './features/routes/routes.repository.ts';
import {
  createPostgresTripRepository,
  type TripRepository,
} from './features/trips/trips.repository.ts';

export interface Repositories {
  profiles: ProfileRepository;
  sessions: SessionRepository;
  challenges: ChallengeRepository;
  places: PlaceRepository;
  routes: RouteRepository;
  media: MediaRepository;
  trips: TripRepository;
  feedback: FeedbackRepository;
  /** Rejects while the storage behind the repositories is unreachable. */
  checkStorage: () => Promise<void>;
}

export function createPostgresRepositories(database: Database): Repositories {
  return {
    profiles: createPostgresProfileRepository(database),
    sessions: createPostgresSessionRepository(database),
    challenges: createPostgresChallengeRepository(database),
    places: createPostgresPlaceRepository(database),
    routes: createPostgresRouteRepository(database),
    media: createPostgresMediaRepository(database),
    trips: createPostgresTripRepository(database),
    feedback: createPostgresFeedbackRepository(database),
    checkStorage: () => pingDatabase(database),
  };
}
