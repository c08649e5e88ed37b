import { createPlaceAt, listOutcomes, MINUTE_MS, startTour } from '@test/tour/tourDriver';

const places = [createPlaceAt('Gate', 10), createPlaceAt('Tower', 20)];

async function startFirstClip() {
  const app = await startTour({ places });
  await app.standStill(10_000);
  return app;
}

test('Skip counts the clip as played and starts the next one', async () => {
  const app = await startFirstClip();
  app.tourController.skipAudio();
  await app.standStill(2 * MINUTE_MS);
  const trip = await app.endTour();
  expect(listOutcomes(trip)).toEqual(['Gate skipped', 'Tower completed']);
  expect(trip.playedPlaceIds).toEqual(['Gate', 'Tower']);
});

test.each(['pauseTour', 'endTour', 'discardTour'])(
  '%s releases audio focus for good',
  async (command) => {
    const app = await startFirstClip();
    await app.tourController[command]();
    await app.standStill(5000);
    expect(app.audioPlayer.isAudioFocusHeld()).toBe(false);
  },
);

test('Resume finishes the paused clip and drops the places that are now out of range', async () => {
  const app = await startFirstClip();
  app.tourController.pauseTour();
  await app.travelTo(500);
  app.tourController.resumeTour();
  await app.standStill(MINUTE_MS);
  expect(listOutcomes(await app.endTour())).toEqual(['Gate completed', 'Tower dropped']);
});

test('nothing triggers during a pause', async () => {
  const app = await startTour({ places });
  app.tourController.pauseTour();
  await app.standStill(MINUTE_MS);
  expect((await app.endTour()).playbackLog).toEqual([]);
});

test.each([
  ['the current clip', 0, ['Gate', 'Gate', 'Tower']],
  ['the last clip', MINUTE_MS, ['Gate', 'Tower', 'Tower']],
])('Repeat plays %s again without changing the history', async (_, delayMs, expectedNames) => {
  const app = await startFirstClip();
  await app.standStill(delayMs);
  app.tourController.repeatLastClip();
  await app.standStill(2 * MINUTE_MS);
  expect(app.getPlayedNames()).toEqual(expectedNames);
  expect(listOutcomes(await app.endTour())).toEqual(['Gate completed', 'Tower completed']);
});

test('a clip waits for a preview to end', async () => {
  const app = await startTour({ places });
  const outcome = app.narrationPlayer.playPreview(createPlaceAt('Preview', 9000));
  await app.standStill(40_000);
  expect(await outcome).toBe('completed');
  expect(app.getPlayedNames()).toEqual(['Preview', 'Gate']);
});

test.each(['neverStarts', 'stalls', 'missingFinish'])(
  'with frozen timers, fault=%s does not stall the queue',
  async (fault) => {
    const app = await startTour({ places });
    app.clock.setTimersFrozen(true);
    app.audioPlayer.setFault(fault, ({ uri }) => uri?.includes('Gate'));
    await app.standStill(2 * MINUTE_MS);
    expect(listOutcomes(await app.endTour())).toContain('Tower completed');
  },
);

test('a clip that never advanced leaves its place unplayed', async () => {
  const app = await startTour({ places });
  app.audioPlayer.setFault('neverStarts');
  await app.standStill(MINUTE_MS);
  const trip = await app.endTour();
  expect(listOutcomes(trip)).toEqual(['Gate failed', 'Tower failed']);
  expect(trip.playedPlaceIds).toEqual([]);
});

test('after a call, only the places still within twice the radius play', async () => {
  const app = await startTour({ places: [createPlaceAt('Gate', 0), createPlaceAt('Tower', 200)] });
  app.audioPlayer.setFault('neverStarts', () => true);
  await app.travelTo(320);
  app.audioPlayer.setFault(null);
  await app.standStill(MINUTE_MS);
  expect(app.getPlayedNames()).toEqual(['Tower']);
});

test('a clip plays after 30 minutes of silence on a locked phone', async () => {
  const app = await startTour({ places: [createPlaceAt('Gate', 10_000)] });
  app.appStateMonitor.setForeground(false);
  app.clock.setTimersFrozen(true);
  await app.travelTo(10_000);
  expect(app.getPlayedNames()).toEqual(['Gate']);
});

test('dead speech gives a warning, and recorded clips still play', async () => {
  const app = await startTour({
    places: [createPlaceAt('Mill', 0, 0, { audioPath: null }), places[0]],
  });
  app.speechSynthesizer.setFault('dead');
  await app.standStill(MINUTE_MS);
  expect(app.getTour().warnings).toEqual(['speechUnresponsive']);
  expect(app.getPlayedNames()).toEqual(['Gate']);
});
