import { createPlaceAt, getPoint, HOUR_MS, MINUTE_MS, startTour } from '@test/tour/tourDriver';

async function startAutoPause(options) {
  const app = await startTour(options);
  await app.travelTo(1000);
  await app.standStill(31 * MINUTE_MS);
  return app;
}

describe('a manual pause', () => {
  async function rideWithPause() {
    const app = await startTour();
    await app.travelTo(1000);
    app.tourController.pauseTour();
    await app.travelTo(6000, 0, { speedKmh: 50 });
    app.tourController.resumeTour();
    await app.travelTo(7000);
    return { app, trip: await app.endTour() };
  }

  test('adds neither distance nor duration', async () => {
    const { trip } = await rideWithPause();
    expect(trip.distanceM).toBeCloseTo(2000, -2);
    expect(trip.durationS).toBeCloseTo(406, -1);
  });

  test('leaves one gap in the track', async () => {
    const { app, trip } = await rideWithPause();
    const points = await app.tripService.loadTrack(trip.id);
    expect(points.filter(({ isAfterGap }) => isAfterGap)).toHaveLength(1);
  });

  test('does not end on movement, even when it follows an auto-pause', async () => {
    const app = await startAutoPause();
    app.tourController.pauseTour();
    await app.travelTo(2000);
    expect(app.getTour().session).toMatchObject({ status: 'paused', pauseReason: 'manual' });
  });

  test('keeps the earlier fixes of a batch that arrives during it', async () => {
    const app = await startTour();
    app.locationProvider.setDeliveryFaults({ batchSize: 60 });
    await app.travelTo(200);
    app.tourController.pauseTour();
    await app.travelTo(400);
    expect((await app.endTour()).distanceM).toBeCloseTo(200, -2);
  });
});

describe('an auto-pause', () => {
  test('begins after 30 minutes without movement', async () => {
    const app = await startTour();
    await app.standStill(29 * MINUTE_MS);
    expect(app.getTour().session.status).toBe('running');
    await app.standStill(2 * MINUTE_MS);
    expect(app.getTour().session.pauseReason).toBe('auto');
  });

  test('begins despite GPS drift, which adds no distance', async () => {
    const app = await startTour();
    for (let index = 0; index < 31 * 12; index += 1) {
      await app.emitFix(getPoint(12 * Math.sin(index), 12 * Math.cos(index / 7)), 5000);
    }
    expect(app.getTour()).toMatchObject({ distanceM: 0, session: { pauseReason: 'auto' } });
  });

  test('does not begin while fixes too inaccurate to record show movement', async () => {
    const app = await startTour();
    await app.travelTo(10_000, 0, { accuracyM: 70 });
    expect(app.getSpokenTexts()).toEqual([]);
  });

  test('ends after 75 m of movement', async () => {
    const app = await startAutoPause();
    await app.travelTo(1060);
    expect(app.getTour().session.status).toBe('paused');
    await app.travelTo(1095);
    expect(app.getTour().session.status).toBe('running');
  });

  test('loses none of the distance of the departure', async () => {
    const app = await startAutoPause();
    await app.travelTo(2000);
    expect((await app.endTour()).distanceM).toBeCloseTo(2000, -2);
  });

  test('is excluded from the duration', async () => {
    const app = await startAutoPause();
    await app.standStill(2 * HOUR_MS);
    await app.travelTo(2000);
    expect((await app.endTour()).durationS).toBeCloseTo(200 + 1800 + 200, -2);
  });

  test('and its end are each spoken once', async () => {
    const app = await startAutoPause();
    await app.travelTo(2000);
    expect(app.getSpokenTexts()).toEqual([
      'The tour is paused. It will continue when you move on.',
      'The tour continues.',
    ]);
  });

  test('does not silence the places after it', async () => {
    const app = await startAutoPause({ places: [createPlaceAt('Gate', 1150)] });
    await app.travelTo(1200);
    expect(app.getPlayedNames()).toEqual(['Gate']);
  });
});

test('after 6 h paused, the tour ends and its trip is saved', async () => {
  const app = await startAutoPause();
  await app.standStill(6 * HOUR_MS);
  expect(app.tourController.store.getState()).toEqual({
    tour: null,
    savedTripId: app.listTrips()[0].id,
  });
  expect(app.locationProvider.getTrackingOptions()).toBeNull();
});

test('with frozen timers, a fix on the next day ends the tour instead of resuming it', async () => {
  const app = await startTour();
  app.clock.setTimersFrozen(true);
  await app.travelTo(1000);
  await app.emitFix(getPoint(3000), 12 * HOUR_MS);
  expect(app.listTrips()).toMatchObject([{ distanceM: expect.closeTo(1000, -2) }]);
});
