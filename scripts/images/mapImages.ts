import { mdiCastle, mdiCheckBold, mdiCityVariant, mdiPineTree, mdiSignDirection } from '@mdi/js';
import { themeColors, type ThemeColors } from '@/shared/design/tokens';
import { STOP_APPEARANCES, type StopMarkerStatus } from '@/shared/map/stopAppearances';

const CATEGORY_ICON_PATHS = [
  ['monument', mdiCastle],
  ['nature', mdiPineTree],
  ['city', mdiCityVariant],
  ['other', mdiSignDirection],
] as const;

// The tip is at the bottom centre of the 40 by 44 image.
const PIN_OUTLINE = 'M20 42 13.6 33.66A16 16 0 1 1 26.4 33.66Z';

function createPinSvg(
  iconPath: string,
  color: string,
  colors: ThemeColors,
  isPending: boolean,
): string {
  const outline = isPending
    ? `fill="${colors.surface}" stroke="${color}" stroke-dasharray="4 3"`
    : `fill="${color}" stroke="${colors.surface}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="40" height="44">
    <filter id="blur"><feGaussianBlur stdDeviation="1.2"/></filter>
    <circle cx="20" cy="20.5" r="16.5" opacity="0.25" filter="url(#blur)"/>
    <path d="${PIN_OUTLINE}" ${outline} stroke-width="2" stroke-linejoin="round"/>
    <path d="${iconPath}" fill="${isPending ? color : colors.surface}" transform="translate(11 9.5) scale(0.75)"/>
  </svg>`;
}

function createStopSvg(status: StopMarkerStatus, colors: ThemeColors): string {
  const { diameter, fill, outline } = STOP_APPEARANCES[status];
  const checkMark = `<path d="${mdiCheckBold}" fill="${colors[outline]}" transform="translate(6 5.5) scale(0.67)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${diameter}" height="${diameter}">
    <circle cx="50%" cy="50%" r="${diameter / 2 - 1}" fill="${colors[fill]}" stroke="${colors[outline]}" stroke-width="2"/>
    ${status === 'played' ? checkMark : ''}
  </svg>`;
}

export function createMapImageSvgs(): Map<string, string> {
  const svgs = new Map<string, string>();
  for (const [themeName, colors] of Object.entries(themeColors)) {
    for (const [category, iconPath] of CATEGORY_ICON_PATHS) {
      svgs.set(
        `${themeName}/pin-${category}`,
        createPinSvg(iconPath, colors[category], colors, false),
      );
      svgs.set(
        `${themeName}/pending-${category}`,
        createPinSvg(iconPath, colors[category], colors, true),
      );
    }
    for (const status of Object.keys(STOP_APPEARANCES) as StopMarkerStatus[]) {
      svgs.set(`${themeName}/stop-${status}`, createStopSvg(status, colors));
    }
  }
  return svgs;
}
