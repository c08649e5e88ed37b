import { getLongitudeScale, type Coordinates } from '../../geo/coordinates.ts';
import { decodePolyline } from '../../geo/polyline.ts';
import type { Language } from '../../http/common.schema.ts';
import type { Route } from '../routes/routes.schema.ts';
import { html, type Html } from './html.ts';
import { PAGE_TEXTS } from './pageTexts.ts';

// The sheet covers the lowest 24 units of the view box, and the map credit sits above those.
const VIEW_BOX = { width: 390, height: 280 };
const LINE_AREA = { centerX: 195, centerY: 124, width: 310, height: 184 };
const MARKER_RADIUS = 14;

type Point = [x: number, y: number];
type Projection = (position: Coordinates) => Point;

function measureRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  // Stops at one position have no extent to divide by.
  return { center: (min + max) / 2, span: Math.max(max - min, Number.EPSILON) };
}

function fitProjection(positions: Coordinates[]): Projection {
  const latRange = measureRange(positions.map(({ lat }) => lat));
  const lonRange = measureRange(positions.map(({ lon }) => lon));
  const lonScale = getLongitudeScale(latRange.center);
  const scale = Math.min(
    LINE_AREA.width / (lonRange.span * lonScale),
    LINE_AREA.height / latRange.span,
  );
  return ({ lat, lon }) => [
    Math.round(LINE_AREA.centerX + (lon - lonRange.center) * lonScale * scale),
    Math.round(LINE_AREA.centerY - (lat - latRange.center) * scale),
  ];
}

/** A stop whose number would overlap an earlier one is drawn as a dot beneath it. */
function renderMarkers(stopPoints: Point[]): Html[] {
  const numberedPoints: Point[] = [];
  const markers: Html[] = [];
  for (const [index, [x, y]] of stopPoints.entries()) {
    if (
      numberedPoints.some((point) => Math.hypot(point[0] - x, point[1] - y) < 2 * MARKER_RADIUS)
    ) {
      markers.unshift(html`<circle cx="${x}" cy="${y}" r="5" />`);
      continue;
    }
    numberedPoints.push([x, y]);
    markers.push(html`
      <circle cx="${x}" cy="${y}" r="${MARKER_RADIUS}" />
      <text class="number" x="${x}" y="${y}">${index + 1}</text>
    `);
  }
  return markers;
}

/** Draws the route's line and numbered stops as SVG. */
export function renderRouteOutline(language: Language, route: Route): Html {
  const texts = PAGE_TEXTS[language];
  const legs = [route.startLeg, ...route.legs, route.endLeg].filter((leg) => leg !== null);
  const line = legs.flatMap((leg) => decodePolyline(leg.polyline));
  const projectPosition = fitProjection([...line, ...route.stops]);

  const points = line
    .map((position) => projectPosition(position).join())
    .filter((point, index, allPoints) => point !== allPoints[index - 1])
    .join(' ');
  const credit = legs.some((leg) => leg.source === 'routed') ? texts.mapCredit : '';

  return html`
    <svg
      class="outline"
      viewBox="0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}"
      role="img"
      aria-label="${texts.routeOutline}"
    >
      <polyline class="casing" points="${points}" />
      <polyline points="${points}" />
      ${renderMarkers(route.stops.map(projectPosition))}
      <text class="credit" x="24" y="${VIEW_BOX.height - 32}">${credit}</text>
    </svg>
  `;
}
