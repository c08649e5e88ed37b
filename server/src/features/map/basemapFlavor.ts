import { namedFlavor, type Flavor } from '@protomaps/basemaps';
import { MEDIUM_FONT_STACK, REGULAR_FONT_STACK } from './glyphs.ts';

export type MapTheme = 'light' | 'dark';

type ThemedColor = Record<MapTheme, string>;

const EARTH: ThemedColor = { light: '#F4F1EA', dark: '#323D41' };
const VEGETATION: ThemedColor = { light: '#C5E0B6', dark: '#335A45' };
const FIELD: ThemedColor = { light: '#E6ECDA', dark: '#324642' };
const BUILT_UP_AREA: ThemedColor = { light: '#F8F5EE', dark: '#374347' };

/** Colours by flavor key. Where several patterns match a key, the last one applies. */
const COLOR_RULES: [keyPattern: RegExp, color: ThemedColor][] = [
  [/^water$/, { light: '#A5D0E6', dark: '#235C87' }],
  [/^(park_|wood_|scrub_|zoo)/, VEGETATION],
  [/^(pedestrian|school|hospital|industrial|military|aerodrome|glacier)$/, BUILT_UP_AREA],
  [/^(sand|beach)$/, { light: '#F0E6C8', dark: '#4A4E45' }],
  [/^buildings$/, { light: '#D9CEBC', dark: '#4B585E' }],
  [/^railway$/, { light: '#B5B2AB', dark: '#6B777B' }],
  [/^boundaries$/, { light: '#8F897E', dark: '#93A0A4' }],
  [/other$|minor|link$|^pier$|^runway$/, { light: '#FFFFFF', dark: '#66757B' }],
  [/major$|highway$/, { light: '#FFF4D6', dark: '#858D84' }],
  [/casing/, { light: '#DAD3C5', dark: '#2C3639' }],
  [/_label/, { light: '#625B52', dark: '#D5DDDA' }],
  [/^background$|^earth$|_halo$/, EARTH],
  [/^ocean_label$/, { light: '#1D4F73', dark: '#C4E2F7' }],
];

/** Returns the Protomaps flavor in the app's colours and fonts, without points of interest. */
export function createBasemapFlavor(theme: MapTheme): Flavor {
  const baseFlavor = namedFlavor(theme);
  const colors: Record<string, string> = {};
  for (const key of Object.keys(baseFlavor)) {
    const [, color] = COLOR_RULES.findLast(([keyPattern]) => keyPattern.test(key)) ?? [];
    if (color) colors[key] = color[theme];
  }
  return {
    ...baseFlavor,
    ...colors,
    regular: REGULAR_FONT_STACK,
    italic: REGULAR_FONT_STACK,
    bold: MEDIUM_FONT_STACK,
    pois: undefined,
    landcover: {
      forest: VEGETATION[theme],
      scrub: FIELD[theme],
      grassland: FIELD[theme],
      farmland: FIELD[theme],
      barren: EARTH[theme],
      glacier: BUILT_UP_AREA[theme],
      urban_area: BUILT_UP_AREA[theme],
    },
  };
}
