import { measureLineLengthM, movePoint } from '@/shared/geo';
import { createSeededRandom } from '../../dev/replay/seededRandom';
import { createLineCursor } from '../../dev/preview/simulator/lineCursor';

const START_TIME_MS = Date.UTC(2026, 6, 4, 5);
const MEAN_STOP_SPACING_M = 3000;
const LONG_BREAK_SPACING_M = 30_000;
/** Adds about 600 m to the raw sum for each hour at rest, as a Garmin eTrex does. */
const STANDING_DRIFT_M = 6;

/** A handheld recorder's log of a ride along `line`: a point every 3 to 30 s, stops and breaks. */
export function createTouringDay(line, seed) {
  const getRandom = createSeededRandom(seed);
  const getRandomBetween = (min, max) => min + (max - min) * getRandom();
  const cursor = createLineCursor(line);
  const lengthM = measureLineLengthM(line);
  const fixes = [];
  let timeMs = START_TIME_MS;
  let breakCount = 0;

  function addFix({ lat, lon }, delayS) {
    timeMs += delayS * 1000;
    fixes.push({ lat, lon, timeMs, accuracyM: 10, elevationM: null });
  }

  function addStop(position, durationS, intervalS = 25) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += intervalS) {
      const driftM = getRandomBetween(0, STANDING_DRIFT_M);
      addFix(movePoint(position, driftM, getRandomBetween(0, 360)), intervalS);
    }
  }

  for (let travelledM = 0; travelledM < lengthM;) {
    const intervalS = Math.round(getRandomBetween(3, 30));
    const stepM = (intervalS * getRandomBetween(10, 30)) / 3.6;
    const position = cursor.advanceBy(stepM);
    travelledM += stepM;
    addFix(position, intervalS);
    if (travelledM > (breakCount + 1) * LONG_BREAK_SPACING_M) {
      breakCount += 1;
      const durationS = Math.round(getRandomBetween(1900, 4000));
      const isRecorderOff = breakCount % 2 === 0;
      addStop(position, durationS, isRecorderOff ? durationS : undefined);
    } else if (getRandom() < stepM / MEAN_STOP_SPACING_M) {
      addStop(position, getRandomBetween(30, 240));
    }
  }
  return fixes;
}
