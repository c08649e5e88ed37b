import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { encodePolyline } from '@/shared/geo';
import { createPlace, createRoute } from '../records';
import { listOutcomes, MINUTE_MS, startTour } from './tourDriver';

const SEED_DIRECTORY = resolve(__dirname, '../../server/dev/seed');
const SPEED_KMH_BY_MODE = { walk: 5, bike: 18 };
/** No starter clip is longer. Stops without one are spoken at the stand-in voice's rate. */
const MAX_CLIP_DURATION_S = 30;

function readSeedFiles(directoryName) {
  return readdirSync(resolve(SEED_DIRECTORY, directoryName)).flatMap((fileName) =>
    JSON.parse(readFileSync(resolve(SEED_DIRECTORY, directoryName, fileName), 'utf8')),
  );
}

function createTexts(seedPlace, language) {
  const fileName = `${seedPlace.slug}.${language}.m4a`;
  const hasClip = existsSync(resolve(SEED_DIRECTORY, 'clips', fileName));
  return { ...seedPlace[language], audioPath: hasClip ? fileName : null, audioDurationS: null };
}

const places = readSeedFiles('places').map((seedPlace) =>
  createPlace({
    ...createTexts(seedPlace, 'pl'),
    id: seedPlace.slug,
    lat: seedPlace.lat,
    lon: seedPlace.lon,
    language: 'pl',
    translations: { en: createTexts(seedPlace, 'en') },
  }),
);

describe.each(readSeedFiles('routes'))('$slug', ({ mode, stopSlugs, legs }) => {
  const legLines = legs.map((leg) => leg.map(([lon, lat]) => ({ lat, lon })));
  const route = createRoute({
    mode,
    places: stopSlugs.map((slug) => places.find(({ id }) => id === slug)),
    legs: legLines.map((line) => ({
      polyline: encodePolyline(line),
      source: 'imported',
      distanceM: 0,
    })),
  });

  test.each(['pl', 'en'])(
    'plays every stop along its own line, in language=%s',
    async (language) => {
      const app = await startTour({
        route,
        places,
        position: legLines[0][0],
        settings: { language },
      });
      app.audioPlayer.setClipDurationS(MAX_CLIP_DURATION_S);
      await app.travelAlong(legLines.flat(), { speedKmh: SPEED_KMH_BY_MODE[mode] });
      await app.standStill(2 * MINUTE_MS);
      const outcomes = listOutcomes(await app.endTour());
      expect(stopSlugs.filter((slug) => !outcomes.includes(`${slug} completed`))).toEqual([]);
    },
  );
});
