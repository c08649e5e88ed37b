import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { loadDevConfig } from '../../dev/config.ts';
import { useImportCommand } from './importCommand.ts';

const placesDirectory = join(loadDevConfig().SAMPLE_DATA_DIR, 'places');

describe('places.geojson', () => {
  const runImport = useImportCommand();

  it('is imported once by two runs', () => {
    expect(runImport(placesDirectory, 'places.geojson').stdout).toContain(
      'Imported 10527, already in the catalog 0, skipped 39',
    );
    expect(runImport(placesDirectory, 'places.geojson').stdout).toContain(
      'Imported 0, already in the catalog 10527, skipped 39',
    );
  });
});

describe('third-party files', () => {
  const runImport = useImportCommand();

  it('imports a CSV whose categories are kinds of castle', () => {
    expect(runImport(placesDirectory, 'originals/castles-poland.csv').stdout).toMatch(
      /Imported 45\d,/,
    );
  });

  it('names the column that a GeoJSON lacks', () => {
    expect(runImport(placesDirectory, 'originals/lighthouses.geojson').stderr).toContain(
      'missing column "category"',
    );
  });
});
