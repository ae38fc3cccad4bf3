import { MINUTE_MS, SECOND_MS } from '@landau/domain';

import { ConnectionError } from '@/api-client/errors';

import { createStartedTripFixture, createTripFixture, stopEngines, failOperation } from './trip-fixture';

afterEach(() => {
  stopEngines();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function createOfflineTrip() {
  const fixture = await createStartedTripFixture();
  fixture.server.connection = 'offline';
  return fixture;
}

const getBatches = ({ server }) => server.requests.filter(({ name }) => name === 'ingestPoints');

test('2,000 points upload in 40 requests, oldest first', async () => {
  const fixture = await createOfflineTrip();
  const fixTimes = await fixture.emitFixes(2000);

  await fixture.reconnect();

  expect(getBatches(fixture)).toHaveLength(40);
  expect(fixture.getPointTimes()).toEqual(fixTimes);
});

test('the bytes written for one more point do not depend on the queue length', async () => {
  async function measureAppend(queuedCount) {
    const fixture = await createOfflineTrip();
    await fixture.emitFixes(queuedCount);
    fixture.storage.writtenByteCount = 0;
    await fixture.emitFixes(1);
    return fixture.storage.writtenByteCount;
  }

  expect(await measureAppend(2000)).toBe(await measureAppend(50));
});

test('a full queue drops its oldest points, which a restart does not restore', async () => {
  const fixture = await createOfflineTrip();
  const fixTimes = [...(await fixture.emitFixes(2000)), ...(await fixture.emitFixes(70))];

  fixture.restartProcess();
  await fixture.reconnect();

  expect(fixture.getPointTimes()).toEqual(fixTimes.slice(70));
});

test('uploaded points are removed from storage', async () => {
  const fixture = await createOfflineTrip();
  await fixture.emitFixes(120);

  await fixture.reconnect();

  expect([...fixture.storage.values.keys()].filter((key) => key.includes('/points/'))).toEqual([]);
});

test('points wait while a stage request fails', async () => {
  const fixture = await createTripFixture();
  const { callFunction } = fixture.server;
  fixture.server.callFunction = (name, request) =>
    name === 'changeStage' ? Promise.reject(new ConnectionError('changeStage: timeout')) : callFunction(name, request);
  await fixture.changeStages('first', ['en_route_pickup']);

  await fixture.emitFixes(3);

  expect(getBatches(fixture)).toEqual([]);
  expect(fixture.getState().unsentPointCount).toBe(3);
});

describe('a truncated stored value', () => {
  function restartWithTruncatedValue(fixture, name) {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const key = `landau/users/driver-1/trip/${name}`;
    fixture.storage.values.set(key, fixture.storage.values.get(key).slice(0, -20));
    fixture.restartProcess();
  }

  test('of a chunk loses only the points of that chunk', async () => {
    const fixture = await createOfflineTrip();
    const fixTimes = await fixture.emitFixes(60);
    restartWithTruncatedValue(fixture, 'points/1');

    const laterTimes = await fixture.emitFixes(2);
    await fixture.reconnect();

    expect(fixture.getPointTimes()).toEqual([...fixTimes.slice(0, 50), ...laterTimes]);
  });

  test('of the last point loses nothing', async () => {
    const fixture = await createOfflineTrip();
    const fixTimes = await fixture.emitFixes(2);
    restartWithTruncatedValue(fixture, 'last-point');

    fixTimes.push(...(await fixture.emitFixes(2)));
    await fixture.reconnect();

    expect(fixture.getPointTimes()).toEqual(fixTimes);
  });

  test('of the stages reports tracking as off, keeps the points and lets the trip continue', async () => {
    const fixture = await createOfflineTrip();
    await fixture.deliverSnapshot();
    const fixTimes = await fixture.emitFixes(2);
    restartWithTruncatedValue(fixture, 'stages');
    await fixture.engine.refreshTracking();
    expect(fixture.getState().trackingStatus).toBe('off');

    await fixture.changeStages('first', ['arrived_pickup']);
    fixTimes.push(...(await fixture.emitFixes(2)));
    await fixture.reconnect();

    expect(fixture.getPointTimes()).toEqual(fixTimes);
  });
});

test('a failed read does not overwrite the stored points', async () => {
  const fixture = await createOfflineTrip();
  const fixTimes = await fixture.emitFixes(3);
  fixture.restartProcess();
  failOperation(fixture.storage, 'getAllKeys');
  await expect(fixture.emitFixes(1)).rejects.toThrow('getAllKeys failed');
  failOperation(fixture.storage, null);

  await fixture.reconnect();

  expect(fixture.getPointTimes()).toEqual(fixTimes);
});

test('a point whose write failed is stored with the next one', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fixture = await createOfflineTrip();
  failOperation(fixture.storage, 'setItem');
  const fixTimes = await fixture.emitFixes(1);
  failOperation(fixture.storage, null);
  fixTimes.push(...(await fixture.emitFixes(1)));

  fixture.restartProcess();
  await fixture.reconnect();

  expect(fixture.getPointTimes()).toEqual(fixTimes);
});

describe('with a fix every second', () => {
  beforeEach(() => void jest.useFakeTimers({ doNotFake: ['setImmediate'] }));

  /** Resolves to the greatest age that the server's newest point had. */
  async function driveTrip(fixture, latitudeStep, durationMs) {
    let maxAgeMs = 0;
    for (let index = 0; index < durationMs / SECOND_MS; index += 1) {
      const fix = fixture.createFix({ elapsedMs: SECOND_MS, lat: 51 + index * latitudeStep });
      maxAgeMs = Math.max(maxAgeMs, fixture.timeMs - (fixture.getPointTimes().at(-1) ?? fixture.timeMs));
      await fixture.location.emitFixes([fix]);
    }
    return maxAgeMs;
  }

  test.each([
    ['at motorway speed', 0.0003],
    ['in slow traffic', 0.00003],
    ['at a standstill', 0],
  ])('%s, the live position is at most 13 s old', async (_name, latitudeStep) => {
    expect(await driveTrip(await createStartedTripFixture(), latitudeStep, 2 * MINUTE_MS)).toBe(13 * SECOND_MS);
  });

  test.each(['online', 'offline'])('a minute at motorway speed, %s, makes five requests', async (connection) => {
    const fixture = await createStartedTripFixture();
    fixture.server.connection = connection;
    const callFunction = jest.spyOn(fixture.server, 'callFunction');

    await driveTrip(fixture, 0.0003, MINUTE_MS);

    expect(callFunction).toHaveBeenCalledTimes(5);
  });

  test('the last points are sent by a timer when the fixes stop', async () => {
    const fixture = await createStartedTripFixture();
    await driveTrip(fixture, 0.0003, 3 * SECOND_MS);

    fixture.timeMs += 11 * SECOND_MS;
    await jest.advanceTimersByTimeAsync(11 * SECOND_MS);

    expect(getBatches(fixture).map(({ points }) => points.length)).toEqual([1, 2]);
  });
});
