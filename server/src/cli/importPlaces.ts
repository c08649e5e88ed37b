import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { systemClock } from '../clock.ts';
import { formatImportReport, importRows } from '../features/import/importReport.ts';
import { parsePlaceFile } from '../features/import/placeFile.ts';
import { createPlaceImportService } from '../features/import/placeImport.service.ts';
import { createMediaReferenceResolver } from '../features/media/mediaReferences.ts';
import { placeCategorySchema } from '../features/places/places.schema.ts';
import { languageSchema } from '../http/common.schema.ts';
import { createPostgresRepositories } from '../repositories.ts';
import { CommandError, explainFailure } from '../runCommand.ts';
import { resolveCallerPath } from './resolveCallerPath.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

const USAGE =
  'Usage: npm run import:places -- <GeoJSON or CSV file> [--dry-run] ' +
  `[--category ${placeCategorySchema.options.join('|')}] [--language ${languageSchema.options.join('|')}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({
    'dry-run': z.boolean().default(false),
    category: placeCategorySchema.optional(),
    language: languageSchema.optional(),
  }),
});

async function readArguments(): Promise<z.infer<typeof argumentsSchema>> {
  const parsedArguments = await explainFailure(USAGE, () =>
    parseArgs({
      allowPositionals: true,
      options: {
        'dry-run': { type: 'boolean' },
        category: { type: 'string' },
        language: { type: 'string' },
      },
    }),
  );
  const result = argumentsSchema.safeParse(parsedArguments);
  if (!result.success) throw new CommandError(USAGE);
  return result.data;
}

function printProgress(processedCount: number, totalCount: number): void {
  console.error(`Processed ${processedCount} of ${totalCount} valid rows`);
}

await runDatabaseCommand(async (database) => {
  const { positionals, values } = await readArguments();
  // Without `--` before it, npm takes --dry-run for itself and only sets this variable.
  const isDryRun = values['dry-run'] || process.env.npm_config_dry_run === 'true';
  const filePath = resolveCallerPath(positionals[0]);
  const repositories = createPostgresRepositories(database);
  const service = createPlaceImportService({
    placeRepository: repositories.places,
    media: createMediaReferenceResolver(repositories.media, systemClock),
    clock: systemClock,
  });

  const entries = await explainFailure(`Cannot import ${filePath}`, async () => {
    const rows = parsePlaceFile(await readFile(filePath), values);
    return importRows(rows, service, { isDryRun, onProgress: printProgress });
  });
  console.log(formatImportReport(entries, isDryRun));
  if (entries.every((entry) => entry.status === 'skipped')) process.exitCode = 1;
});
