import * as fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { parsePlaceFile } from './placeFile.ts';

const HEADER = 'name,category,lat,lon';
const CLEAN_CSV = `${HEADER}\nŻuraw,monument,54.3506,18.6575\n`;
const POINT = { type: 'Point', coordinates: [18.6575, 54.3506] };

function parseText(text, defaults?) {
  return parsePlaceFile(Buffer.from(text), defaults);
}

function parseRequests(text, defaults?) {
  return parseText(text, defaults).map((row) => row.request ?? row.error);
}

function createGeoJson(...overrides) {
  const feature = {
    type: 'Feature',
    geometry: POINT,
    properties: { name: 'Żuraw', category: 'monument' },
  };
  const features = overrides.map((override) => ({ ...feature, ...override }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('CSV', () => {
  it('is read into requests', () => {
    expect(parseRequests(CLEAN_CSV)).toMatchObject([
      { name: 'Żuraw', category: 'monument', lat: 54.3506, lon: 18.6575, language: 'pl' },
    ]);
  });

  it.each([
    ['semicolons and decimal commas', 'name;category;lat;lon\nŻuraw;monument;54,3506;18,6575'],
    ['quoted decimal commas', `${HEADER}\nŻuraw,monument,"54,3506","18,6575"`],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a BOM', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', `Zabytki; Gdańsk; 2026\n\n${CLEAN_CSV}`],
    ['spaces around cells', CLEAN_CSV.replaceAll(',', ' , ')],
    ['another letter case', 'NAME,Category,LAT,Lon\nŻuraw,Monument,54.3506,18.6575'],
    ['Polish headings', 'Długość,Szerokość,Kategoria,Nazwa\n18.6575,54.3506,Zabytek,Żuraw'],
    ['decomposed letters', CLEAN_CSV.normalize('NFD')],
    ['a row number as id', `id,${HEADER}\n1,Żuraw,monument,54.3506,18.6575`],
  ])('with %s gives the same result', (_label, text) => {
    expect(parseRequests(text)).toEqual(parseRequests(CLEAN_CSV));
  });

  it.each([
    ['Windows-1250', Buffer.from(CLEAN_CSV.replace('Ż', '\xAF'), 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN_CSV}`, 'utf16le')],
  ])('in %s is refused with advice on saving it', (_encoding, bytes) => {
    expect(() => parsePlaceFile(bytes)).toThrow('save it as "CSV UTF-8"');
  });

  it('turns line breaks and no-break spaces in a name into spaces', () => {
    const [request] = parseRequests(CLEAN_CSV.replace('Żuraw', '"Żuraw\nnad\u00A0Motławą"'));

    expect(request.name).toBe('Żuraw nad Motławą');
  });

  it('is refused with the names of missing columns', () => {
    expect(() => parseText('name,category\nŻuraw,monument')).toThrow('missing column "lat", "lon"');
  });

  it('is refused with the row of an unclosed quote', () => {
    expect(() => parseText(`${CLEAN_CSV}"Neptun,city,54.3,18.6\n`)).toThrow('row 3');
  });

  it.each([
    [',monument,54.35,18.65', 'name is empty'],
    ['Żuraw,shop,54.35,18.65', 'category="shop"'],
    ['Żuraw,monument,,18.65', 'lat is empty'],
    ['Żuraw,monument,54°21′,18.65', 'lat="54°21′": expected WGS 84 decimal degrees'],
    ['Żuraw,monument,54,19,18,65', 'expected 4 cells, got 6'],
  ])('reports the row %s as %s', (line, expected) => {
    expect(parseText(`${HEADER}\n\n${line}`)).toEqual([
      { label: 'row 3', error: expect.stringContaining(expected) },
    ]);
  });

  it('keeps any cell text that a spreadsheet can write', async () => {
    const descriptions = fc.string({ unit: fc.constantFrom(...'ał ,;|\t\n"') });
    const options = fc.record({ delimiter: fc.constantFrom(',', ';', '\t'), quotes: fc.boolean() });

    await fc.assert(
      fc.property(descriptions, options, (description, csvOptions) => {
        const row = { description, name: 'Żuraw', category: 'city', lat: '54,3', lon: '18,6' };

        expect(parseRequests(Papa.unparse([row], csvOptions))[0]).toSatisfy(
          (request) => request.lon === 18.6 && (request.description ?? '') === description.trim(),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('GeoJSON', () => {
  it('gives the same result as CSV', () => {
    expect(parseRequests(createGeoJson({ id: 'Q1' }))).toEqual(parseRequests(CLEAN_CSV));
  });

  it('keeps an id that is a UUID', () => {
    const id = crypto.randomUUID();

    expect(parseRequests(createGeoJson({ id }))).toMatchObject([{ id }]);
  });

  it('reports a feature that is not a point', () => {
    expect(parseText(createGeoJson({}, { geometry: null }))[1]).toEqual({
      label: 'feature 2',
      error: 'expected a Point geometry',
    });
  });

  it('reports a repeated feature', () => {
    expect(parseText(createGeoJson({}, {}))[1].error).toContain('as feature 1');
  });

  it('is refused when truncated', () => {
    expect(() => parseText(createGeoJson({}).slice(0, -3))).toThrow('not valid JSON');
  });

  it('is refused as JSON when a comment precedes it', () => {
    expect(() => parseText(`// Gdańsk\n${createGeoJson({})}`)).toThrow('not valid JSON');
  });

  it('never loses a valid feature to a corrupt one', async () => {
    const properties = fc.dictionary(
      fc.constantFrom('name', 'category', 'name_en', 'id', 'language'),
      fc.jsonValue(),
    );
    const corruptFeatures = fc.record(
      { id: fc.jsonValue(), geometry: fc.jsonValue(), properties },
      { requiredKeys: [] },
    );

    await fc.assert(
      fc.property(corruptFeatures, (feature) => {
        expect(parseRequests(createGeoJson(feature, {}))).toContainEqual(
          parseRequests(CLEAN_CSV)[0],
        );
      }),
      { seed: 1 },
    );
  });
});

describe('optional values', () => {
  it('turns name_en into a translation', () => {
    const [request] = parseRequests(`${HEADER},name_en\nŻuraw,monument,54.35,18.65,The Crane`);

    expect(request.translations).toMatchObject({ en: { name: 'The Crane' } });
  });

  it('takes the category and language from the defaults', () => {
    const defaults = { category: 'other', language: 'en' };

    expect(parseRequests('name,lat,lon\nThe Crane,54.35,18.65', defaults)).toMatchObject([
      defaults,
    ]);
  });
});
