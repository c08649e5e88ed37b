import type { CreatePlaceRequest } from '../places/places.schema.ts';
import type { ParsedRow } from './placeFile.ts';
import type {
  ImportOutcome,
  PlaceImportOptions,
  PlaceImportService,
} from './placeImport.service.ts';

type ReportEntry = { label: string; request?: CreatePlaceRequest } & ImportOutcome;

const PREVIEW_ROW_COUNT = 10;

/** Imports the valid rows, and returns an entry for every row in file order. */
export async function importRows(
  rows: ParsedRow[],
  service: PlaceImportService,
  options: PlaceImportOptions = {},
): Promise<ReportEntry[]> {
  const requests = rows.flatMap((row) => ('request' in row ? row.request : []));
  const outcomes = (await service.importPlaces(requests, options)).values();
  return rows.map((row) => {
    if ('error' in row) return { label: row.label, status: 'skipped', reason: row.error };
    const outcome = outcomes.next().value;
    if (!outcome) throw new Error(`No import outcome for ${row.label}`);
    return { ...row, ...outcome };
  });
}

/** A dry run starts with the first new places as they were read, for the curator to check. */
export function formatImportReport(entries: ReportEntry[], isDryRun: boolean): string {
  const {
    imported = [],
    existing = [],
    skipped = [],
  } = Object.groupBy(entries, (entry) => entry.status);
  const verb = isDryRun ? 'Dry run: would import' : 'Imported';
  return [
    ...(isDryRun ? imported.slice(0, PREVIEW_ROW_COUNT).flatMap(formatPreview) : []),
    ...entries.flatMap(formatProblem),
    `${verb} ${imported.length}, already in the catalog ${existing.length}, skipped ${skipped.length}`,
  ].join('\n');
}

function formatPreview({ request }: ReportEntry): string[] {
  if (!request) return [];
  return [`New: ${request.name} (${request.category}) at ${request.lat}, ${request.lon}`];
}

function formatProblem(entry: ReportEntry): string[] {
  const location = entry.request ? `${entry.label} "${entry.request.name}"` : entry.label;
  if (entry.status === 'skipped') return [`Skipped ${location}: ${entry.reason}`];
  return entry.status === 'imported' && entry.warning
    ? [`Check ${location}: ${entry.warning}`]
    : [];
}
