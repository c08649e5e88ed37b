import type { LatLon, PickedFile } from '@/platform';
import type { Route } from '@/shared/api';
import { measureLineLengthM } from '@/shared/geo';
import { GpxError } from './gpx/GpxError';
import { assertGpxSize, parseGpx } from './gpx/parseGpx';
import { splitLineAtStops } from './lineSplitting';
import type { PlaceAlongLine } from './placesAlongLine';
import { toRouteStop } from './routeConstructors';
import { applyDraft, createEmptyRoute } from './routeDraft';
import { MAX_STOP_COUNT, truncateName } from './routeRules';
import { simplifyTrack } from './trackSimplification';

export interface ImportedLine {
  name: string;
  points: LatLon[];
  lengthM: number;
}

/** Returns the file's tracks as simplified lines, at least one. Rejects with `GpxError`. */
export async function readGpxLines(
  file: Pick<PickedFile, 'name' | 'sizeBytes' | 'readBytes'>,
): Promise<ImportedLine[]> {
  assertGpxSize(file.sizeBytes);
  const { tracks } = parseGpx(await file.readBytes(), { isGeometryOnly: true });
  const lines = tracks
    .map(({ name, segments }) =>
      createImportedLine(name ?? file.name.replace(/\.gpx$/i, ''), segments.flat()),
    )
    .filter(({ lengthM }) => lengthM > 0);
  if (lines.length === 0) {
    throw new GpxError('noLine', 'No line in the file: no track has two distinct points');
  }
  return lines;
}

export function createImportedLine(name: string, originalPoints: LatLon[]): ImportedLine {
  const points = simplifyTrack(originalPoints);
  return { name: truncateName(name), points, lengthM: measureLineLengthM(points) };
}

/** The user's `choices`, keyed by place id, override the default: the places that would play. */
export function selectStops(
  places: PlaceAlongLine[],
  choices: Record<string, boolean> = {},
): PlaceAlongLine[] {
  return places
    .filter(({ place, isWithinTriggerRadius }) => choices[place.id] ?? isWithinTriggerRadius)
    .slice(0, MAX_STOP_COUNT);
}

/** `selectedPlaces` must be in riding order. */
export function createImportedRoute(
  { name, ...fields }: Pick<Route, 'id' | 'name' | 'mode' | 'language'>,
  line: ImportedLine,
  selectedPlaces: PlaceAlongLine[],
): Route {
  const locatedStops = selectedPlaces.map(({ place, pass }) => ({
    stop: toRouteStop(place),
    position: pass,
  }));
  return applyDraft(createEmptyRoute(fields), {
    ...fields,
    name,
    stops: locatedStops.map(({ stop }) => stop),
    geometry: splitLineAtStops(line.points, locatedStops),
  });
}
