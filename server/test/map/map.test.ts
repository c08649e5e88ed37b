import { gzipSync } from 'node:zlib';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import { afterAll, describe, expect, it } from 'vitest';
import { openPmtilesTileSource } from '../../src/features/map/pmtilesTileSource.ts';
import { expectRefusal } from '../support/catalogFixtures.ts';
import { encodePmtilesArchive } from '../support/mapFixtures.ts';
import { useTemporaryDirectory } from '../support/temporaryDirectory.ts';
import { PUBLIC_BASE_URL, useTestServer } from '../support/testServer.ts';

const directory = useTemporaryDirectory();
const server = useTestServer(async () => {
  const archive = encodePmtilesArchive([{ z: 2, x: 2, y: 1, bytes: gzipSync('tile content') }]);
  return { tileSource: await openPmtilesTileSource(directory.writeFile('map.pmtiles', archive)) };
});

afterAll(() => server.tileSource.close());

async function getStyle(theme = 'light', language = 'pl') {
  return (await server.guest.get('/map/style.json').query({ theme, language }).expect(200)).body;
}

/** Decodes the one font stack of a glyph PBF. */
async function getGlyphStack(fontStack, range) {
  const { body } = await server.guest
    .get(`/map/glyphs/${fontStack}/${range}`)
    .responseType('blob')
    .expect(200);
  const stack = { codePoints: [] };
  const reader = new PbfReader(body);
  const readGlyphField = (field) => field === 1 && stack.codePoints.push(reader.readVarint());
  reader.readFields(() =>
    reader.readMessage((field) => {
      if (field === 2) stack.range = reader.readString();
      if (field === 3) reader.readMessage(readGlyphField);
    }),
  );
  return stack;
}

describe('GET /map/style.json', () => {
  it.each(['light', 'dark'])('is a valid style with theme=%s', async (theme) => {
    expect(validateStyleMin(await getStyle(theme))).toEqual([]);
  });

  it.each([
    ['light', '#A5D0E6'],
    ['dark', '#235C87'],
  ])('with theme=%s draws water in %s', async (theme, expected) => {
    const water = (await getStyle(theme)).layers.find((layer) => layer.id === 'water');

    expect(water.paint['fill-color']).toBe(expected);
  });

  it("describes the archive under the server's own URL", async () => {
    expect((await getStyle()).sources.basemap).toMatchObject({
      tiles: [`${PUBLIC_BASE_URL}/map/tiles/{z}/{x}/{y}`],
      maxzoom: 2,
      attribution: 'Test data',
    });
  });

  it('has the same tile and glyph URLs in every theme and language', async () => {
    const { sources, glyphs } = await getStyle('light', 'pl');

    expect(await getStyle('dark', 'en')).toMatchObject({ sources, glyphs });
  });

  it('needs no sprite and shows no points of interest', async () => {
    expect(JSON.stringify(await getStyle())).not.toMatch(/sprite|icon-image|"pois"/);
  });

  it("names exactly the two font stacks that the app's own labels need offline", async () => {
    const fontStacks = new Set(JSON.stringify(await getStyle()).match(/Noto[\w ]+/g));

    expect(fontStacks).toEqual(new Set(['Noto Sans Regular', 'Noto Sans Medium']));
  });

  it('labels streets in the language, or else by their local name', async () => {
    const { layers } = await getStyle('light', 'en');

    expect(layers.find((layer) => layer.id === 'roads_labels_minor').layout['text-field']).toEqual([
      'coalesce',
      ['get', 'name:en'],
      ['get', 'name'],
    ]);
  });
});

describe('GET /map/tiles/:z/:x/:y', () => {
  it('sends the tile compressed', async () => {
    const response = await server.guest
      .get('/map/tiles/2/2/1')
      .responseType('blob')
      .expect('Content-Encoding', 'gzip');

    expect(response.body.toString()).toBe('tile content');
  });

  it.each(['2/0/0', '20/0/0'])('answers the absent tile %s with 204', async (tile) => {
    await server.guest.get(`/map/tiles/${tile}`).expect(204);
  });

  it.each(['2/4/0', '2/0/-1', '40/0/0', 'a/0/0'])('refuses %s', async (tile) => {
    await expectRefusal(server.guest.get(`/map/tiles/${tile}`), 400, 'invalid_request');
  });
});

describe('GET /map/glyphs/:fontstack/:range', () => {
  it.each(['Noto Sans Regular', 'Noto Sans Medium'])(
    'has Polish letters in %s',
    async (fontStack) => {
      expect((await getGlyphStack(fontStack, '256-511')).codePoints).toContain('ł'.codePointAt(0));
    },
  );

  it('answers a range without glyphs with an empty set', async () => {
    expect(await getGlyphStack('Noto Sans Regular', '19968-20223.pbf')).toEqual({
      range: '19968-20223',
      codePoints: [],
    });
  });
});

describe('openPmtilesTileSource', () => {
  it('names a file that is no archive', async () => {
    await expect(openPmtilesTileSource(directory.writeFile('map.txt', 'text'))).rejects.toThrow(
      'map.txt is not a PMTiles archive',
    );
  });
});
