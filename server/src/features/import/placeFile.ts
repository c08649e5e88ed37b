import { readCsvTable } from './csvTable.ts';
import { readGeoJsonTable } from './geoJsonTable.ts';
import type { Column } from './placeColumns.ts';
import { parsePlaceRow, type RowDefaults, type RowResult } from './placeRow.ts';

export type ParsedRow = { label: string } & RowResult;

const REQUIRED_COLUMNS: Column[] = ['name', 'category', 'lat', 'lon'];
const GEOJSON_PATTERN = /^\s*\{|"type"\s*:\s*"Feature/;

/** Parses GeoJSON or CSV. A fault in a row is that row's error; one in the whole file is thrown. */
export function parsePlaceFile(bytes: Uint8Array, defaults: RowDefaults = {}): ParsedRow[] {
  const text = decodeUtf8(bytes);
  const { columns, rows } = GEOJSON_PATTERN.test(text)
    ? readGeoJsonTable(text)
    : readCsvTable(text);
  if (defaults.category) columns.add('category');
  assertRequiredColumns(columns);
  return rejectRepeatedIds(
    rows.map((row) =>
      'values' in row ? { label: row.label, ...parsePlaceRow(row.values, defaults) } : row,
    ),
  );
}

function rejectRepeatedIds(rows: ParsedRow[]): ParsedRow[] {
  const labelsById = new Map<string, string>();
  return rows.map((row) => {
    if ('error' in row) return row;
    const firstLabel = labelsById.get(row.request.id);
    if (firstLabel)
      return { label: row.label, error: `same id, or name and position, as ${firstLabel}` };
    labelsById.set(row.request.id, row.label);
    return row;
  });
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error('the file is not UTF-8 text; in a spreadsheet, save it as "CSV UTF-8"', {
      cause: error,
    });
  }
}

function assertRequiredColumns(columns: Set<Column>): void {
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.has(column));
  if (missingColumns.length === 0) return;
  const names = missingColumns.map((column) => `"${column}"`).join(', ');
  const hint = names === '"category"' ? '; add it, or pass --category for every row' : '';
  throw new Error(`missing column ${names}${hint}`);
}
