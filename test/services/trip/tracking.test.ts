import { HOUR_MS, MINUTE_MS } from '@landau/domain';

import { createStartedTripFixture, createTripFixture, stopEngines, drainMicrotasks, TRIP_STAGES } from './trip-fixture';

afterEach(() => {
  stopEngines();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function recordFixes(fixture, fixFields) {
  await fixture.engine.recordFixes(fixFields.map(fixture.createFix));
  await fixture.engine.flushQueues();
  return fixture.server.points;
}

describe('sampling', () => {
  test.each([
    ['9 s later and 22 m away', { elapsedMs: 9000, lat: 51.5002 }, 1],
    ['10 s later at the same position', { elapsedMs: 10_000 }, 2],
    ['1 s later and 33 m away', { elapsedMs: 1000, lat: 51.5003 }, 2],
  ])('a second fix %s, %j, makes %i points', async (_name, fixFields, expectedCount) => {
    expect(await recordFixes(await createStartedTripFixture(), [{}, fixFields])).toHaveLength(expectedCount);
  });

  test.each([{ accuracyMeters: 100.1 }, { accuracyMeters: null }, { accuracyMeters: -1 }, { lat: NaN }])(
    'a fix with %p is discarded',
    async (fixFields) => {
      expect(await recordFixes(await createStartedTripFixture(), [fixFields])).toEqual([]);
    },
  );

  test('a fix from before the trip is not queued', async () => {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';

    await recordFixes(fixture, [{ deviceTimeMs: fixture.timeMs - 1 }]);

    expect(fixture.getState().unsentPointCount).toBe(0);
  });

  test('a negative speed is stored as null', async () => {
    expect(await recordFixes(await createStartedTripFixture(), [{ speedMps: -1 }])).toMatchObject([
      { speed_mps: null },
    ]);
  });

  test('the interval holds across a restart', async () => {
    const fixture = await createStartedTripFixture();
    await recordFixes(fixture, [{}]);
    fixture.restartProcess();

    expect(await recordFixes(fixture, [{ elapsedMs: 2000 }])).toHaveLength(1);
  });

  test('a headless launch corrects a fractional fix time by the stored clock offset', async () => {
    const fixture = await createStartedTripFixture({ clockErrorMs: 10 * MINUTE_MS });
    fixture.restartProcess();
    const serverTimeMs = fixture.timeMs;

    const points = await recordFixes(fixture, [{ deviceTimeMs: serverTimeMs + 10 * MINUTE_MS + 0.7 }]);

    expect(points).toMatchObject([{ recorded_at: serverTimeMs }]);
  });

  test('a fix with a future time holds back neither later fixes nor its batch', async () => {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';
    await recordFixes(fixture, [{ deviceTimeMs: fixture.timeMs + HOUR_MS }]);
    const fixTimes = await fixture.emitFixes(3);

    await fixture.reconnect();

    expect(fixture.getPointTimes()).toEqual(fixTimes);
    expect(fixture.getState().unsentPointCount).toBe(0);
  });
});

describe('location updates', () => {
  test('none run before the trip starts', async () => {
    expect((await createTripFixture()).location.getUpdateScope()).toBeNull();
  });

  test('without background permission they run in the foreground and record points', async () => {
    const fixture = await createStartedTripFixture({ permission: { background: 'blocked' } });

    await fixture.emitFixes(2);

    expect(fixture.location.getUpdateScope()).toBe('foreground');
    expect(fixture.server.points).toHaveLength(2);
  });

  test('they move to the background when that permission is granted', async () => {
    const fixture = await createStartedTripFixture({ permission: { background: 'requestable' } });

    await fixture.engine.requestPermission('background');

    expect(fixture.location.getUpdateScope()).toBe('background');
  });

  test('a failed start is reported, and repeated by refreshTracking', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const fixture = await createTripFixture();
    jest.spyOn(fixture.location, 'startBackgroundUpdates').mockRejectedValueOnce(new Error('App is in background'));
    await fixture.changeStages('first', ['en_route_pickup']);
    expect(fixture.getState().trackingStatus).toBe('failed');

    await fixture.engine.refreshTracking();

    expect(fixture.getState().trackingStatus).toBe('background');
  });

  test('they start when this phone takes over a running trip', async () => {
    const fixture = await createTripFixture();
    fixture.server.updateJourney('first', { status: 'on_board' });

    await fixture.deliverSnapshot();
    await fixture.engine.trackJourney('first');
    await drainMicrotasks();

    expect(fixture.location.getUpdateScope()).toBe('background');
  });

  test('they stop at an offline completion', async () => {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';

    await fixture.changeStages('first', TRIP_STAGES.slice(1));

    expect(fixture.location.getUpdateScope()).toBeNull();
  });

  test('with no listener they stop on ended_journey_ids, and a relaunch does not restart them', async () => {
    const fixture = await createStartedTripFixture();
    fixture.server.updateJourney('first', { status: 'cancelled' });
    fixture.restartProcess();

    await fixture.emitFixes(1);
    expect(fixture.location.getUpdateScope()).toBeNull();

    fixture.restartProcess();
    await fixture.engine.refreshTracking();
    expect(fixture.location.getUpdateScope()).toBeNull();
  });

  test.each([
    ['fix', (fixture) => fixture.emitFixes(1)],
    ['launch', (fixture) => fixture.engine.refreshTracking()],
  ])('when they outlive a completed trip, the next %s stops them and records nothing', async (_name, wakeApp) => {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';
    await fixture.changeStages('first', TRIP_STAGES.slice(1));
    await fixture.location.startBackgroundUpdates();
    fixture.restartProcess();

    await wakeApp(fixture);

    expect(fixture.location.getUpdateScope()).toBeNull();
    expect(fixture.getState().unsentPointCount).toBe(0);
  });

  test('stop ends them and keeps the queue for the next sign-in', async () => {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';
    await fixture.emitFixes(3);

    fixture.abortController.abort();
    await fixture.engine.stopTracking();
    expect(fixture.location.getUpdateScope()).toBeNull();

    fixture.restartProcess();
    await fixture.reconnect();
    expect(fixture.server.points).toHaveLength(3);
  });
});

test('recordFixes resolves with its point stored when the upload hangs', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const fixture = await createStartedTripFixture();
  fixture.server.callFunction = () => new Promise(() => {});

  await Promise.all([fixture.emitFixes(1), jest.advanceTimersByTimeAsync(14_000)]);

  expect(fixture.getState().unsentPointCount).toBe(1);
});

test('a trip that another phone started is not tracked', async () => {
  const fixture = await createTripFixture();
  fixture.server.updateJourney('first', { status: 'en_route_pickup' });

  await fixture.deliverSnapshot();

  expect(fixture.location.getUpdateScope()).toBeNull();
});

test('a queued start that meets a cancellation stops tracking, with no listener', async () => {
  const fixture = await createTripFixture();
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', ['en_route_pickup']);
  fixture.server.updateJourney('first', { status: 'cancelled' });

  await fixture.reconnect();
  await drainMicrotasks();

  expect(fixture.location.getUpdateScope()).toBeNull();
});

test('a refused completion of the previous trip does not stop the tracking of the next', async () => {
  const fixture = await createStartedTripFixture();
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', TRIP_STAGES.slice(1));
  await fixture.changeStages('second', ['en_route_pickup']);
  fixture.server.updateJourney('first', { status: 'cancelled' });

  await fixture.reconnect();
  await drainMicrotasks();

  expect(fixture.getState()).toMatchObject({
    trackingStatus: 'background',
    stages: { activeTrip: { journeyId: 'second' } },
  });
});

test('a trip that is started again offline, after dispatch undid its start, is tracked', async () => {
  const fixture = await createStartedTripFixture();
  fixture.server.updateJourney('first', { status: 'assigned' });
  await fixture.changeStages('first', ['arrived_pickup']);
  await fixture.deliverSnapshot();
  await fixture.emitFixes(1);
  fixture.server.connection = 'offline';

  await fixture.changeStages('first', ['en_route_pickup']);

  expect(fixture.location.getUpdateScope()).toBe('background');
});

test('a trip that another phone starts again is not tracked by the phone that first started it', async () => {
  const fixture = await createStartedTripFixture();

  for (const status of ['assigned', 'en_route_pickup']) {
    fixture.server.updateJourney('first', { status });
    await fixture.deliverSnapshot();
  }

  expect(fixture.location.getUpdateScope()).toBeNull();
});
