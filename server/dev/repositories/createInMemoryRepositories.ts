import type { Repositories } from '../../src/repositories.ts';
import { createInMemoryAccountRepositories } from './inMemoryAccountRepositories.ts';
import { createInMemoryCatalogRepositories } from './inMemoryCatalogRepositories.ts';
import { createInMemoryChallengeRepository } from './inMemoryChallengeRepository.ts';
import { createInMemoryFeedbackRepository } from './inMemoryFeedbackRepository.ts';
import { createInMemoryTripRepository } from './inMemoryTripRepository.ts';

export function createInMemoryRepositories(): Repositories {
  return {
    ...createInMemoryAccountRepositories(),
    ...createInMemoryCatalogRepositories(),
    challenges: createInMemoryChallengeRepository(),
    trips: createInMemoryTripRepository(),
    feedback: createInMemoryFeedbackRepository(),
    checkStorage: () => Promise.resolve(),
  };
}
