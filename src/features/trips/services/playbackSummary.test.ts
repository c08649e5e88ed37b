import { listPlaceResults } from './playbackSummary';

function listOutcomes(loggedOutcomes, unplayedPlaces = []) {
  const playbackLog = loggedOutcomes.map(([placeId, outcome]) => ({ placeId, outcome }));
  return listPlaceResults({ playbackLog, unplayedPlaces }).map(({ placeId, outcome }) => [
    placeId,
    outcome,
  ]);
}

test('lists unplayed places first, then played ones from the most recent', () => {
  const outcomes = listOutcomes(
    [
      ['a', 'completed'],
      ['b', 'dropped'],
      ['c', 'skipped'],
    ],
    [{ placeId: 'd', reason: 'not_reached' }],
  );

  expect(outcomes.map(([placeId]) => placeId)).toEqual(['b', 'd', 'c', 'a']);
});

test('lists a place that was dropped and later played as played', () => {
  expect(
    listOutcomes([
      ['a', 'dropped'],
      ['a', 'completed'],
    ]),
  ).toEqual([['a', 'completed']]);
});

test('prefers a playback outcome to an announcement of the same place', () => {
  expect(listOutcomes([['a', 'failed']], [{ placeId: 'a', reason: 'announced' }])).toEqual([
    ['a', 'failed'],
  ]);
});
