import { getPoint } from '@test/tour/tourDriver';
import { createSeededRandom } from '../../../../../dev/replay/seededRandom';
import { sampleLine } from '../../../../../dev/replay/trackFixes';
import { createTrackRecorder } from './trackRecorder';

const NOISE_DEVIATION_M = 8;

function createFix(timeS, eastM, northM = 0, accuracyM = 10) {
  return { ...getPoint(eastM, northM), timeMs: timeS * 1000, accuracyM, elevationM: null };
}

function createFixes(durationS, getEastM) {
  return Array.from({ length: durationS + 1 }, (_, timeS) => createFix(timeS, getEastM(timeS)));
}

function recordFixes(fixes, mode = 'bike') {
  const points = [];
  const recorder = createTrackRecorder({
    mode,
    storedPoints: [],
    storePoint: (point) => points.push(point),
  });
  fixes.forEach(recorder.recordFix);
  return { recorder, points, distanceM: recorder.getFinalDistanceM() };
}

/** A first-order Gauss-Markov process with one sample a second. */
function createNoise(getRandom, correlationTimeS) {
  const getGaussian = () =>
    Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
  const retention = Math.exp(-1 / correlationTimeS);
  let errorM = NOISE_DEVIATION_M * getGaussian();
  return () => {
    errorM = retention * errorM + NOISE_DEVIATION_M * Math.sqrt(1 - retention ** 2) * getGaussian();
    return errorM;
  };
}

test.each([
  ['every 5 s at 1 m/s', 1, [0, 5, 10]],
  ['every 10 m at 4 m/s', 4, [0, 3, 6, 9]],
])('logs a point %s', (_, speedMps, expectedTimesS) => {
  const { points } = recordFixes(createFixes(10, (timeS) => speedMps * timeS));
  expect(points.map(({ timeMs }) => timeMs / 1000)).toEqual(expectedTimesS);
});

test('discards a fix whose accuracy is worse than 50 m', () => {
  const { points } = recordFixes([createFix(0, 0, 0, 50), createFix(10, 50, 0, 51)]);
  expect(points.map(({ accuracyM }) => accuracyM)).toEqual([50]);
});

test.each([
  ['bike', 59, 2],
  ['bike', 61, 1],
  ['walk', 14, 2],
  ['walk', 16, 1],
])('in mode=%s a step at %d km/h leaves %d points', (mode, speedKmh, expectedCount) => {
  const { points } = recordFixes([createFix(0, 0), createFix(36, speedKmh * 10)], mode);
  expect(points).toHaveLength(expectedCount);
});

test('a single outlier adds neither distance nor a gap', () => {
  const { points, distanceM } = recordFixes(
    createFixes(50, (timeS) => (timeS === 25 ? 3000 : 12 * timeS)),
  );
  expect(distanceM).toBeCloseTo(600, 0);
  expect(points.some(({ isAfterGap }) => isAfterGap)).toBe(false);
});

test('re-anchors after three rejected fixes, so a bad first fix is a gap', () => {
  const { points, distanceM } = recordFixes(
    createFixes(104, (timeS) => (timeS === 0 ? -5000 : 6 * timeS)),
  );
  expect(points[1]).toMatchObject({ timeMs: 4000, isAfterGap: true });
  expect(distanceM).toBeCloseTo(600, 0);
});

test('a train ride adds no distance', () => {
  expect(recordFixes(createFixes(600, (timeS) => 30 * timeS)).distanceM).toBe(0);
});

test('a signal gap at riding speed counts as a straight segment', () => {
  const fixes = createFixes(600, (timeS) => 6 * timeS).toSpliced(100, 400);
  expect(recordFixes(fixes).distanceM).toBeCloseTo(3600, 0);
});

test('sparse fixes count segment by segment', () => {
  const fixes = [
    createFix(0, 0),
    createFix(90, 400),
    createFix(180, 400, 400),
    createFix(270, 0, 400),
  ];
  expect(recordFixes(fixes).distanceM).toBeCloseTo(1200, 0);
});

test.each([10, 30, 120])(
  '25 minutes at rest in 8 m noise, correlated over %d s, add under 30 m on average',
  (correlationTimeS) => {
    const distancesM = Array.from({ length: 15 }, (_, seed) => {
      const getRandom = createSeededRandom(seed);
      const getEastM = createNoise(getRandom, correlationTimeS);
      const getNorthM = createNoise(getRandom, correlationTimeS);
      const fixes = Array.from({ length: 1500 }, (_fix, timeS) =>
        createFix(timeS, getEastM(), getNorthM(), 12),
      );
      return recordFixes(fixes).distanceM;
    });
    const meanDistanceM =
      distancesM.reduce((sumM, distanceM) => sumM + distanceM) / distancesM.length;
    expect(meanDistanceM).toBeLessThan(30);
  },
);

test.each([
  ['along one street', [getPoint(0), getPoint(1000)]],
  ['around corners', [getPoint(0), getPoint(300), getPoint(300, 250), getPoint(750, 250)]],
])('a walk of 1 km at 2.5 km/h %s measures within 50 m', (_, line) => {
  const fixes = sampleLine(line, 2.5).map((point, timeS) => ({
    ...createFix(timeS, 0, 0, 12),
    ...point,
  }));
  expect(recordFixes(fixes, 'walk').distanceM).toBeCloseTo(1000, -2);
});

test('the stored points restore the same distance', () => {
  const { points, distanceM } = recordFixes(
    createFixes(900, (timeS) => 300 * Math.sin(timeS / 60)),
  );
  const recorder = createTrackRecorder({
    mode: 'bike',
    storedPoints: points,
    storePoint: jest.fn(),
  });
  expect(recorder.getFinalDistanceM()).toBe(distanceM);
});

test('the part of the live track that a fix redraws stays short and joins the rest', () => {
  const { recorder } = recordFixes(createFixes(3600, (timeS) => 6 * timeS));
  const { completedLines, recentPoints } = recorder.getLiveTrack();
  expect(recentPoints.length).toBeLessThanOrEqual(120);
  expect(recentPoints[0]).toEqual(completedLines.at(-1).at(-1));
});
