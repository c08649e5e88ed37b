import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { measureDistanceM } from '../../src/geo/coordinates.ts';
import {
  CLIP_DIRECTORY,
  getClipFilePath,
  ILLUSTRATION_DIRECTORY,
  readStarterCatalog,
} from './starterCatalog.ts';

const LANGUAGES = ['pl', 'en'];
const TRIGGER_RADIUS_M = { walk: 40, bike: 80 };
const GPS_ERROR_MARGIN_M = 15;

const { places, routes } = readStarterCatalog();

function listSlugs(entries) {
  return entries.map((entry) => entry.slug);
}

function listIllustrationFileNames(entries) {
  return [...new Set(entries.map((entry) => entry.illustrationFileName))];
}

describe('starter places', () => {
  it('number at least 80, about half of them in Kraków', () => {
    const krakowPlaces = places.filter((place) => place.address.endsWith(', Kraków'));

    expect(places.length).toBeGreaterThanOrEqual(80);
    expect(Math.abs(krakowPlaces.length / places.length - 0.5)).toBeLessThan(0.1);
  });

  it('cover all 16 voivodeships', () => {
    expect(new Set(places.map((place) => place.voivodeship)).size).toBe(16);
  });

  it('cover all 4 categories', () => {
    expect(new Set(places.map((place) => place.category)).size).toBe(4);
  });

  it.each(['id', 'slug'])('have a unique %s', (key) => {
    expect(new Set(places.map((place) => place[key])).size).toBe(places.length);
  });

  it.each(LANGUAGES)('have descriptions of 40 to 80 words in %s', (language) => {
    const invalidPlaces = places.filter((place) => {
      const wordCount = place[language].description.split(/\s+/).length;
      return wordCount < 40 || wordCount > 80;
    });

    expect(listSlugs(invalidPlaces)).toEqual([]);
  });

  it.each([
    ['pl', /\b(po|na|z) (lew|praw)(o|ej)\b/i],
    ['en', /\b(on|to) (your|the) (left|right)\b/i],
  ])('assume no direction of travel in %s', (language, directionPattern) => {
    const invalidPlaces = places.filter((place) =>
      directionPattern.test(place[language].description),
    );

    expect(listSlugs(invalidPlaces)).toEqual([]);
  });

  it('spell out Polish numerals, which speech synthesizers do not inflect', () => {
    expect(listSlugs(places.filter((place) => /\d/.test(place.pl.description)))).toEqual([]);
  });
});

describe('starter routes', () => {
  it('number at least 6, in both modes', () => {
    expect(routes.length).toBeGreaterThanOrEqual(6);
    expect(new Set(routes.map((route) => route.mode))).toEqual(new Set(['walk', 'bike']));
  });

  describe.each(routes)('$slug', ({ legs, stops, mode }) => {
    it('has one leg per pair of stops, each starting where the previous one ends', () => {
      expect(legs).toHaveLength(stops.length - 1);
      expect(legs.slice(1).map((leg) => leg[0])).toEqual(
        legs.slice(0, -1).map((leg) => leg.at(-1)),
      );
    });

    it('passes each stop within the trigger radius, with a margin for GPS error', () => {
      const legEndpoints = [legs[0][0], ...legs.map((leg) => leg.at(-1))];
      const maxDistanceM = TRIGGER_RADIUS_M[mode] - GPS_ERROR_MARGIN_M;

      const distantStops = stops.filter(
        (stop, index) => measureDistanceM(stop, legEndpoints[index]) > maxDistanceM,
      );

      expect(listSlugs(distantStops)).toEqual([]);
    });
  });
});

describe('starter illustrations', () => {
  const fileNames = readdirSync(ILLUSTRATION_DIRECTORY).filter((name) => name.endsWith('.svg'));

  it('are exactly the files that the places name', () => {
    expect(fileNames.toSorted()).toEqual(listIllustrationFileNames(places).toSorted());
  });

  it('measure 390 by 260', async () => {
    for (const fileName of fileNames) {
      const metadata = await sharp(join(ILLUSTRATION_DIRECTORY, fileName)).metadata();

      expect(metadata, fileName).toMatchObject({ width: 390, height: 260 });
    }
  });

  it.each(routes)('do not repeat along $slug', ({ stops }) => {
    expect(listIllustrationFileNames(stops)).toHaveLength(stops.length);
  });
});

describe('starter clips', () => {
  it.each(['royal-road', 'vistula-to-tyniec'])(
    'cover each stop of %s in both languages',
    (slug) => {
      const { stops } = routes.find((route) => route.slug === slug);
      const filePaths = stops.flatMap((stop) =>
        LANGUAGES.map((language) => getClipFilePath(stop, language)),
      );

      expect(filePaths.filter((filePath) => !existsSync(filePath))).toEqual([]);
    },
  );

  it('total less than 5 MB', () => {
    const totalSizeBytes = readdirSync(CLIP_DIRECTORY).reduce(
      (sizeBytes, fileName) => sizeBytes + statSync(join(CLIP_DIRECTORY, fileName)).size,
      0,
    );

    expect(totalSizeBytes).toBeLessThan(5_000_000);
  });
});
