// Runs the app's trip engine against the real functions, with no listener, as in a headless launch.
import { MINUTE_MS } from '@landau/domain';

import { ConnectionError } from '@/api-client/errors';
import { createServerClock } from '@/services/server-clock';
import { createTripEngine } from '@/services/trip/trip-engine';

import { createFakeLocationService } from '../../dev/stand-ins/location';
import {
  advanceJourney,
  createAssignedJourney,
  createTestDriver,
  createTestOwner,
  readDocument,
  readJourney,
} from '../support/backend';
import { createFakeDevice, createMemoryStorage } from '../support/fake-platform';
import { dispatchJourney, queryByJourney } from './support/call-fixtures';

const DECLARATION = { rested: true, unimpaired: true, fit: true };

let owner, abortController;
beforeAll(async () => {
  owner = await createTestOwner();
});
afterEach(() => abortController.abort());

async function waitForNextMillisecond() {
  const startTimeMs = Date.now();
  while (Date.now() === startTimeMs) await new Promise(setImmediate);
}

async function createOfflinePhone({ driver, fields, clockErrorMs } = {}) {
  driver ??= await createTestDriver();
  const journey = await createAssignedJourney(owner, driver, fields);
  const storage = createMemoryStorage();
  const device = createFakeDevice({ clockErrorMs });
  const clock = createServerClock(storage, device.getTime);
  await clock.synchronizeOffset(async () => Date.now());
  abortController = new AbortController();
  let isOnline = false;
  let fixCount = 0;
  const engine = createTripEngine({
    userId: driver.id,
    storage,
    clock,
    location: createFakeLocationService(),
    signal: abortController.signal,
    callFunction: (name, request) =>
      isOnline ? driver.call(name, request) : Promise.reject(new ConnectionError(name)),
  });

  return {
    driver,
    journey,
    device,
    getStages: () => engine.store.getState().stages,
    /** Resolves to the times of the taps. */
    async tapStages(...stages) {
      for (const stage of stages) {
        await waitForNextMillisecond();
        expect(await engine.changeStage(journey, stage, DECLARATION)).toBeNull();
      }
      return engine.store
        .getState()
        .stages.pendingChanges.slice(-stages.length)
        .map((change) => change.occurred_at);
    },
    async recordPoints(pointCount) {
      for (let index = 0; index < pointCount; index += 1) {
        await waitForNextMillisecond();
        const position = { lat: 51 + 0.0003 * fixCount++, lng: 0 };
        await engine.recordFixes([{ ...position, accuracyMeters: 5, speedMps: 12, deviceTimeMs: device.getTime() }]);
      }
    },
    async sendQueues() {
      isOnline = true;
      await engine.flushQueues();
      isOnline = false;
    },
  };
}

async function callAsOwner(name, { journey }, request) {
  return dispatchJourney(owner, name, await readJourney(journey.id), request);
}

function reassignJourney(phone, driverId) {
  return callAsOwner('reassignJourney', phone, { driver_id: driverId, confirmation: 'REASSIGN' });
}

async function readTapTimes({ journey, driver }) {
  const events = await queryByJourney('statusEvents', journey, { actor_id: driver.id });
  return events.sort((first, second) => first.version - second.version).map((event) => event.at);
}

test('a journey that is taken away and given back keeps every point, tap time and its declaration', async () => {
  const phone = await createOfflinePhone();
  const tapTimes = await phone.tapStages('en_route_pickup');
  await phone.recordPoints(45);
  tapTimes.push(...(await phone.tapStages('arrived_pickup', 'on_board')));
  await reassignJourney(phone, null);
  await callAsOwner('assignJourney', phone, { driver_id: phone.driver.id });

  await phone.sendQueues();

  expect(await readTapTimes(phone)).toEqual(tapTimes);
  expect(await queryByJourney('locationPoints', phone.journey)).toHaveLength(45);
  expect(await queryByJourney('fitnessDeclarations', phone.journey)).toMatchObject([{ declared_at: tapTimes[0] }]);
});

test('a trip that was started online, then taken away and given back, is recorded whole', async () => {
  const phone = await createOfflinePhone();
  const sentTimes = await phone.tapStages('en_route_pickup', 'arrived_pickup');
  await phone.sendQueues();
  await reassignJourney(phone, (await createTestDriver()).id);
  await phone.recordPoints(5);
  const queuedTimes = await phone.tapStages('on_board', 'completed');
  await reassignJourney(phone, phone.driver.id);

  await phone.sendQueues();

  expect((await readTapTimes(phone)).slice(-4)).toEqual([...sentTimes, ...queuedTimes]);
  expect(await queryByJourney('locationPoints', phone.journey)).toHaveLength(5);
});

test('after dispatch marks Arrived, the earlier taps of On board and Complete keep their times', async () => {
  const phone = await createOfflinePhone();
  const [startTimeMs] = await phone.tapStages('en_route_pickup');
  await phone.sendQueues();
  const [, boardingTimeMs, completionTimeMs] = await phone.tapStages('arrived_pickup', 'on_board', 'completed');
  await advanceJourney(owner, phone.journey.id, 'arrived_pickup');

  await phone.sendQueues();

  expect(await readTapTimes(phone)).toEqual([startTimeMs, boardingTimeMs, completionTimeMs]);
  expect(await readDocument(`earnings/${phone.journey.id}`)).toMatchObject({ completed_at: completionTimeMs });
});

test('a trip that started 70 minutes before a pickup that then moved 30 minutes later is recorded', async () => {
  const phone = await createOfflinePhone({ fields: { pickup_time: Date.now() + 70 * MINUTE_MS } });
  const tapTimes = await phone.tapStages('en_route_pickup');
  await phone.recordPoints(3);
  const journey_fields = { pickup_time: phone.journey.pickup_time + 30 * MINUTE_MS };
  await callAsOwner('updateJourney', phone, { journey_fields });
  tapTimes.push(...(await phone.tapStages('arrived_pickup', 'on_board', 'completed')));

  await phone.sendQueues();

  expect(await readTapTimes(phone)).toEqual(tapTimes);
  expect(await queryByJourney('locationPoints', phone.journey)).toHaveLength(3);
  expect(await queryByJourney('earnings', phone.journey)).toHaveLength(1);
});

test('every point is stored when a clock that is 3 minutes slow is corrected mid-trip', async () => {
  const phone = await createOfflinePhone({ clockErrorMs: -3 * MINUTE_MS });
  await phone.tapStages('en_route_pickup');
  await phone.sendQueues();
  phone.device.advanceClock(3 * MINUTE_MS);
  await phone.recordPoints(25);

  await phone.sendQueues();

  expect(await queryByJourney('locationPoints', phone.journey)).toHaveLength(25);
});

test("an owner's queued stages do not move a trip that another driver has taken over", async () => {
  const phone = await createOfflinePhone({ driver: await createTestOwner() });
  const nextDriver = await createTestDriver();
  await phone.tapStages('en_route_pickup', 'arrived_pickup');
  await reassignJourney(phone, nextDriver.id);
  await advanceJourney(nextDriver, phone.journey.id, 'en_route_pickup');

  await phone.sendQueues();

  expect((await readJourney(phone.journey.id)).status).toBe('en_route_pickup');
  expect(phone.getStages().unrecordedChanges).toHaveLength(2);
});
