import { createTestServices } from '../createTestServices';
import { createErrorReply, createPage } from '../mockApi';
import { createPlace, createProfile } from '../records';

export const AUDIO_UPLOAD = { path: 'uploaded.m4a', kind: 'audio', audioDurationS: 42 };
export const UNAVAILABLE_REPLY = createErrorReply(503, 'service_unavailable');

export function createPendingPlace(overrides = {}) {
  return createPlace({ name: 'Wayside Chapel', status: 'pending', ...overrides });
}

function addAudioDuration(version) {
  return { ...version, audioDurationS: version.audioPath ? AUDIO_UPLOAD.audioDurationS : null };
}

/** A signed-in curator whose mock API stores `places`. `restoreReplies` undoes `replies`. */
export async function createCuratorApp({ places = [], replies = {} } = {}) {
  const placeById = new Map(places.map((place) => [place.id, place]));
  const getPlaceId = ({ path }) => path.split('/')[2];
  const getServerPlace = (placeId) => placeById.get(placeId);

  function updateServerPlace(placeId, changes) {
    const place = addAudioDuration({ ...getServerPlace(placeId), ...changes });
    place.updatedAt = new Date(Date.parse(place.updatedAt) + 1).toISOString();
    place.translations = Object.fromEntries(
      Object.entries(place.translations).map(([language, version]) => [
        language,
        addAudioDuration(version),
      ]),
    );
    placeById.set(placeId, place);
    return place;
  }

  const patchPlace = (request) => updateServerPlace(getPlaceId(request), request.body);
  const defaultReplies = {
    'GET /review/places': () =>
      createPage([...placeById.values()].filter(({ status }) => status === 'pending')),
    'GET /places/:id/similar': createPage([]),
    'GET /places/:id': (request) => getServerPlace(getPlaceId(request)),
    'PATCH /places/:id': patchPlace,
    'PATCH /places/:id/review': patchPlace,
    'POST /media': AUDIO_UPLOAD,
  };
  const app = await createTestServices({
    profile: createProfile({ role: 'curator' }),
    replies: { ...defaultReplies, ...replies },
  });

  function restoreReplies() {
    for (const [route, reply] of Object.entries(defaultReplies)) app.api.setReply(route, reply);
  }

  return { ...app, getServerPlace, updateServerPlace, restoreReplies };
}
