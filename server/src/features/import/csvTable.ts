import Papa from 'papaparse';
import {
  findColumnIndexes,
  readRowValues,
  type Column,
  type SourceRow,
  type SourceTable,
} from './placeColumns.ts';

interface Header {
  delimiter: string;
  rowIndex: number;
  cellCount: number;
  columnIndexes: Map<Column, number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 20;

export function readCsvTable(fileText: string): SourceTable {
  const text = fileText.replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  // A stray quote swallows the rows after it, so no part of such a file can be trusted.
  const [error] = errors;
  if (error) throw new Error(`row ${(error.row ?? 0) + 1}: ${error.message}`);
  return {
    columns: new Set(header.columnIndexes.keys()),
    rows: data.flatMap((cells, rowIndex) =>
      rowIndex > header.rowIndex && hasContent(cells) ? readRow(cells, rowIndex, header) : [],
    ),
  };
}

/** Title rows may precede the header, so it is the row and delimiter that give the most columns. */
function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({
        delimiter,
        rowIndex,
        cellCount: cells.length,
        columnIndexes: findColumnIndexes(cells),
      }),
    ),
  );
  const [header] = candidates.sort(
    (first, second) => second.columnIndexes.size - first.columnIndexes.size,
  );
  if (!header) throw new Error('the file is empty');
  return header;
}

function readRow(cells: string[], rowIndex: number, header: Header): SourceRow {
  const label = `row ${rowIndex + 1}`;
  const surplusCells = cells.slice(header.cellCount);
  // One empty surplus cell is a trailing delimiter. Anything more means shifted columns.
  if (surplusCells.length > 1 || hasContent(surplusCells)) {
    return {
      label,
      error: `expected ${header.cellCount} cells, got ${cells.length}; quote values that contain "${header.delimiter}"`,
    };
  }
  return { label, values: readRowValues(cells, header.columnIndexes) };
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}
