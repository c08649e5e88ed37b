import { CamelCasePlugin, Kysely, PostgresDialect, sql, type Transaction } from 'kysely';
import pg from 'pg';
import type { Logger } from '../logger.ts';
import { explainFailure } from '../runCommand.ts';
import type { Tables } from './tables.ts';

export type Database = Kysely<Tables>;

interface DatabaseConnection {
  database: Database;
  /** For libraries that issue their own SQL. `database.destroy()` closes it. */
  pool: pg.Pool;
}

const CONNECTION_TIMEOUT_MS = 5000;
const { TIMESTAMPTZ } = pg.types.builtins;

function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const parseDate = pg.types.getTypeParser(TIMESTAMPTZ) as (text: string) => Date;
  const types = new pg.TypeOverrides();
  types.setTypeParser(TIMESTAMPTZ, (text) => parseDate(text).toISOString());

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // Without both listeners, a PostgreSQL restart ends the process with an unhandled 'error' event.
  // The pool repeats the event of an idle client, which the client's listener has logged.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => undefined);
  return pool;
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}

export async function connectDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<DatabaseConnection> {
  const pool = createPool(databaseUrl, logger);
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await explainFailure('Cannot connect to the PostgreSQL database at DATABASE_URL', () =>
    pingDatabase(database),
  );
  return { database, pool };
}

/** Runs a transaction that excludes, on every instance, all others that share one of lockKeys. */
export function runLockedTransaction<Result>(
  database: Database,
  lockKeys: string[],
  runQueries: (transaction: Transaction<Tables>) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    // A fixed order prevents deadlocks.
    for (const key of lockKeys.toSorted()) {
      await sql`SELECT pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
    }
    return runQueries(transaction);
  });
}
