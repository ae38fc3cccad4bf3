import { createServerClock } from '@/services/server-clock';

import { createMemoryStorage } from '../support/fake-platform';

let storage, deviceTimeMs, clock;

beforeEach(() => {
  storage = createMemoryStorage();
  deviceTimeMs = 1_000_000;
  clock = createServerClock(storage, () => deviceTimeMs);
});

function synchronizeClock(serverTimeMs, roundTripMs) {
  return clock.synchronizeOffset(async () => {
    deviceTimeMs += roundTripMs;
    return serverTimeMs;
  });
}

test('a wrong device clock is corrected to within the round trip', async () => {
  await synchronizeClock(400_000, 200);

  expect(clock.getTime()).toBe(400_200);
});

test('a response that is handled after an hour of suspension moves the clock only by its real error', async () => {
  await synchronizeClock(deviceTimeMs - 400, 3_600_000);

  expect(clock.getTime()).toBe(deviceTimeMs - 400);
});

test('a slow response that agrees with the current offset does not change it', async () => {
  await synchronizeClock(deviceTimeMs + 7_900, 8_000);

  expect(clock.getTime()).toBe(deviceTimeMs);
});

test('the offset survives a restart', async () => {
  await synchronizeClock(400_000, 0);
  const restartedClock = createServerClock(storage, () => deviceTimeMs);

  await restartedClock.loadOffset();

  expect(restartedClock.getTime()).toBe(400_000);
});

test('a new offset notifies subscribers at once', async () => {
  const listener = jest.fn();
  const unsubscribe = clock.subscribe(listener);

  await synchronizeClock(400_000, 0);
  unsubscribe();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('setting the device clock back does not move the time back', () => {
  const timeMs = clock.getTime();

  deviceTimeMs -= 180_000;

  expect(clock.getTime()).toBe(timeMs);
});

test('a restart does not undo a backwards correction by the server', async () => {
  await clock.storeTime();
  await synchronizeClock(400_000, 0);
  const restartedClock = createServerClock(storage, () => deviceTimeMs);

  await restartedClock.loadOffset();

  expect(restartedClock.getTime()).toBe(400_000);
});
