import { themeColors } from '@/shared/design/tokens';

const { brand, accent, white } = themeColors.light;

// The shapes of logo-mark.svg, extended past its edges because each platform applies its own mask.
const BACKGROUND = `<rect x="-48" y="-48" width="192" height="192" fill="${brand}"/>`;
const HILL = '<path d="M-30 88 0 64c16-11 32-15 48-15s32 4 48 15l30 24v44H-30Z" fill="#43A047"/>';
const ROAD = `<path d="M46 49h5c-7 5 1 7 9 11 14 8 10 22-2 36H25c14-9 30-19 25-27-3-5-21-10-4-20Z" fill="${white}"/>`;
const ROAD_EXTENSION = `<path d="M25.3 95.8h32.9L30 128h-55Z" fill="${white}"/>`;

function createSignalShape(centerColor: string): string {
  return `<circle cx="48" cy="31" r="8.5" fill="${centerColor}"/>
    <path d="M62 22a17 17 0 0 1 0 18M34 22a17 17 0 0 0 0 18M71 16a28 28 0 0 1 0 30M25 16a28 28 0 0 0 0 30"
      fill="none" stroke="${white}" stroke-width="4.5" stroke-linecap="round"/>`;
}

function createIconSvg(content: string, sizePx: number, margin: number): string {
  const viewBox = `${-margin} ${-margin} ${96 + 2 * margin} ${96 + 2 * margin}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">${content}</svg>`;
}

export function createAppIconSvgs(): Map<string, string> {
  const colorMark = HILL + ROAD + ROAD_EXTENSION + createSignalShape(accent);
  const monochromeMark = ROAD + createSignalShape(white);
  return new Map([
    ['icon', createIconSvg(BACKGROUND + colorMark, 1024, 0)],
    ['adaptive-icon', createIconSvg(colorMark, 1024, 28)],
    ['monochrome-icon', createIconSvg(monochromeMark, 1024, 46)],
    ['splash-icon', createIconSvg(ROAD + createSignalShape(accent), 1024, 12)],
    ['notification-icon', createIconSvg(monochromeMark, 96, 4)],
  ]);
}
