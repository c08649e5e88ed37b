import { hash } from 'node:crypto';
import { idSchema, type Language } from '../../http/common.schema.ts';
import { foldText } from '../places/placeNames.ts';
import {
  createPlaceRequestSchema,
  placeCategorySchema,
  type CreatePlaceRequest,
  type PlaceCategory,
} from '../places/places.schema.ts';
import type { RowValues } from './placeColumns.ts';

/** Values for the rows that have none. */
export interface RowDefaults {
  category?: PlaceCategory;
  language?: Language;
}

export type RowResult = { request: CreatePlaceRequest } | { error: string };

/** Folded labels of each category: the app's own, and those common in open data. */
const LABELS_BY_CATEGORY: Record<PlaceCategory, string[]> = {
  monument: [
    'monument',
    'zabytek',
    'zabytki',
    'castle',
    'zamek',
    'palace',
    'palac',
    'fortress',
    'twierdza',
    'ruin',
    'ruiny',
  ],
  nature: ['nature', 'przyroda', 'natura'],
  city: ['city', 'city sight', 'miasto', 'atrakcja miejska'],
  other: ['other', 'inne'],
};

const DECIMAL_NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const MAX_QUOTED_VALUE_LENGTH = 100;

/** Converts a row to a request, and validates it with the schema of POST /places. */
export function parsePlaceRow(values: RowValues, defaults: RowDefaults): RowResult {
  const lat = parseCoordinate(values.lat);
  const lon = parseCoordinate(values.lon);
  const language = values.language?.toLowerCase() ?? defaults.language ?? 'pl';
  const hasTranslation = language !== 'en' && Boolean(values.nameEn ?? values.descriptionEn);
  const translation = { name: values.nameEn ?? values.name, description: values.descriptionEn };
  const result = createPlaceRequestSchema.safeParse({
    ...values,
    name: values.name?.replace(/\s+/g, ' '),
    id: idSchema.safeParse(values.id).data ?? derivePlaceId(values.name ?? '', lat, lon),
    category: values.category ? findCategory(values.category) : defaults.category,
    lat,
    lon,
    language,
    translations: hasTranslation ? { en: translation } : {},
  });
  if (result.success) return { request: result.data };
  const problems = result.error.issues.map(({ path, message }) =>
    describeIssue(path.join('.'), message, values),
  );
  return { error: problems.join('; ') };
}

function parseCoordinate(text = ''): number {
  return DECIMAL_NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function findCategory(label: string): PlaceCategory | undefined {
  const foldedLabel = foldText(label);
  return placeCategorySchema.options.find((category) =>
    LABELS_BY_CATEGORY[category].includes(foldedLabel),
  );
}

/**
 * Returns a version 8 UUID that is the same on every run, so a row is recognised even after a
 * curator has renamed or moved its place. A source's own ids, such as 1, 2, 3, repeat across files.
 */
function derivePlaceId(name: string, lat: number, lon: number): string {
  const digest = hash('sha256', [foldText(name), lat.toFixed(5), lon.toFixed(5)].join());
  return digest.replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
}

function describeIssue(
  field: string,
  message: string,
  values: Partial<Record<string, string>>,
): string {
  if (field.startsWith('translations')) return `${field}: ${message}`;
  const value = values[field]?.slice(0, MAX_QUOTED_VALUE_LENGTH);
  if (value === undefined) return `${field} is empty`;
  const isCoordinate = field === 'lat' || field === 'lon';
  return `${field}=${JSON.stringify(value)}: ${isCoordinate ? 'expected WGS 84 decimal degrees' : message}`;
}
