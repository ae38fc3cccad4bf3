import { getNextStage } from '@landau/domain';
import fc from 'fast-check';

import { createTripFixture, stopEngines, drainMicrotasks } from './trip-fixture';

const JOURNEY_IDS = ['first', 'second'];

const actionArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant('changeStage'), prefersStepBack: fc.boolean() }) },
  { weight: 4, arbitrary: fc.record({ type: fc.constant('recordFixes'), fixCount: fc.integer({ min: 1, max: 70 }) }) },
  fc.record({ type: fc.constant('editJourney'), journeyId: fc.constantFrom(...JOURNEY_IDS) }),
  { weight: 3, arbitrary: fc.record({ type: fc.constantFrom('flush', 'restart', 'deliverSnapshot') }) },
);

function createStepsArbitrary(faultArbitrary) {
  const connection = fc.constantFrom('online', 'offline', 'offline', 'losing_responses');
  return fc.array(fc.record({ action: actionArbitrary, connection, faultIndex: faultArbitrary }), {
    minLength: 10,
    maxLength: 40,
  });
}

/** The index of the step's storage operation that fails, or null for none. */
const faultIndexArbitrary = fc.option(fc.nat(6), { freq: 2 });

class StorageFault extends Error {}

function createModel() {
  return { statuses: { first: 'assigned', second: 'assigned' }, events: [], pointTimes: [], optionalTimes: new Set() };
}

const ACTIONS = {
  async changeStage(fixture, model, { prefersStepBack }) {
    const journeyId = JOURNEY_IDS.find((id) => model.statuses[id] !== 'completed');
    if (!journeyId) return;
    const status = model.statuses[journeyId];
    const toStatus = prefersStepBack && status === 'arrived_pickup' ? 'en_route_pickup' : getNextStage(status);
    fixture.timeMs += 1000;
    expect(await fixture.changeStage(journeyId, toStatus)).toBeNull();
    model.statuses[journeyId] = toStatus;
    model.events.push({ journey_id: journeyId, to_status: toStatus, occurred_at: fixture.timeMs });
  },
  async recordFixes(fixture, model, { fixCount }) {
    const fixes = Array.from({ length: fixCount }, () => fixture.createFix());
    await fixture.engine.recordFixes(fixes);
    const isDriving = Object.values(model.statuses).some((status) => !['assigned', 'completed'].includes(status));
    if (isDriving) model.pointTimes.push(...fixes.map((fix) => fix.deviceTimeMs));
  },
  editJourney: (fixture, _model, { journeyId }) => fixture.server.updateJourney(journeyId, { notes: 'Edited' }),
  flush: (fixture) => fixture.engine.flushQueues(),
  restart: (fixture) => fixture.restartProcess(),
  deliverSnapshot: (fixture) => fixture.deliverSnapshot(),
};

/** With `isFatal`, the fault is the end of the process: no later operation of the step has any effect. */
async function runStep(fixture, model, { action, connection, faultIndex }, isFatal) {
  const previousPointCount = model.pointTimes.length;
  let operationIndex = 0;
  let hasFailed = false;
  fixture.server.connection = connection;
  fixture.storage.beforeOperation = () => {
    if (operationIndex++ !== faultIndex && !(hasFailed && isFatal)) return;
    hasFailed = true;
    if (isFatal) fixture.abortController.abort();
    throw new StorageFault();
  };

  try {
    await ACTIONS[action.type](fixture, model, action);
  } catch (error) {
    if (!(error instanceof StorageFault) && !(hasFailed && isFatal)) throw error;
  }
  await drainMicrotasks();
  fixture.storage.beforeOperation = () => {};

  if (hasFailed && isFatal) {
    // A fix that was being written when the process ended may or may not have been stored.
    model.pointTimes.slice(previousPointCount).forEach((timeMs) => model.optionalTimes.add(timeMs));
    fixture.restartProcess();
  } else if (hasFailed) {
    // A point whose write failed exists only in memory until the queue's next operation.
    await fixture.engine.loadQueues();
  }
}

beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['network failures, restarts and dispatch edits', fc.constant(null), false],
  ['a failure of any storage operation', faultIndexArbitrary, false],
  ['the process ending at any storage operation', faultIndexArbitrary, true],
])('stages and points arrive once and in order, given %s', async (_name, faultArbitrary, isFatal) => {
  const property = fc.asyncProperty(createStepsArbitrary(faultArbitrary), async (steps) => {
    const fixture = await createTripFixture();
    const model = createModel();

    for (const step of steps) await runStep(fixture, model, step, isFatal);
    await fixture.reconnect();

    const isRequired = (timeMs) => !model.optionalTimes.has(timeMs);
    const storedTimes = fixture.server.points.map((point) => point.recorded_at);
    expect(fixture.server.events).toMatchObject(model.events);
    expect(storedTimes.filter(isRequired)).toEqual(model.pointTimes.filter(isRequired));
    expect(fixture.getState()).toMatchObject({
      unsentPointCount: 0,
      stages: { pendingChanges: [], unrecordedChanges: [] },
    });
  });

  await fc.assert(property.afterEach(stopEngines), { seed: 20270107, numRuns: 100 });
});
