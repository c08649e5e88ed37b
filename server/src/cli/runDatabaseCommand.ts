import { databaseConfigSchema, parseConfig } from '../config.ts';
import { connectDatabase, type Database } from '../database/database.ts';
import { createLogger } from '../logger.ts';
import { runCommand } from '../runCommand.ts';

/** Runs a command against DATABASE_URL and closes the connection afterwards. */
export function runDatabaseCommand(main: (database: Database) => Promise<void>): Promise<void> {
  return runCommand(async () => {
    const { DATABASE_URL } = parseConfig(databaseConfigSchema);
    const { database } = await connectDatabase(DATABASE_URL, createLogger('warn'));
    try {
      await main(database);
    } finally {
      await database.destroy();
    }
  });
}
