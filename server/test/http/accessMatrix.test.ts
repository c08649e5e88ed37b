import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import {
  createPlaceRequest,
  createRoute,
  publishPlaces,
  shareRoute,
  submitPlace,
} from '../support/catalogFixtures.ts';
import { createPhoto, createTrack, uploadFile } from '../support/mediaFixtures.ts';
import { documentedOperations, sendOperation } from '../support/openApi.ts';
import { createEmail } from '../support/repositoryContract.ts';
import { readSignInSecrets } from '../support/signInMail.ts';
import { useTestServer } from '../support/testServer.ts';
import { saveTrip } from '../support/tripFixtures.ts';

const appleClient = {
  verifyIdentityToken: async (nonce) => ({ subject: randomUUID(), nonce, verifiedEmail: null }),
};
const server = useTestServer(() => ({ appleClient }));

const bbox = '19.9,50.0,20.0,50.1';
let stops;
beforeAll(async () => {
  stops = await publishPlaces(await server.createCurator(), 2);
});

// Each function below creates the owner's record and returns the request that addresses it.

async function prepareSignIn({ profile: { email } }) {
  await server.services.magicLink.sendSignInMail({ email });
  return { body: { token: readSignInSecrets(server.mails, email).token } };
}

async function prepareAppleSignIn() {
  return { body: { identityToken: await server.services.appleSignIn.createNonce() } };
}

async function preparePendingPlace(owner) {
  const place = await submitPlace(owner);
  return { params: place, body: { ...place, status: 'published' } };
}

async function prepareRoute(owner, fields = {}) {
  const route = await createRoute(owner, stops, fields);
  return { params: route, body: route };
}

async function prepareCuratedRoute() {
  return prepareRoute(await server.createCurator(), { isCurated: true });
}

async function prepareNewCuratedRoute() {
  const { body } = await prepareCuratedRoute();
  return { body: { ...body, id: randomUUID() } };
}

async function prepareShareLink(owner) {
  return { params: { token: await shareRoute(owner, await createRoute(owner, stops)) } };
}

async function prepareTrip(owner) {
  const trip = await saveTrip(owner);
  return { params: { id: trip.id, path: trip.trackPath }, body: trip };
}

async function preparePendingPhoto(owner) {
  const photoPath = await uploadFile(owner, createPhoto());
  await submitPlace(owner, { photoPath });
  return { params: { path: photoPath } };
}

async function prepareFeedback(owner) {
  const body = { id: randomUUID(), text: 'Dziękuję', isResolved: true };
  await owner.post('/feedback').send(body).expect(201);
  return { params: body, body };
}

const CALLERS = ['guest', 'otherUser', 'owner', 'curator'];

/** The operationId with an optional variant, the expected status per caller, and the request. */
const ACCESS_MATRIX = [
  ['requestMagicLink', [202, 202, 202, 202], () => ({ body: { email: createEmail() } })],
  ['verifySignIn', [200, 200, 200, 200], prepareSignIn],
  ['createAppleNonce', [200, 200, 200, 200]],
  ['signInWithApple', [200, 200, 200, 200], prepareAppleSignIn],
  ['signOut', [401, 204, 204, 204]],
  ['getProfile', [401, 200, 200, 200]],
  ['updateProfile', [401, 200, 200, 200], () => ({ body: { defaultMode: 'walk' } })],
  ['deleteAccount', [401, 204, 204, 204]],

  ['listPlaces', [200, 200, 200, 200], () => ({ query: { bbox } })],
  ['listPlaceClusters', [200, 200, 200, 200], () => ({ query: { bbox, zoom: 6 } })],
  ['searchPlaces', [200, 200, 200, 200], () => ({ query: { query: 'Wawel' } })],
  ['getPlace (published)', [200, 200, 200, 200], () => ({ params: stops[0] })],
  ['getPlace (pending)', [404, 404, 200, 200], preparePendingPlace],
  ['listSimilarPlaces', [401, 403, 403, 200], preparePendingPlace],
  ['listOwnPlaces', [401, 200, 200, 200]],
  ['listPendingPlaces', [401, 403, 403, 200]],
  ['createPlace (new id)', [401, 201, 201, 201], () => ({ body: createPlaceRequest() })],
  ['createPlace (repeat)', [401, 409, 200, 409], preparePendingPlace],
  ['updatePlace', [401, 403, 403, 200], preparePendingPlace],
  ['reviewPlace', [401, 403, 403, 200], preparePendingPlace],
  ['getAddressSuggestion', [200, 200, 200, 200], () => ({ query: { lat: 50.06, lon: 19.94 } })],

  ['listRoutes', [200, 200, 200, 200]],
  ['createRoute (repeat)', [401, 409, 200, 409], prepareRoute],
  ['createRoute (curated)', [401, 403, 403, 201], prepareNewCuratedRoute],
  ['getRoute (own)', [404, 404, 200, 404], prepareRoute],
  ['getRoute (curated)', [200, 200, 200, 200], prepareCuratedRoute],
  ['updateRoute (own)', [401, 404, 200, 404], prepareRoute],
  ['updateRoute (curated)', [401, 403, 403, 200], prepareCuratedRoute],
  ['deleteRoute (own)', [401, 404, 204, 404], prepareRoute],
  ['deleteRoute (curated)', [401, 403, 403, 204], prepareCuratedRoute],
  ['shareRoute (own)', [401, 404, 200, 404], prepareRoute],
  ['shareRoute (curated)', [401, 200, 200, 200], prepareCuratedRoute],
  ['revokeRouteShare (own)', [401, 404, 204, 404], prepareRoute],
  ['revokeRouteShare (curated)', [401, 403, 403, 204], prepareCuratedRoute],
  ['getSharedRoute', [200, 200, 200, 200], prepareShareLink],

  ['listTrips', [401, 200, 200, 200]],
  ['createTrip (repeat)', [401, 409, 200, 409], prepareTrip],
  ['deleteTrip', [401, 404, 204, 404], prepareTrip],
  ['createFeedback (repeat)', [409, 409, 200, 409], prepareFeedback],
  ['listFeedback', [401, 403, 403, 200]],
  ['updateFeedback', [401, 403, 403, 200], prepareFeedback],

  ['uploadMedia', [401, 201, 201, 201], () => ({ file: createTrack() })],
  ['getMedia (track)', [404, 404, 200, 404], prepareTrip],
  ['getMedia (pending photo)', [404, 404, 200, 200], preparePendingPhoto],

  ['getMapStyle', [200, 200, 200, 200]],
  ['getMapTile (empty)', [204, 204, 204, 204], () => ({ params: { z: 14, x: 0, y: 0 } })],
  [
    'getMapGlyphs',
    [200, 200, 200, 200],
    () => ({ params: { fontstack: 'Noto Sans Regular', range: '0-255.pbf' } }),
  ],
  ['getSignInPage', [200, 200, 200, 200], () => ({ query: { token: 'token' } })],
  ['getSharedRoutePage', [200, 200, 200, 200], prepareShareLink],
  ['getAppleAppSiteAssociation', [200, 200, 200, 200]],
  ['getAndroidAssetLinks', [200, 200, 200, 200]],
  ['getHealth', [200, 200, 200, 200]],
].map(([name, expectedStatuses, prepareRequest = () => ({})]) => ({
  name,
  operation: documentedOperations.find(({ operationId }) => operationId === name.split(' ')[0]),
  expectedStatuses,
  prepareRequest,
}));

it('has a row for every operation in openapi.json', () => {
  expect(new Set(ACCESS_MATRIX.map((row) => row.operation?.operationId))).toEqual(
    new Set(documentedOperations.map((operation) => operation.operationId)),
  );
});

it.each(ACCESS_MATRIX)(
  '$name answers $expectedStatuses',
  async ({ operation, expectedStatuses, prepareRequest }) => {
    const clients = {
      guest: server.guest,
      otherUser: await server.createUser(),
      owner: await server.createUser(),
      curator: await server.createCurator(),
    };

    for (const [index, caller] of CALLERS.entries()) {
      const request = await prepareRequest(clients.owner);
      const response = await sendOperation(clients[caller], operation, {
        ...request,
        body: operation.requestBody && request.body,
      });
      expect.soft(response.status, caller).toBe(expectedStatuses[index]);
    }
  },
);
