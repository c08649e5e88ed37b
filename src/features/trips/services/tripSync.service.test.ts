import { createTestServices, startServices } from '@test/createTestServices';
import { createErrorReply, createPage } from '@test/mockApi';
import { createTrackPoints, createTripReplies, recordTrip } from '@test/offline/tracks';
import { createProfile, createTrip } from '@test/records';
import { ApiError } from '@/shared/api';
import { restartProcess } from '../../../../dev/standIns/restartProcess';
import { flushPromises } from '../../../../dev/standIns/simulatedClock';
import { encodeTrackFile } from './trackFile';

const profile = createProfile();
const points = createTrackPoints(3);
const remoteTrip = createTrip({ ownerId: profile.id, trackPath: 'remote.jsonl' });
let api, adapters, services, tripService;

beforeEach(async () => {
  ({ api, adapters, services } = await createTestServices({
    profile,
    replies: { ...createTripReplies(profile), 'GET /trips': createPage([remoteTrip]) },
  }));
  ({ tripService } = services);
});

function getTrips() {
  return tripService.store.getState().trips;
}

/** Starts a refresh. The returned function answers it with `trips`. */
function startSlowRefresh() {
  const response = Promise.withResolvers();
  api.setReply('GET /trips', () => response.promise);
  const refresh = tripService.refreshTrips();
  return async (trips) => {
    await flushPromises();
    response.resolve(createPage(trips));
    await refresh;
  };
}

describe('upload', () => {
  test('sends the trip with the path of its uploaded track', async () => {
    const { id } = await recordTrip(services);
    await flushPromises();

    expect(api.getRequests('POST /trips')).toMatchObject([
      { body: { id, trackPath: `${id}.jsonl` } },
    ]);
    expect(getTrips()).toMatchObject([{ id, trackPath: `${id}.jsonl` }]);
  });

  test('uploads a track without its truncated line', async () => {
    await tripService.appendTrackPoints('trip', points.slice(0, 1));
    await adapters.fileStore.appendText('tracks/trip.jsonl', '\n{"t":"20\0\0');

    await recordTrip(services, { id: 'trip', points: points.slice(1) });
    await flushPromises();

    const [{ body }] = api.getRequests('POST /media');
    expect(await body.get('file').text()).toBe(encodeTrackFile(points));
  });

  test('removes a trip that another device deleted between two attempts', async () => {
    api.setReply('POST /trips', createErrorReply(410, 'record_deleted'));

    await recordTrip(services);
    await flushPromises();

    expect(getTrips()).toEqual([]);
  });

  test('keeps the trip when the user discards its upload', async () => {
    api.setReply('POST /media', createErrorReply(413, 'file_too_large'));
    const { id } = await recordTrip(services);
    await flushPromises();

    await services.syncQueue.discardItem(id);

    expect(getTrips()).toMatchObject([{ id, trackPath: null }]);
  });
});

describe('refresh', () => {
  test("adds another device's trip", async () => {
    await tripService.refreshTrips();

    expect(getTrips()).toEqual([remoteTrip]);
  });

  test('removes a trip that another device deleted', async () => {
    await tripService.refreshTrips();
    api.setReply('GET /trips', createPage([]));

    await tripService.refreshTrips();

    expect(getTrips()).toEqual([]);
  });

  test('keeps a trip that was uploaded while the list was loading', async () => {
    const finishRefresh = startSlowRefresh();
    const { id } = await recordTrip(services);

    await finishRefresh([]);

    expect(getTrips()).toMatchObject([{ id }]);
  });
});

describe('a recorded trip that the server no longer lists', () => {
  beforeEach(async () => {
    await recordTrip(services);
    await flushPromises();
    api.setReply('GET /trips', createPage([]));
  });

  test('is removed without another upload when it was deleted', async () => {
    api.setReply('POST /trips', createErrorReply(410, 'record_deleted'));

    await tripService.refreshTrips();

    expect(getTrips()).toEqual([]);
    expect(api.getRequests('POST /media')).toHaveLength(1);
  });

  test('is uploaded again when the server has lost it', async () => {
    const acceptTrip = jest.fn(createTripReplies(profile)['POST /trips']);
    api.setReply(
      'POST /trips',
      acceptTrip.mockReturnValueOnce(createErrorReply(422, 'invalid_media_reference')),
    );

    await tripService.refreshTrips();
    await flushPromises();

    expect(getTrips()).toMatchObject([{ trackPath: expect.any(String) }]);
    expect(api.getRequests('POST /media')).toHaveLength(2);
  });
});

describe("another device's track", () => {
  beforeEach(() => tripService.refreshTrips());

  function serveText(text) {
    api.setReply('GET /media/:path', () => new TextEncoder().encode(text).buffer);
  }

  test('is available offline once it has been opened', async () => {
    serveText(encodeTrackFile(points));
    await tripService.loadTrack(remoteTrip.id);

    adapters.networkMonitor.setOnline(false);

    expect(await tripService.loadTrack(remoteTrip.id)).toEqual(points);
  });

  test('is not exported as an empty GPX file when it cannot be downloaded', async () => {
    await expect(tripService.exportGpx(remoteTrip)).rejects.toThrow(ApiError);
  });

  test("is not replaced by a captive portal's page", async () => {
    serveText('<html>Log in</html>');
    await expect(tripService.loadTrack(remoteTrip.id)).rejects.toThrow(ApiError);

    serveText(encodeTrackFile(points));

    expect(await tripService.loadTrack(remoteTrip.id)).toEqual(points);
  });
});

describe('a deleted trip does not come back', () => {
  test('from a list that was requested before the deletion', async () => {
    await tripService.refreshTrips();
    const finishRefresh = startSlowRefresh();
    await tripService.deleteTrip(remoteTrip);

    await finishRefresh([remoteTrip]);

    expect(getTrips()).toEqual([]);
  });

  test('after a restart with the deletion still queued', async () => {
    api.setReply('DELETE /trips/:id', createErrorReply(503, 'service_unavailable'));
    await tripService.refreshTrips();
    await tripService.deleteTrip(remoteTrip);
    ({ tripService } = await startServices(restartProcess(adapters)));

    await tripService.refreshTrips();

    expect(getTrips()).toEqual([]);
  });

  test('from the response to its own upload', async () => {
    const response = Promise.withResolvers();
    api.setReply('POST /trips', () => response.promise);
    const trip = await recordTrip(services);
    await flushPromises();
    await tripService.deleteTrip(trip);

    response.resolve({ ...trip, trackPath: 'late.jsonl' });
    await flushPromises();

    expect(getTrips()).toEqual([]);
    expect(api.getRequests('DELETE /trips/:id')).toHaveLength(1);
  });
});
