import { MINUTE_MS, SECOND_MS } from '@landau/domain';

import { createStartedTripFixture, createTripFixture, stopEngines, TRIP_STAGES } from './trip-fixture';

afterEach(stopEngines);

async function emitSingleFixes(fixture, fixCount) {
  const fixTimes = [];
  for (let index = 0; index < fixCount; index += 1) fixTimes.push(...(await fixture.emitFixes(1)));
  return fixTimes;
}

/** The location task runs every second, so it reads the clock straight after the step. */
function correctDeviceClock(fixture) {
  fixture.clockErrorMs = 0;
  return fixture.engine.recordFixes([]);
}

describe.each([
  ['slow', -3 * MINUTE_MS],
  ['fast', 3 * MINUTE_MS],
])('when a device clock that is 3 minutes %s is corrected', (_name, clockErrorMs) => {
  test.each(['online', 'offline'])('mid-trip and %s, every point is stored with its true time', async (connection) => {
    const fixture = await createStartedTripFixture({ clockErrorMs });
    fixture.server.connection = connection;
    const fixTimes = await emitSingleFixes(fixture, 3);

    await correctDeviceClock(fixture);
    fixTimes.push(...(await emitSingleFixes(fixture, 70)));
    await fixture.reconnect();

    expect(fixture.getPointTimes()).toEqual(fixTimes);
  });

  test('before an offline trip, its taps and points are stored with their true times', async () => {
    const fixture = await createTripFixture({ clockErrorMs });
    await fixture.changeStages('first', TRIP_STAGES);
    fixture.server.connection = 'offline';

    await correctDeviceClock(fixture);
    await fixture.changeStages('second', TRIP_STAGES.slice(0, 3));
    const fixTimes = await emitSingleFixes(fixture, 25);
    await fixture.changeStages('second', ['completed']);
    const completionTimeMs = fixture.timeMs;
    fixture.timeMs += 30 * SECOND_MS;
    await fixture.reconnect();

    expect(fixture.getPointTimes()).toEqual(fixTimes);
    expect(fixture.server.events.at(-1).occurred_at).toBe(completionTimeMs);
  });
});

test('a slow clock that is corrected between two headless launches loses no point', async () => {
  const fixture = await createStartedTripFixture({ clockErrorMs: -3 * MINUTE_MS });
  fixture.clockErrorMs = 0;
  fixture.restartProcess();

  const fixTimes = await fixture.emitFixes(25);

  expect(fixture.getPointTimes()).toEqual(fixTimes);
});

describe.each(['online', 'offline'])(
  'a fast clock that is set back between two headless launches, %s,',
  (connection) => {
    test.each([0, 30])('after %i fixes, leaves every point and tap its true time', async (fixCount) => {
      const fixture = await createStartedTripFixture({ clockErrorMs: 3 * MINUTE_MS });
      fixture.server.connection = connection;
      const fixTimes = await emitSingleFixes(fixture, fixCount);

      fixture.restartProcess();
      await correctDeviceClock(fixture);
      fixture.restartProcess();
      fixTimes.push(...(await emitSingleFixes(fixture, 5)));
      await fixture.changeStages('first', TRIP_STAGES.slice(1));
      await fixture.reconnect();

      expect(fixture.getPointTimes()).toEqual(fixTimes);
      expect(fixture.server.events.at(-1).occurred_at).toBe(fixture.timeMs);
    });
  },
);
