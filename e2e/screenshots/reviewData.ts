import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';
import { CURATOR_EMAIL, createEmail, getSeedPlace } from '../support';

const MAX_PENDING_COUNT_PER_USER = 10;
const PHOTO_FILE_PATH = join(REPOSITORY_DIRECTORY, 'assets/images/artwork/category-city.png');
const LONGEST_NAME =
  'Sanktuarium Najświętszej Maryi Panny Wspomożycielki Wiernych w Szczebrzeszynie';
const LONGEST_TEXT = `${getSeedPlace('wawel-castle').pl.description} `.repeat(20).slice(0, 2000);

/** The queue and the inbox are shared by all tests, so each one starts by emptying them. */
export async function clearReviewLists(api) {
  const email = CURATOR_EMAIL;
  const rejection = { status: 'rejected', rejectReason: 'Test data.' };
  let page;
  do {
    page = await api.sendRequest('GET', '/review/places', { email });
    for (const { id } of page.items) {
      await api.sendRequest('PATCH', `/places/${id}/review`, { email, body: rejection });
    }
  } while (page.nextCursor);
  for (const { id } of (await api.sendRequest('GET', '/feedback', { email })).items) {
    await api.sendRequest('PATCH', `/feedback/${id}`, { email, body: { isResolved: true } });
  }
}

/** Resolves to a plain place, a duplicate with a photo, and a place without a description. */
export async function submitPlaces(api) {
  const email = createEmail();
  const { lat, lon } = getSeedPlace('barbican');
  return [
    await api.createPendingPlace(email, {
      name: 'Professors’ Garden',
      category: 'nature',
      lat: 50.06135,
      lon: 19.9334,
      address: 'Jagiellońska, Kraków',
      description:
        'A quiet university garden behind Collegium Maius, with benches, sundials and old trees.',
    }),
    await api.createPendingPlace(email, {
      name: 'Barbakan krakowski',
      language: 'pl',
      lat: lat + 0.0003,
      lon: lon + 0.0005,
      address: 'Basztowa, Kraków',
      description: 'Okrągła ceglana budowla obronna przed Bramą Floriańską.',
      photoPath: await api.uploadMedia(email, PHOTO_FILE_PATH),
    }),
    await api.createPendingPlace(email, {
      name: 'Eros Bendato sculpture',
      category: 'other',
      lat: 50.0616,
      lon: 19.9361,
      description: '',
    }),
  ];
}

export async function submitLongestPlaces(api, placeCount) {
  let email;
  for (let index = 0; index < placeCount; index++) {
    if (index % MAX_PENDING_COUNT_PER_USER === 0) email = createEmail();
    await api.createPendingPlace(email, {
      name: `${index + 1}. ${LONGEST_NAME}`.slice(0, 80),
      language: 'pl',
      lat: 50.05 + index * 0.002,
      lon: 19.95,
      address: LONGEST_TEXT.slice(0, 200),
      description: LONGEST_TEXT,
    });
  }
}

export async function submitFeedback(api) {
  const messages = [
    { text: LONGEST_TEXT },
    { text: 'Świetnie się tego słucha na rowerze. Czy planujecie trasę wzdłuż Dunajca?' },
    {
      text: 'The cave is closed in winter. Could the description mention that?',
      placeId: getSeedPlace('dragons-den').id,
      email: createEmail(),
    },
  ];
  for (const { email, ...fields } of messages) {
    await api.sendRequest('POST', '/feedback', { email, body: { id: randomUUID(), ...fields } });
  }
}
