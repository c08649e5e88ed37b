import { movePoint } from '@/shared/geo';
import { createPage } from '@test/mockApi';
import { setUpPlaceService } from '@test/places/placeServiceSetup';
import { createPlace, createProfile, MAIN_SQUARE } from '@test/records';

const LATER_TIMESTAMP = '2027-02-01T10:00:00.000Z';

async function setUpCatalog(places = [createPlace()], profile = null) {
  const setup = await setUpPlaceService({ places, profile });
  await setup.refreshCellsAt(MAIN_SQUARE);
  return { ...setup, places, place: places[0] };
}

describe('single places', () => {
  test('applyPlaceUpdate stores an edit', async () => {
    const { place, placeService, restartApp } = await setUpCatalog();
    await placeService.applyPlaceUpdate({
      ...place,
      name: 'Sukiennice',
      updatedAt: LATER_TIMESTAMP,
    });
    const restarted = await restartApp();
    expect(await restarted.placeService.loadPlace(place.id, place)).toMatchObject({
      name: 'Sukiennice',
    });
  });

  test('applyPlaceUpdate removes an unpublished place', async () => {
    const { place, placeService } = await setUpCatalog();
    await placeService.applyPlaceUpdate({ ...place, status: 'rejected' });
    expect(placeService.findPlace(place.id)).toBeUndefined();
  });

  test('applyPlaceUpdate takes a moved place out of its former cell', async () => {
    const { place, placeService, listNamesNear } = await setUpCatalog();
    await placeService.applyPlaceUpdate({ ...place, lat: 52, updatedAt: LATER_TIMESTAMP });
    expect(listNamesNear()).toEqual([]);
  });

  test("the shared cache does not keep a creator's id", async () => {
    const { place, placeService } = await setUpCatalog();
    await placeService.applyPlaceUpdate({
      ...place,
      createdBy: 'contributor',
      updatedAt: LATER_TIMESTAMP,
    });
    expect(placeService.findPlace(place.id).createdBy).toBeNull();
  });

  test('refreshPlace removes a place that the server no longer has', async () => {
    const { place, places, placeService, listNamesNear } = await setUpCatalog();
    places.pop();
    expect(await placeService.refreshPlace(place.id)).toBeNull();
    expect(listNamesNear()).toEqual([]);
  });

  test('loadPlace finds a stored place offline without knowing its position', async () => {
    const { place, restartApp } = await setUpCatalog();
    const { adapters, placeService } = await restartApp();
    adapters.networkMonitor.setOnline(false);
    expect(await placeService.loadPlace(place.id)).toEqual(place);
  });
});

describe('search', () => {
  const basilica = createPlace({
    name: 'Kościół Mariacki',
    language: 'pl',
    translations: {
      en: { name: 'St Mary’s Basilica', description: '', audioPath: null, audioDurationS: null },
    },
  });

  test.each(['kosciol', 'MARIACKI kość', "st. mary's", 'marys'])(
    '"%s" matches in either language',
    async (query) => {
      const { placeService } = await setUpCatalog([createPlace(), basilica]);
      expect(placeService.searchLoadedPlaces(query, null)).toEqual([basilica]);
    },
  );

  test('an exact name precedes a prefix, which precedes a nearer match', async () => {
    const names = ['Dragon of Wawel', 'Wawel Castle', 'Wawel'];
    const { placeService } = await setUpCatalog(
      names.map((name, index) => createPlace({ name, ...movePoint(MAIN_SQUARE, index * 100, 0) })),
    );
    expect(placeService.searchLoadedPlaces('wawel', MAIN_SQUARE).map(({ name }) => name)).toEqual(
      names.toReversed(),
    );
  });

  test("the server's results are merged with the cached ones without duplicates", async () => {
    const { api, place, placeService } = await setUpCatalog();
    const distantPlace = createPlace({ name: 'Cloth Museum', lat: 51.75 });
    api.setReply('GET /places/search', createPage([distantPlace, place]));
    expect(await placeService.searchPlaces('cloth', MAIN_SQUARE)).toEqual([place, distantPlace]);
  });

  test('the server receives only an approximate position', async () => {
    const { api, placeService } = await setUpCatalog();
    await placeService.searchPlaces('cloth', MAIN_SQUARE);
    expect(api.getRequests('GET /places/search')[0].query).toEqual({
      query: 'cloth',
      lat: '50.06',
      lon: '19.94',
    });
  });
});

describe('address suggestion', () => {
  test("is the server's address", async () => {
    const { api, placeService } = await setUpCatalog();
    api.setReply('GET /addresses/suggestion', {
      address: 'Grodzka, Kraków',
      street: 'Grodzka',
      locality: 'Kraków',
    });
    expect(await placeService.suggestAddress(MAIN_SQUARE)).toBe('Grodzka, Kraków');
  });

  test('names the closest stored place offline', async () => {
    const { adapters, placeService } = await (await setUpCatalog()).restartApp();
    adapters.networkMonitor.setOnline(false);
    expect(await placeService.suggestAddress(movePoint(MAIN_SQUARE, 300, 0))).toBe(
      'Near Cloth Hall',
    );
  });

  test('is empty far from any cached place', async () => {
    const { placeService } = await setUpCatalog();
    expect(await placeService.suggestAddress(movePoint(MAIN_SQUARE, 3000, 0))).toBe('');
  });
});

describe('own places', () => {
  async function setUpOwnPlace(status) {
    const profile = createProfile();
    const setup = await setUpCatalog([createPlace({ status, createdBy: profile.id })], profile);
    await setup.placeService.refreshOwnPlaces();
    return setup;
  }

  test('a pending place is found after a restart', async () => {
    const { listNamesNear } = await (await setUpOwnPlace('pending')).restartApp();
    expect(listNamesNear()).toEqual(['Cloth Hall']);
  });

  test('a pending place can be the nearest place', async () => {
    const { place, placeService } = await setUpOwnPlace('pending');
    expect(placeService.findNearestPlace(MAIN_SQUARE, 500, () => true).place).toEqual(place);
  });

  test('a rejected place is not found', async () => {
    const { listNamesNear } = await setUpOwnPlace('rejected');
    expect(listNamesNear()).toEqual([]);
  });

  test('a pending place is hidden from the next account at once', async () => {
    const { sessionStore, listNamesNear } = await setUpOwnPlace('pending');
    sessionStore.setState({ profile: createProfile() });
    expect(listNamesNear()).toEqual([]);
  });

  test('an approved place joins its cached cell', async () => {
    const { place, places, placeService } = await setUpOwnPlace('pending');
    places[0] = { ...place, status: 'published', updatedAt: LATER_TIMESTAMP };
    await placeService.refreshOwnPlaces();
    expect(placeService.findPlacesWithin(MAIN_SQUARE, 80)).toMatchObject([
      { place: { status: 'published' } },
    ]);
  });

  test('an approved place that arrives with its cell is not found twice', async () => {
    const { place, places, placeService, getCellIdsAt, listNamesNear } =
      await setUpOwnPlace('pending');
    places[0] = { ...place, status: 'published', updatedAt: LATER_TIMESTAMP };
    await placeService.refreshCells(getCellIdsAt(place), { maxAgeMs: 0 });
    expect(listNamesNear()).toEqual(['Cloth Hall']);
  });
});
