import { HOUR_MS, SECOND_MS } from '@landau/domain';

import { getConflictingChange } from '@/services/trip/stage-state';

import {
  createStartedTripFixture,
  createTripFixture,
  stopEngines,
  drainMicrotasks,
  failOperation,
  TRIP_STAGES,
} from './trip-fixture';

afterEach(() => {
  stopEngines();
  jest.useRealTimers();
});

function getUnrecordedStages(fixture) {
  return fixture.getState().stages.unrecordedChanges.map((change) => change.to_status);
}

async function resumeStageQueue(fixture) {
  await fixture.engine.resumeStageQueue();
  await drainMicrotasks();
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
  async function createConflict(dispatchFields) {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = 'offline';
    await fixture.changeStages('first', TRIP_STAGES.slice(1));
    await fixture.changeStages('second', ['en_route_pickup']);
    fixture.server.updateJourney('first', dispatchFields);
    fixture.server.events.length = 0;
    await fixture.reconnect();
    return fixture;
  }

  test('the conflict is reported only once the new version is known', async () => {
    const fixture = await createConflict({ notes: 'Gate B' });
    expect(getConflictingChange(fixture.getState().stages)).toBeNull();

    await fixture.deliverSnapshot();

    expect(getConflictingChange(fixture.getState().stages)).toMatchObject({ journey_id: 'first' });
    expect(fixture.getServerStages()).toEqual([]);
  });

  test('resuming skips the stages that the server has', async () => {
    const fixture = await createConflict({ status: 'arrived_pickup' });
    await fixture.deliverSnapshot();

    await resumeStageQueue(fixture);

    expect(fixture.getServerStages()).toEqual(['first:on_board', 'first:completed', 'second:en_route_pickup']);
  });

  test.each([
    ['cancellation', { status: 'cancelled' }],
    ['reassignment', { status: 'assigned', driver_id: 'driver-2' }],
  ])('a %s leaves its stages unrecorded and lets the next trip through', async (_name, dispatchFields) => {
    const fixture = await createConflict(dispatchFields);

    await fixture.deliverSnapshot();

    expect(getUnrecordedStages(fixture)).toEqual(TRIP_STAGES.slice(1));
    expect(fixture.getServerStages()).toEqual(['second:en_route_pickup']);
  });

  test('resuming a trip that dispatch reset to assigned leaves its stages unrecorded', async () => {
    const fixture = await createConflict({ status: 'assigned' });
    await fixture.deliverSnapshot();

    await resumeStageQueue(fixture);

    expect(getUnrecordedStages(fixture)).toEqual(TRIP_STAGES.slice(1));
    expect(fixture.getShownStatus('first')).toBe('assigned');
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
