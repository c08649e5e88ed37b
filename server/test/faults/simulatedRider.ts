import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import supertest from 'supertest';
import { createPlaceRequest } from '../support/catalogFixtures.ts';
import { createTrack, postFile, TRACK_POINT } from '../support/mediaFixtures.ts';
import { createTripRequest } from '../support/tripFixtures.ts';

const MAX_ATTEMPT_COUNT = 60;
const TRACK_POINT_COUNT = 200;

/** Syncs as the app does: client-generated ids, and retries with backoff on the other instance. */
export function createRider({ index, session, serverUrls, httpsAgent, onAcknowledgement }) {
  const retriedOutcomes = [];
  let requestCount = index;

  async function sendWithRetry(createRequest) {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      requestCount += 1;
      const response = await createRequest(supertest(serverUrls[requestCount % serverUrls.length]))
        .agent(httpsAgent)
        .auth(session.sessionToken, { type: 'bearer' })
        .catch(() => null);
      if (response && response.status < 500) return response;
      retriedOutcomes.push(response?.status ?? 'network error');
      await setTimeout(Math.min(100 * 2 ** attempt, 2000));
    }
    throw new Error(`No response below 500 in ${MAX_ATTEMPT_COUNT} attempts`);
  }

  const postRecord = (path, body) => sendWithRetry((client) => client.post(path).send(body));

  async function readAcknowledgement(pendingResponse) {
    const { ok, status, body } = await pendingResponse;
    if (!ok) throw new Error(`Write refused with status=${status} code=${body.code}`);
    onAcknowledgement();
    return body;
  }

  /** Sends a track, its trip and feedback, and returns what the server acknowledged. */
  async function syncRide() {
    const track = createTrack(Array(TRACK_POINT_COUNT).fill({ ...TRACK_POINT, ele: index }));
    const uploadId = randomUUID();
    const upload = await readAcknowledgement(
      sendWithRetry((client) => postFile(client, track).field('id', uploadId)),
    );
    const trip = await readAcknowledgement(
      postRecord('/trips', createTripRequest({ trackPath: upload.path })),
    );
    const feedback = await readAcknowledgement(
      postRecord('/feedback', { id: randomUUID(), text: 'Text' }),
    );
    return { track, uploadId, trip, feedback };
  }

  function submitPlaces(placeCount) {
    return Promise.all(
      Array.from({ length: placeCount }, () => postRecord('/places', createPlaceRequest())),
    );
  }

  return { retriedOutcomes, sendWithRetry, syncRide, submitPlaces, session };
}
