import { foldText } from '../places/placeNames.ts';

/** Accepted headings of each column, folded and without separators, in order of preference. */
const HEADINGS_BY_COLUMN = {
  id: ['id'],
  name: ['name', 'nazwa'],
  category: ['category', 'kategoria'],
  lat: ['lat', 'latitude', 'szerokoscgeograficzna', 'szerokosc'],
  lon: ['lon', 'lng', 'long', 'longitude', 'dlugoscgeograficzna', 'dlugosc'],
  address: ['address', 'adres'],
  description: ['description', 'opis'],
  language: ['language', 'jezyk'],
  nameEn: ['nameen', 'nazwaen'],
  descriptionEn: ['descriptionen', 'opisen'],
  textCredit: ['textcredit'],
};

export type Column = keyof typeof HEADINGS_BY_COLUMN;

/** Trimmed cells by column. An empty cell is absent. */
export type RowValues = Partial<Record<Column, string>>;

/** `label` locates the row for the curator: `row 7` or `feature 7`. */
export type SourceRow = { label: string } & ({ values: RowValues } | { error: string });

/** A file's rows, whatever its format. */
export interface SourceTable {
  columns: Set<Column>;
  rows: SourceRow[];
}

/** Returns the index of each recognised column among headings. */
export function findColumnIndexes(headings: string[]): Map<Column, number> {
  const foldedHeadings = headings.map((heading) => foldText(heading).replaceAll(' ', ''));
  const indexes = new Map<Column, number>();
  for (const [column, acceptedHeadings] of Object.entries(HEADINGS_BY_COLUMN)) {
    const heading = acceptedHeadings.find((accepted) => foldedHeadings.includes(accepted));
    if (heading) indexes.set(column as Column, foldedHeadings.indexOf(heading));
  }
  return indexes;
}

export function readRowValues(cells: unknown[], columnIndexes: Map<Column, number>): RowValues {
  const values: RowValues = {};
  for (const [column, index] of columnIndexes) {
    const cell = cells[index];
    const text = typeof cell === 'string' || typeof cell === 'number' ? String(cell).trim() : '';
    if (text) values[column] = text;
  }
  return values;
}
