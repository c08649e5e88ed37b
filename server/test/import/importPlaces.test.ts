import { describe, expect, it } from 'vitest';
import { createPlaceRequest, moveNorth, rejectPlace } from '../support/catalogFixtures.ts';
import { useTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { useTestServer } from '../support/testServer.ts';
import { useImportCommand } from './importCommand.ts';

describe('importPlaces', () => {
  const server = useTestServer();
  const importPlaces = (requests, options?) =>
    server.services.placeImport.importPlaces(requests, options);

  it('publishes a new place', async () => {
    const request = createPlaceRequest();

    await importPlaces([request]);

    await server.guest.get(`/places/${request.id}`).expect(200);
  });

  it('does not republish a place that a curator has rejected', async () => {
    const request = createPlaceRequest();
    await importPlaces([request]);
    await rejectPlace(await server.createCurator(), request);

    expect(await importPlaces([request])).toEqual([{ status: 'existing' }]);
    await server.guest.get(`/places/${request.id}`).expect(404);
  });

  it('skips a place outside Poland', async () => {
    expect(await importPlaces([createPlaceRequest({ lat: 90 })])).toEqual([
      { status: 'skipped', reason: expect.stringContaining('outside the coverage area') },
    ]);
  });

  it.each([
    ['STARY MLYN', { status: 'skipped', reason: 'duplicate of "Stary młyn" within 25 m' }],
    ['Młyn', { status: 'imported', warning: 'similar to "Stary młyn" within 25 m' }],
  ])('answers %s beside a stored "Stary młyn" with %o', async (name, expected) => {
    const request = createPlaceRequest();
    await importPlaces([request]);

    expect(await importPlaces([createPlaceRequest({ name, ...moveNorth(request, 20) })])).toEqual([
      expected,
    ]);
  });

  it('predicts in a dry run a duplicate in a later batch', async () => {
    const requests = Array.from({ length: 600 }, () => createPlaceRequest());
    requests.push(createPlaceRequest(moveNorth(requests[0], 5)));

    const predictedOutcomes = await importPlaces(requests, { isDryRun: true });

    expect(predictedOutcomes.at(-1).status).toBe('skipped');
    expect(await importPlaces(requests)).toEqual(predictedOutcomes);
  });
});

describe('import:places', () => {
  const directory = useTemporaryDirectory();
  const runImport = useImportCommand();

  it("reports on a file in the caller's directory", () => {
    directory.writeFile('mixed.csv', 'name;category;lat;lon\nŻuraw;city;54,35;18,65\n;city;54;18');

    expect(runImport(directory.path, 'mixed.csv')).toMatchObject({
      status: 0,
      stderr: 'Processed 1 of 1 valid rows\n',
      stdout: 'Skipped row 3: name is empty\nImported 1, already in the catalog 0, skipped 1\n',
    });
  });

  it('stores nothing with --dry-run', () => {
    directory.writeFile('new.csv', 'name,category,lat,lon\nSpodek,city,50.266,19.025');
    runImport(directory.path, 'new.csv', '--dry-run');

    expect(runImport(directory.path, 'new.csv').stdout).toContain('Imported 1,');
  });

  it('fails in one line on a missing file', () => {
    expect(runImport(directory.path, 'absent.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Cannot import .*absent\.csv: ENOENT.*\n$/),
    });
  });
});
