import { parseArgs } from 'node:util';
import { systemClock } from '../clock.ts';
import { emailSchema } from '../features/accounts/accounts.schema.ts';
import { createPostgresProfileRepository } from '../features/accounts/profiles.repository.ts';
import { createProfileService } from '../features/accounts/profiles.service.ts';
import { CommandError, explainFailure } from '../runCommand.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

const USAGE = 'Usage: npm run grant:curator -- <email> [--revoke]';

await runDatabaseCommand(async (database) => {
  const { values, positionals } = await explainFailure(USAGE, () =>
    parseArgs({ allowPositionals: true, options: { revoke: { type: 'boolean' } } }),
  );
  const email = emailSchema.safeParse(positionals[0]).data;
  if (!email || positionals.length > 1) throw new CommandError(USAGE);

  const service = createProfileService(createPostgresProfileRepository(database), systemClock);
  const { role } = await explainFailure(`Cannot change the role of ${email}`, () =>
    service.setRole(email, values.revoke ? 'user' : 'curator'),
  );
  console.log(`${email} now has role=${role}`);
});
