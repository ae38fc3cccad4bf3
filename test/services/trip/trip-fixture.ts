import { SECOND_MS } from '@landau/domain';

import { createServerClock } from '@/services/server-clock';
import { applyStageChanges } from '@/services/trip/stage-state';
import { createTripEngine } from '@/services/trip/trip-engine';

import { createFakeLocationService } from '../../../dev/stand-ins/location';
import { createModelServer, DRIVER_ID } from './model-server';

export const TRIP_STAGES = ['en_route_pickup', 'arrived_pickup', 'on_board', 'completed'];
const DECLARATION = { rested: true, unimpaired: true, fit: true };

const abortControllers = [];

export function stopEngines() {
  abortControllers.splice(0).forEach((abortController) => abortController.abort());
}

/** The stand-ins use no timers, so all their work is done once the microtask queue is empty. */
export function drainMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** `beforeOperation` runs before each operation, and fails it by throwing. */
function createFaultyStorage() {
  const values = new Map();
  const storage = { values, writtenByteCount: 0, beforeOperation() {} };
  const operations = {
    getItem: (key) => values.get(key) ?? null,
    getAllKeys: () => [...values.keys()].sort(),
    removeItem: (key) => values.delete(key),
    setItem(key, value) {
      values.set(key, value);
      storage.writtenByteCount += value.length;
    },
  };
  for (const [name, operation] of Object.entries(operations)) {
    storage[name] = async (...parameters) => {
      storage.beforeOperation(name);
      return operation(...parameters);
    };
  }
  return storage;
}

export function failOperation(storage, failingName) {
  storage.beforeOperation = (name) => {
    if (name === failingName) throw new Error(`${name} failed`);
  };
}

/** Creates a loaded engine for a driver who holds the assigned journeys `first` and `second`. */
export async function createTripFixture({ permission, clockErrorMs = 0 } = {}) {
  const storage = createFaultyStorage();
  const location = createFakeLocationService(permission);
  const server = createModelServer(() => fixture.timeMs);
  const getDeviceTime = () => fixture.timeMs + fixture.clockErrorMs;
  const fixture = {
    timeMs: Date.UTC(2027, 0, 7, 9),
    /** How far the device clock is ahead of `timeMs`. */
    clockErrorMs,
    storage,
    location,
    server,
    getState: () => fixture.engine.store.getState(),
    getShownStatus: (id) => applyStageChanges(fixture.getState().stages, snapshots.get(id)).status,
    getPointTimes: () => server.points.map((point) => point.recorded_at),
    getServerStages: () => server.events.map((event) => `${event.journey_id}:${event.to_status}`),

    /** Replaces the engine with one that has read nothing yet, as a headless launch does. */
    restartProcess(userId = DRIVER_ID) {
      fixture.abortController?.abort();
      fixture.abortController = new AbortController();
      const { signal } = fixture.abortController;
      const clock = createServerClock(storage, getDeviceTime);
      fixture.engine = createTripEngine({
        userId,
        storage,
        clock,
        location,
        signal,
        callFunction: (...args) => server.callFunction(...args),
      });
      location.defineTask(fixture.engine.recordFixes);
      abortControllers.push(fixture.abortController);
    },
    async deliverSnapshot() {
      const journeys = server.listScheduledJourneys();
      journeys.forEach((journey) => snapshots.set(journey.id, journey));
      await fixture.engine.syncJourneys(journeys);
      await drainMicrotasks();
    },
    changeStage: (id, toStatus) => fixture.engine.changeStage(snapshots.get(id), toStatus, DECLARATION),
    async changeStages(id, stages) {
      for (const stage of stages) {
        fixture.timeMs += SECOND_MS;
        expect(await fixture.changeStage(id, stage)).toBeNull();
        await drainMicrotasks();
      }
    },
    createFix({ elapsedMs = 10 * SECOND_MS, ...fields } = {}) {
      fixture.timeMs += elapsedMs;
      return { lat: 51.5, lng: -0.15, accuracyMeters: 5, speedMps: 10, deviceTimeMs: getDeviceTime(), ...fields };
    },
    /** Emits fixes that each pass the sampling rule, and resolves to their true times. */
    async emitFixes(fixCount) {
      const fixes = Array.from({ length: fixCount }, () => fixture.createFix());
      await location.emitFixes(fixes);
      return fixes.map((fix) => fix.deviceTimeMs - fixture.clockErrorMs);
    },
    async reconnect() {
      server.connection = 'online';
      await fixture.engine.flushQueues();
    },
  };
  const snapshots = new Map();

  server.addJourney('first');
  server.addJourney('second');
  await createServerClock(storage, getDeviceTime).synchronizeOffset(async () => fixture.timeMs);
  fixture.restartProcess();
  await fixture.engine.loadQueues();
  await fixture.deliverSnapshot();
  return fixture;
}

/** As `createTripFixture`, with the trip `first` started on the server. */
export async function createStartedTripFixture(options) {
  const fixture = await createTripFixture(options);
  await fixture.changeStages('first', ['en_route_pickup']);
  return fixture;
}
