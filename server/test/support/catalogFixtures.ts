import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';

let positionCount = 0;

/** Returns a position in Poland, at least 3 km from every other one that it has returned. */
export function createPosition() {
  positionCount += 1;
  return {
    lat: (1000 + (positionCount % 80)) / 20,
    lon: (300 + Math.floor(positionCount / 80)) / 20,
  };
}

export function moveNorth({ lat, lon }, distanceM) {
  return { lat: lat + distanceM / 111_195, lon };
}

export function formatBboxAround({ lat, lon }) {
  return [lon - 0.02, lat - 0.02, lon + 0.02, lat + 0.02].join();
}

export function listIds(items) {
  return items.map((item) => item.id);
}

/** Awaits a request, checks its status and error code, and returns the error body. */
export async function expectRefusal(request, status, code) {
  const response = await request;
  expect({ status: response.status, code: response.body.code }).toEqual({ status, code });
  return response.body;
}

export function createPlaceRequest(overrides = {}) {
  return {
    id: randomUUID(),
    name: 'Stary młyn',
    category: 'monument',
    ...createPosition(),
    ...overrides,
  };
}

export function postPlace(client, overrides = {}) {
  return client.post('/places').send(createPlaceRequest(overrides));
}

export async function submitPlace(client, overrides = {}) {
  return (await postPlace(client, overrides).expect(201)).body;
}

export async function approvePlace(curator, { id }) {
  return (await curator.patch(`/places/${id}/review`).send({ status: 'published' }).expect(200))
    .body;
}

export function rejectPlace(curator, { id }, rejectReason = 'Private property') {
  return curator
    .patch(`/places/${id}/review`)
    .send({ status: 'rejected', rejectReason })
    .expect(200);
}

export async function publishPlace(curator, overrides = {}) {
  return approvePlace(curator, await submitPlace(curator, overrides));
}

export function publishPlaces(curator, placeCount) {
  return Promise.all(Array.from({ length: placeCount }, () => publishPlace(curator)));
}

export function postRoute(client, stops, overrides = {}) {
  return client.post('/routes').send({
    id: randomUUID(),
    name: 'Wzdłuż Wisły',
    mode: 'bike',
    stopIds: listIds(stops),
    ...overrides,
  });
}

export async function createRoute(client, stops, overrides = {}) {
  return (await postRoute(client, stops, overrides).expect(201)).body;
}

/** Sends the required fields of `route` with `changes`, as an edit of that version. */
export function putRoute(client, { id, name, mode, stopIds, updatedAt }, changes = {}) {
  return client.put(`/routes/${id}`).send({ name, mode, stopIds, updatedAt, ...changes });
}

export async function shareRoute(client, { id }) {
  return (await client.post(`/routes/${id}/share`).expect(200)).body.shareToken;
}
