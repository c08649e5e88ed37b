import type { Repositories } from '../../src/repositories.ts';
import { createInMemoryAccountRepositories } from './inMemoryAccountRepositories.ts';
import { createInMemoryChallengeRepository } from './inMemoryChallengeRepository.ts';
import { createInMemoryFeedbackRepository } from './inMemoryFeedbackRepository.ts';
import { createInMemoryMediaRepository } from './inMemoryMediaRepository.ts';
import { createInMemoryPlaceRepository } from './inMemoryPlaceRepository.ts';
import { createInMemoryRouteRepository } from './inMemoryRouteRepository.ts';
import { createInMemoryTripRepository } from './inMemoryTripRepository.ts';

export function createInMemoryRepositories(): Repositories {
  return {
    ...createInMemoryAccountRepositories(),
    challenges: createInMemoryChallengeRepository(),
    places: createInMemoryPlaceRepository(),
    routes: createInMemoryRouteRepository(),
    media: createInMemoryMediaRepository(),
    trips: createInMemoryTripRepository(),
    feedback: createInMemoryFeedbackRepository(),
    checkStorage: () => Promise.resolve(),
  };
}
