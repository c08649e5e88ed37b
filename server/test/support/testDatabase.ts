import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { loadDevConfig } from '../../dev/config.ts';
import { connectDatabase } from '../../src/database/database.ts';
import { migrateDatabase } from '../../src/database/migrateDatabase.ts';
import { createLogger } from '../../src/logger.ts';

export async function runSql(databaseUrl: string, statement: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a database with no tables beside the one at DATABASE_URL, which stays untouched. */
export async function createEmptyDatabase() {
  const adminUrl = loadDevConfig().DATABASE_URL;
  if (!adminUrl) throw new Error('Tests need DATABASE_URL, with a role that may create databases');

  const name = `podrodze_test_${randomBytes(8).toString('hex')}`;
  await runSql(adminUrl, `CREATE DATABASE ${name}`);
  await runSql(adminUrl, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  const url = new URL(adminUrl);
  url.pathname = name;
  return { url: url.href, drop: () => runSql(adminUrl, `DROP DATABASE ${name}`) };
}

/** Creates a database, from dumpSql if given, migrates it and connects to it. */
export async function createTestDatabase(dumpSql?: string) {
  const { url, drop } = await createEmptyDatabase();
  if (dumpSql) await runSql(url, dumpSql);
  const { database, pool } = await connectDatabase(url, createLogger('silent'));
  await migrateDatabase(database);
  return {
    url,
    database,
    pool,
    async drop() {
      await database.destroy();
      await drop();
    },
  };
}
