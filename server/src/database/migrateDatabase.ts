import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { CommandError, describeError } from '../runCommand.ts';
import type { Database } from './database.ts';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);

function createMigration(fileName: string): Migration {
  return {
    async up(transaction) {
      const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
      await sql.raw(statements).execute(transaction);
    },
  };
}

async function getMigrations(): Promise<Record<string, Migration>> {
  const fileNames = (await readdir(MIGRATION_DIRECTORY)).filter((name) => name.endsWith('.sql'));
  return Object.fromEntries(fileNames.map((name) => [name, createMigration(name)]));
}

/** Applies the pending .sql files and returns their names. Safe on several instances at once. */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const migrator = new Migrator({ db: database, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    throw new CommandError(`Cannot migrate the database: ${describeError(error)}`, {
      cause: error,
    });
  }
  return results.map((result) => result.migrationName);
}
