import type { LocationObject } from 'expo-location';
import type { Position } from 'expo-location/next';
import type { LocationFix } from './LocationProvider';

/** Sea level lies roughly this far above the WGS 84 ellipsoid in Poland, within about 10 m. */
export const GEOID_HEIGHT_M = 35;

/** Returns no fix for an unknown accuracy, which arrives as null, zero or a negative number. */
export function convertPosition(
  position: Pick<
    Position,
    'coordinates' | 'timestamp' | 'horizontalAccuracy' | 'altitude' | 'verticalAccuracy'
  >,
  altitudeOffsetM: number,
): LocationFix[] {
  const { coordinates, timestamp, horizontalAccuracy, altitude, verticalAccuracy } = position;
  if (!horizontalAccuracy || horizontalAccuracy < 0) return [];
  // An unknown altitude is zero on Android and has a negative accuracy on iOS.
  const isAltitudeKnown = altitude && (verticalAccuracy ?? 0) >= 0;
  return [
    {
      lat: coordinates.latitude,
      lon: coordinates.longitude,
      timeMs: Math.round(timestamp),
      accuracyM: horizontalAccuracy,
      elevationM: isAltitudeKnown ? altitude - altitudeOffsetM : null,
    },
  ];
}

export function convertLocation(
  { coords, timestamp }: LocationObject,
  altitudeOffsetM: number,
): LocationFix[] {
  const { accuracy: horizontalAccuracy, altitude, altitudeAccuracy: verticalAccuracy } = coords;
  return convertPosition(
    { coordinates: coords, timestamp, horizontalAccuracy, altitude, verticalAccuracy },
    altitudeOffsetM,
  );
}
