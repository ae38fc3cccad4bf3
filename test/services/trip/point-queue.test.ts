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

const getPointTimes = ({ server }) => server.points.map((point) => point.recorded_at);
const getBatches = ({ server }) => server.requests.filter(({ name }) => name === 'ingestPoints');

test('2,000 points upload in 40 requests, oldest first', async () => {
  const fixture = await createOfflineTrip();
  const fixTimes = await fixture.emitFixes(2000);

  await fixture.reconnect();

  expect(getBatches(fixture)).toHaveLength(40);
  expect(getPointTimes(fixture)).toEqual(fixTimes);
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

  expect(getPointTimes(fixture)).toEqual(fixTimes.slice(70));
});

test('uploaded points are removed from storage', async () => {
  const fixture = await createOfflineTrip();
  await fixture.emitFixes(120);

  await fixture.reconnect();

  expect([...fixture.storage.values.keys()].filter((key) => key.includes('/points/'))).toEqual([]);
});

test('points wait until the server has the start of their trip', async () => {
  const fixture = await createTripFixture();
  fixture.server.updateJourney('first', { notes: 'Gate B' });
  await fixture.changeStages('first', ['en_route_pickup']);

  await fixture.emitFixes(3);

  expect(getBatches(fixture)).toEqual([]);
  expect(fixture.getState().unsentPointCount).toBe(3);
});

test('a failed read does not overwrite the stored points', async () => {
  const fixture = await createOfflineTrip();
  const fixTimes = await fixture.emitFixes(3);
  fixture.restartProcess();
  failOperation(fixture.storage, 'getAllKeys');
  await expect(fixture.emitFixes(1)).rejects.toThrow('getAllKeys failed');
  failOperation(fixture.storage, null);

  await fixture.reconnect();

  expect(getPointTimes(fixture)).toEqual(fixTimes);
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

  expect(getPointTimes(fixture)).toEqual(fixTimes);
});

test('points recorded a second apart share a request that is sent within 10 s', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const fixture = await createStartedTripFixture();
  await fixture.emitFixes(1);
  await fixture.location.emitFixes([fixture.createFix({ elapsedMs: 1000, lat: 51.501 })]);
  await fixture.location.emitFixes([fixture.createFix({ elapsedMs: 1000, lat: 51.502 })]);

  fixture.timeMs += 9000;
  await jest.advanceTimersByTimeAsync(9000);

  expect(getBatches(fixture).map(({ points }) => points.length)).toEqual([1, 2]);
});
