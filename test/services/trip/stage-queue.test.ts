import { HOUR_MS, SECOND_MS } from '@landau/domain';

import { createStartedTripFixture, createTripFixture, stopEngines, failOperation, TRIP_STAGES } from './trip-fixture';

afterEach(() => {
  stopEngines();
  jest.useRealTimers();
});

function getUnrecordedStages(fixture) {
  return fixture.getState().stages.unrecordedChanges.map((change) => change.to_status);
}

test('a trip driven offline across a restart arrives in order with the times of the taps', async () => {
  const fixture = await createTripFixture();
  const startTimeMs = fixture.timeMs;
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', TRIP_STAGES.slice(0, 2));
  fixture.restartProcess();
  await fixture.changeStages('first', TRIP_STAGES.slice(2));
  fixture.timeMs += HOUR_MS;

  await fixture.reconnect();

  expect(fixture.server.events).toMatchObject(
    TRIP_STAGES.map((to_status, index) => ({ to_status, occurred_at: startTimeMs + (index + 1) * SECOND_MS })),
  );
});

test('the new stage stays shown between the response and the snapshot', async () => {
  const fixture = await createTripFixture();
  const staleJourneys = fixture.server.listScheduledJourneys();
  await fixture.changeStages('first', ['en_route_pickup']);

  await fixture.engine.syncJourneys(staleJourneys);

  expect(fixture.getState().stages.pendingChanges).toEqual([]);
  expect(fixture.getShownStatus('first')).toBe('en_route_pickup');
});

test('two simultaneous requests for one stage queue it once', async () => {
  const fixture = await createStartedTripFixture();

  const reasons = await Promise.all([1, 2].map(() => fixture.changeStage('first', 'arrived_pickup')));

  expect(reasons).toEqual([null, 'status_not_allowed']);
});

test('a second trip cannot start while the first is active only in the queue', async () => {
  const fixture = await createTripFixture();
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', ['en_route_pickup']);

  expect(await fixture.changeStage('second', 'en_route_pickup')).toBe('active_trip_exists');
});

test('a change that cannot be stored is neither shown nor sent', async () => {
  const fixture = await createTripFixture();
  failOperation(fixture.storage, 'setItem');

  await expect(fixture.changeStage('first', 'en_route_pickup')).rejects.toThrow('setItem failed');
  await fixture.engine.flushQueues();

  expect(fixture.getShownStatus('first')).toBe('assigned');
  expect(fixture.server.requests).toEqual([]);
});

test('a failed request is retried by a timer', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const fixture = await createTripFixture();
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', ['en_route_pickup']);
  fixture.server.connection = 'online';

  await jest.runOnlyPendingTimersAsync();

  expect(fixture.getServerStages()).toEqual(['first:en_route_pickup']);
});

test('a change refused with not_authorised stays queued', async () => {
  const fixture = await createTripFixture();
  fixture.server.connection = 'not_authorised';
  await fixture.changeStages('first', ['en_route_pickup']);

  await fixture.reconnect();

  expect(fixture.getServerStages()).toEqual(['first:en_route_pickup']);
});

test('the engine of another user sends none of the queued work', async () => {
  const fixture = await createStartedTripFixture();
  fixture.server.connection = 'offline';
  await fixture.emitFixes(3);
  await fixture.changeStages('first', ['arrived_pickup']);
  fixture.server.requests.length = 0;

  fixture.restartProcess('driver-2');
  await fixture.reconnect();

  expect(fixture.server.requests).toEqual([]);
});

describe('when dispatch changes a journey that has queued stages', () => {
  /** No snapshot is delivered, as in a headless launch. */
  async function createConflict(dispatchFields) {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';
    await fixture.changeStages('first', TRIP_STAGES.slice(1));
    await fixture.changeStages('second', ['en_route_pickup']);
    fixture.server.updateJourney('first', dispatchFields);
    fixture.restartProcess();
    await fixture.reconnect();
    return fixture;
  }

  const getStagesAfterStart = (fixture) => fixture.getServerStages().slice(1);

  test('an edit is reported, and holds back neither that trip nor the next', async () => {
    const fixture = await createConflict({ notes: 'Gate B' });

    expect(fixture.getState().conflictingChange).toMatchObject({ journey_id: 'first' });
    expect(getStagesAfterStart(fixture)).toEqual([
      'first:arrived_pickup',
      'first:on_board',
      'first:completed',
      'second:en_route_pickup',
    ]);
  });

  test('the stages that dispatch has marked are skipped', async () => {
    const fixture = await createConflict({ status: 'arrived_pickup' });

    expect(getStagesAfterStart(fixture)).toEqual(['first:on_board', 'first:completed', 'second:en_route_pickup']);
  });

  test('a completion leaves nothing unrecorded', async () => {
    const fixture = await createConflict({ status: 'completed' });

    expect(getUnrecordedStages(fixture)).toEqual([]);
    expect(fixture.getShownStatus('first')).toBe('completed');
  });

  test.each([
    ['cancellation', { status: 'cancelled' }],
    ['reassignment', { status: 'assigned', driver_id: 'driver-2' }],
  ])('a %s leaves its stages unrecorded and lets the next trip through', async (_name, dispatchFields) => {
    const fixture = await createConflict(dispatchFields);

    expect(getUnrecordedStages(fixture)).toEqual(TRIP_STAGES.slice(1));
    expect(getStagesAfterStart(fixture)).toEqual(['second:en_route_pickup']);
  });

  test('an undone start is sent again with its time when the passenger has boarded', async () => {
    const fixture = await createConflict({ status: 'assigned' });

    const [firstStart, secondStart] = fixture.server.events;
    expect(secondStart).toMatchObject({ to_status: 'en_route_pickup', occurred_at: firstStart.occurred_at });
    expect(fixture.server.getJourney('first').status).toBe('completed');
  });

  test('unrecorded stages survive a restart until they are dismissed', async () => {
    const fixture = await createConflict({ driver_id: 'driver-2' });
    fixture.restartProcess();
    await fixture.engine.loadQueues();
    expect(getUnrecordedStages(fixture)).toHaveLength(3);

    await fixture.engine.dismissUnrecordedChanges('first');

    expect(getUnrecordedStages(fixture)).toEqual([]);
  });
});

describe('when dispatch undoes a start before the passenger boards', () => {
  async function createUndoneTrip() {
    const fixture = await createStartedTripFixture();
    fixture.server.updateJourney('first', { status: 'assigned' });
    await fixture.changeStages('first', ['arrived_pickup']);
    return fixture;
  }

  test('the queued stage is unrecorded and tracking stops', async () => {
    const fixture = await createUndoneTrip();

    expect(getUnrecordedStages(fixture)).toEqual(['arrived_pickup']);
    expect(fixture.getShownStatus('first')).toBe('assigned');
    expect(fixture.location.getUpdateScope()).toBeNull();
  });

  test('starting the trip again clears the unrecorded stage', async () => {
    const fixture = await createUndoneTrip();

    await fixture.changeStages('first', ['en_route_pickup']);

    expect(getUnrecordedStages(fixture)).toEqual([]);
  });
});

test('the next change is sent on the version in the response', async () => {
  const fixture = await createTripFixture();
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', TRIP_STAGES.slice(0, 2));
  const callFunction = jest.spyOn(fixture.server, 'callFunction').mockResolvedValue({ version: 17 });

  await fixture.reconnect();

  expect(callFunction.mock.calls.map(([, request]) => request.version)).toEqual([2, 17]);
});

test('a queue that was stored with isPaused is sent', async () => {
  const fixture = await createStartedTripFixture();
  fixture.server.connection = 'offline';
  await fixture.changeStages('first', TRIP_STAGES.slice(1));
  fixture.server.updateJourney('first', { notes: 'Gate B' });
  const { confirmedChanges, ...stages } = fixture.getState().stages;
  const json = JSON.stringify({ format_version: 1, value: { ...stages, isPaused: true } });
  fixture.storage.values.set('landau/users/driver-1/trip/stages', json);

  fixture.restartProcess();
  await fixture.reconnect();

  expect(fixture.server.getJourney('first').status).toBe('completed');
});

test('a start that is sent through a conflict keeps the updated_at of the journey at its tap', async () => {
  const fixture = await createTripFixture();
  const { updated_at } = fixture.server.getJourney('first');
  fixture.server.connection = 'offline';
  fixture.timeMs += 1;
  fixture.server.updateJourney('first', { notes: 'Edited' });
  await fixture.changeStages('first', ['en_route_pickup']);

  await fixture.deliverSnapshot();
  await fixture.reconnect();

  expect(fixture.server.events).toMatchObject([{ version: 3, journey_updated_at: updated_at }]);
});
