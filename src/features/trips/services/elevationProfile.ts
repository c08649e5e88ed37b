import { measureDistanceM } from '@/shared/geo';
import type { TrackPoint } from '../types';

/** GPS elevation is noisy, so the points of each stretch of this length are averaged. */
const SAMPLE_LENGTH_M = 50;
/** A smaller change of direction counts as noise, not as a climb or a descent. */
const MIN_CLIMB_M = 10;
/** Samples on each side in the median, which removes spikes up to this many samples wide. */
const MEDIAN_RADIUS = 5;
const MAX_CHART_POINT_COUNT = 200;

interface ElevationSample {
  distanceM: number;
  elevationM: number;
}

interface ElevationProfile {
  /** `distanceFraction` runs from 0 to 1. */
  chartPoints: { distanceFraction: number; elevationM: number }[];
  minElevationM: number;
  maxElevationM: number;
  ascentM: number;
  descentM: number;
}

function sampleElevations(points: readonly TrackPoint[]): ElevationSample[] {
  const sumByIndex = new Map<number, { elevationSumM: number; pointCount: number }>();
  let distanceM = 0;
  let previousPoint: TrackPoint | undefined;
  for (const point of points) {
    if (previousPoint && !point.isAfterGap) distanceM += measureDistanceM(previousPoint, point);
    previousPoint = point;
    if (point.ele === null) continue;
    const index = Math.round(distanceM / SAMPLE_LENGTH_M);
    const sum = sumByIndex.get(index) ?? { elevationSumM: 0, pointCount: 0 };
    sum.elevationSumM += point.ele;
    sum.pointCount += 1;
    sumByIndex.set(index, sum);
  }
  return [...sumByIndex].map(([index, { elevationSumM, pointCount }]) => ({
    distanceM: index * SAMPLE_LENGTH_M,
    elevationM: elevationSumM / pointCount,
  }));
}

function removeSpikes(samples: ElevationSample[]): ElevationSample[] {
  return samples.map((sample, index) => {
    // A symmetric window leaves a steady slope unchanged, also at the track's ends.
    const radius = Math.min(MEDIAN_RADIUS, index, samples.length - 1 - index);
    const elevationsM = samples
      .slice(index - radius, index + radius + 1)
      .map(({ elevationM }) => elevationM)
      .sort((first, second) => first - second);
    return { ...sample, elevationM: elevationsM[radius] ?? sample.elevationM };
  });
}

function sumAscentM(elevationsM: readonly number[]): number {
  let ascentM = 0;
  let isClimbing = false;
  // The highest elevation of the current climb, or the lowest one since the last climb.
  let extremeM = elevationsM[0] ?? 0;
  for (const elevationM of elevationsM) {
    const changeM = elevationM - extremeM;
    if (Math.abs(changeM) >= MIN_CLIMB_M) isClimbing = changeM > 0;
    if (isClimbing !== changeM > 0) continue;
    extremeM = elevationM;
    if (isClimbing) ascentM += changeM;
  }
  return ascentM;
}

function selectChartPoints(samples: ElevationSample[]): ElevationProfile['chartPoints'] {
  const startM = samples[0]?.distanceM ?? 0;
  const lengthM = (samples.at(-1)?.distanceM ?? 0) - startM;
  const stride = Math.ceil(samples.length / MAX_CHART_POINT_COUNT);
  return samples
    .filter((_, index) => index % stride === 0 || index === samples.length - 1)
    .map(({ distanceM, elevationM }) => ({
      distanceFraction: (distanceM - startM) / lengthM,
      elevationM,
    }));
}

/** Null when the track has too little elevation data to draw. */
export function createElevationProfile(points: readonly TrackPoint[]): ElevationProfile | null {
  const samples = removeSpikes(sampleElevations(points));
  if (samples.length < 2) return null;
  const elevationsM = samples.map(({ elevationM }) => elevationM);
  return {
    chartPoints: selectChartPoints(samples),
    minElevationM: elevationsM.reduce((minM, elevationM) => Math.min(minM, elevationM)),
    maxElevationM: elevationsM.reduce((maxM, elevationM) => Math.max(maxM, elevationM)),
    ascentM: sumAscentM(elevationsM),
    descentM: sumAscentM(elevationsM.map((elevationM) => -elevationM)),
  };
}
