import { migrateDatabase } from '../database/migrateDatabase.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async (database) => {
  const names = await migrateDatabase(database);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'The database is up to date');
});
