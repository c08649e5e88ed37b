import { createRoute } from '@test/records';
import { createPlaceAt, getPoint, MINUTE_MS, startTour } from '@test/tour/tourDriver';

const abbey = createPlaceAt('Abbey', 1000, 300);

test.each([
  [300, 'On your left'],
  [-150, 'On your right'],
  [20, 'Ahead'],
])('a place %d m north of an eastbound road is announced as "%s"', async (northM, expectedSide) => {
  const app = await startTour({ places: [createPlaceAt('Abbey', 1000, northM)] });
  await app.travelTo(800);
  expect(app.getSpokenTexts()).toEqual([
    expect.stringMatching(`^${expectedSide}, (450|500) metres:$`),
    'Abbey',
  ]);
});

test('a place is announced once, and still plays on arrival', async () => {
  const app = await startTour({ places: [abbey] });
  await app.travelAlong([getPoint(2000), abbey]);
  expect(app.getSpokenTexts().filter((text) => text === 'Abbey')).toHaveLength(1);
  expect(app.getPlayedNames()).toEqual(['Abbey']);
});

test.each([
  ['on foot', { mode: 'walk' }],
  ['with the setting off', { settings: { shouldAnnounceApproach: false } }],
  [
    'outside the scope of a stops-only route',
    {
      isStopsOnly: true,
      route: createRoute({ places: [createPlaceAt('A', -900), createPlaceAt('B', 5000)] }),
    },
  ],
])('nothing is announced %s', async (_, options) => {
  const app = await startTour({ places: [abbey], ...options });
  await app.travelTo(1000, 0, { speedKmh: 12 });
  expect(app.getSpokenTexts()).toEqual([]);
});

test('a place behind the rider is not announced', async () => {
  const app = await startTour({ places: [createPlaceAt('Abbey', 0, 150)] });
  await app.travelTo(600);
  expect(app.getSpokenTexts()).toEqual([]);
});

test('nothing is announced to a rider who stands in GPS noise', async () => {
  const app = await startTour({ places: [createPlaceAt('Abbey', 300)] });
  for (let index = 0; index < 60; index += 1)
    await app.emitFix(getPoint(12 * Math.sin(index)), 5000);
  expect(app.getSpokenTexts()).toEqual([]);
});

test('an announcement waits for 60 s of silence', async () => {
  const app = await startTour({
    places: [createPlaceAt('Gate', 0), createPlaceAt('Abbey', 700, 200)],
  });
  await app.travelTo(700);
  const clip = app.audioPlayer.playbacks.find(({ source }) => source.kind === 'uri');
  expect(app.getTour().lastAnnouncement.startedAtMs - clip.releasedAtMs).toBeGreaterThanOrEqual(
    MINUTE_MS,
  );
});

test('an announcement yields to a clip at once', async () => {
  const app = await startTour({ places: [abbey] });
  for (let eastM = 0; !app.speechSynthesizer.isSpeaking() && eastM < 1000; eastM += 5)
    await app.emitFix(getPoint(eastM));
  expect(app.speechSynthesizer.isSpeaking()).toBe(true);
  await app.emitFix(abbey, 200);
  expect(app.speechSynthesizer.isSpeaking()).toBe(false);
  expect(app.narrationPlayer.store.getState().current).toMatchObject({
    purpose: 'clip',
    placeId: 'Abbey',
  });
});

test('a place with a description is preferred to a nearer one without', async () => {
  const places = [
    createPlaceAt('Shed', 450, 100, { description: '' }),
    createPlaceAt('Abbey', 650, 200),
  ];
  const app = await startTour({ places });
  await app.travelTo(400);
  expect(app.getTour().lastAnnouncement.placeId).toBe('Abbey');
});

test('among many places, announcements are at least 3 minutes apart', async () => {
  const places = Array.from({ length: 300 }, (_, index) =>
    createPlaceAt(`P${index}`, index * 20, 200),
  );
  const app = await startTour({ places });
  await app.travelTo(4500);
  const [first, second] = app.speechSynthesizer.utterances.filter(({ text }) =>
    text.startsWith('On your'),
  );
  expect(second.startedAtMs - first.startedAtMs).toBeGreaterThanOrEqual(3 * MINUTE_MS);
});
