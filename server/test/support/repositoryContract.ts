import { randomUUID } from 'node:crypto';
import { beforeAll, describe } from 'vitest';
import { createInMemoryRepositories } from '../../dev/repositories/createInMemoryRepositories.ts';
import { systemClock } from '../../src/clock.ts';
import { createProfileService } from '../../src/features/accounts/profiles.service.ts';
import { createPostgresRepositories, type Repositories } from '../../src/repositories.ts';
import { createTestDatabase } from './testDatabase.ts';

/**
 * Runs the same tests on the PostgreSQL and the in-memory repositories. `repositories` is filled
 * before the first test and shared by all tests of the suite.
 */
export function describeRepositoryContract(
  name,
  defineTests: (repositories: Repositories) => void,
) {
  describe(`${name} on PostgreSQL`, () => {
    const repositories = {};
    beforeAll(async () => {
      const { database, drop } = await createTestDatabase();
      Object.assign(repositories, createPostgresRepositories(database));
      return drop;
    });
    defineTests(repositories);
  });

  describe(`${name} in memory`, () => defineTests(createInMemoryRepositories()));
}

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

export function insertProfile(repositories) {
  const service = createProfileService(repositories.profiles, systemClock);
  return service.findOrCreateProfile({ email: createEmail() });
}
