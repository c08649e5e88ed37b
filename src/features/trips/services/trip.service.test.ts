import * as fc from 'fast-check';
import { createTestServices, signIn, startServices } from '@test/createTestServices';
import {
  createCorruptTextArbitrary,
  launchWithFiles,
  readFixtureFiles,
} from '@test/offline/storedFiles';
import { createTrackPoints, recordTrip } from '@test/offline/tracks';
import { createProfile, createTrip } from '@test/records';
import { StorageFullError } from '@/platform';
import { restartProcess } from '../../../../dev/standIns/restartProcess';

const profile = createProfile();

function getTrips({ tripService }) {
  return tripService.store.getState().trips;
}

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test('lists trips newest first after a restart', async () => {
    const { adapters, services } = await createTestServices();
    const older = await recordTrip(services, { startedAt: '2026-12-01T10:00:00.000Z' });
    const newer = await recordTrip(services, { distanceM: 2000.4, durationS: 600.5 });

    const restartedServices = await startServices(restartProcess(adapters));

    expect(getTrips(restartedServices)).toMatchObject([{ id: newer.id }, { id: older.id }]);
  });

  test('keeps one trip when the same trip is saved twice', async () => {
    const { services } = await createTestServices();

    await services.tripService.saveTrip(await recordTrip(services));

    expect(getTrips(services)).toHaveLength(1);
  });

  test('continues a track after a kill truncated its last line', async () => {
    const { adapters, services } = await createTestServices();
    const points = createTrackPoints(4);
    await services.tripService.appendTrackPoints('trip', points.slice(0, 2));
    await adapters.fileStore.appendText('tracks/trip.jsonl', '\n{"t":"2027-01');
    const { tripService } = await startServices(restartProcess(adapters));

    await tripService.appendTrackPoints('trip', points.slice(2));

    expect(await tripService.loadTrack('trip')).toEqual(points);
  });

  test('keeps the track when a full disk prevents saving its trip', async () => {
    const {
      adapters,
      services: { tripService },
    } = await createTestServices();
    const trip = createTrip();
    await tripService.appendTrackPoints(trip.id, createTrackPoints(3));
    adapters.fileStore.setDiskFull(true);

    await expect(tripService.saveTrip(trip)).rejects.toThrow(StorageFullError);
    expect(await tripService.loadTrack(trip.id)).toHaveLength(3);
  });

  test('queues three 150 km trips offline with no stored value over 100 kB', async () => {
    const { adapters, services } = await createTestServices({ profile });
    adapters.networkMonitor.setOnline(false);
    const points = createTrackPoints(15_001);

    for (let index = 0; index < 3; index += 1)
      await recordTrip(services, { points, distanceM: 150_000 });

    const sizesBytes = [...adapters.keyValueStore.items.values()].map(
      (value) => new Blob([value]).size,
    );
    expect(services.syncQueue.store.getState().items).toHaveLength(3);
    expect(Math.max(...sizesBytes)).toBeLessThan(100_000);
  });
});

describe('ownership', () => {
  test("hides an account's trips from another account", async () => {
    const app = await createTestServices({ profile });
    await recordTrip(app.services);

    await signIn(app, createProfile());

    expect(getTrips(app.services)).toEqual([]);
  });

  test("does not queue a guest's trip", async () => {
    const { services } = await createTestServices();

    await recordTrip(services);

    expect(services.syncQueue.store.getState().items).toEqual([]);
  });

  test('queues adopted guest trips for the account', async () => {
    const app = await createTestServices();
    const trip = await recordTrip(app.services);
    await signIn(app, profile);

    await app.services.tripService.adoptGuestTrips();

    expect(getTrips(app.services)).toMatchObject([{ id: trip.id, ownerId: profile.id }]);
    expect(app.services.syncQueue.store.getState().items).toMatchObject([{ recordId: trip.id }]);
  });

  test("deletes only the deleted account's files", async () => {
    const { adapters, services } = await createTestServices({ profile });
    await recordTrip(services);
    const { id } = await recordTrip(services, { ownerId: null });

    await services.tripService.deleteAccountData(profile.id);

    expect([...adapters.fileStore.files.keys()]).toEqual([
      `tracks/${id}.jsonl`,
      `trips/${id}.json`,
    ]);
  });
});

describe('stored files', () => {
  const fixtures = readFixtureFiles('trips');
  const tripId = '5d1c9f0e-3b7a-4c52-8e41-0a9b6c2d7f13';

  test('opens a trip of format version 1', async () => {
    expect(getTrips(await launchWithFiles(fixtures))).toMatchObject([
      { id: tripId, routeName: 'Wisła i Kazimierz' },
    ]);
  });

  test('opens a track of format version 1', async () => {
    const { tripService } = await launchWithFiles(fixtures);

    expect(await tripService.loadTrack(tripId)).toMatchObject([
      { ele: 212.4 },
      { ele: null },
      { isAfterGap: true },
    ]);
  });

  test('restores the other trips when one is corrupt', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await fc.assert(
      fc.asyncProperty(
        createCorruptTextArbitrary(fixtures[`trips/${tripId}.json`]),
        async (text) => {
          const services = await launchWithFiles({ 'trips/corrupt.json': text, ...fixtures });

          expect(getTrips(services)).toMatchObject([{ id: tripId }]);
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});
