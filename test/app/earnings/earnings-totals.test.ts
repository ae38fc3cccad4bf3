import { screen } from '@testing-library/react-native';

import { FIRST_PAGE_SIZE } from '@/constants/paging';

import { createFakeDevice } from '../../support/app';
import { advanceJourney, createAcceptedJourney, createTestDriver, createTestOwner } from '../../support/backend';
import { launchOnEarnings, writeEarning } from './earning-fixtures';

let driver;

beforeEach(async () => {
  driver = await createTestDriver();
});

function setServerTime({ services: { clock } }, isoTime) {
  jest.spyOn(clock, 'getTime').mockReturnValue(Date.parse(isoTime));
  clock.notifySubscribers();
}

/** Writes £1, £2, £4 and so on, so that a total identifies the earnings that it includes. */
function writeEarningsAt(...isoTimes) {
  return Promise.all(
    isoTimes.map((isoTime, index) =>
      writeEarning(driver, { amountMinor: 100 * 2 ** index, completedAtMs: Date.parse(isoTime) }),
    ),
  );
}

function launchInNewYork() {
  return launchOnEarnings(driver, { device: createFakeDevice({ timeZone: 'America/New_York' }) });
}

test('the totals include the earnings beyond the first page', async () => {
  const earningCount = 2 * FIRST_PAGE_SIZE + 10;
  await Promise.all(Array.from({ length: earningCount }, () => writeEarning(driver, { amountMinor: 100 })));

  await launchOnEarnings(driver);

  expect(await screen.findByLabelText(`This week, £${earningCount}.00, ${earningCount} journeys`)).toBeOnTheScreen();
  expect(await screen.findByLabelText(`This month, £${earningCount}.00, ${earningCount} journeys`)).toBeOnTheScreen();
});

test("the week runs from Monday's midnight in the operator's zone, across a change of the clocks", async () => {
  await writeEarningsAt(
    '2025-10-19T23:59:59.999+01:00',
    '2025-10-20T00:00:00.000+01:00',
    '2025-10-26T23:59:59.999Z',
    '2025-10-27T00:00:00.000Z',
  );

  setServerTime(await launchInNewYork(), '2025-10-22T12:00:00Z');

  expect(await screen.findByLabelText('This week, £6.00, 2 journeys')).toBeOnTheScreen();
});

test("the month runs from its first midnight in the operator's zone", async () => {
  await writeEarningsAt(
    '2025-06-30T23:59:59.999+01:00',
    '2025-07-01T00:00:00.000+01:00',
    '2025-07-31T23:59:59.999+01:00',
    '2025-08-01T00:00:00.000+01:00',
  );

  setServerTime(await launchInNewYork(), '2025-07-15T12:00:00Z');

  expect(await screen.findByLabelText('This month, £6.00, 2 journeys')).toBeOnTheScreen();
});

test("the week's total restarts at Monday's midnight while the screen is open", async () => {
  await writeEarningsAt('2025-07-13T12:00:00+01:00');
  const phone = await launchOnEarnings(driver);
  setServerTime(phone, '2025-07-13T23:59:59+01:00');
  await screen.findByLabelText('This week, £1.00, 1 journey');

  setServerTime(phone, '2025-07-14T00:00:00+01:00');

  expect(await screen.findByLabelText('This week, £0.00, 0 journeys')).toBeOnTheScreen();
  expect(await screen.findByLabelText('This month, £1.00, 1 journey')).toBeOnTheScreen();
});

test('the totals omit an earning in a currency that the operator no longer uses', async () => {
  await writeEarning(driver, { amountMinor: 8550 });
  await writeEarning(driver, { amountMinor: 12_000, currency: 'JPY' });

  await launchOnEarnings(driver);

  expect(await screen.findByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
});

test('completing a journey adds its fare to the open totals', async () => {
  const journey = await createAcceptedJourney(await createTestOwner(), driver, { fare_minor: 12_500 });
  await launchOnEarnings(driver);
  await screen.findByLabelText('This week, £0.00, 0 journeys');

  await advanceJourney(driver, journey.id, 'completed');

  expect(await screen.findByLabelText('This week, £125.00, 1 journey')).toBeOnTheScreen();
  expect(await screen.findByLabelText('This month, £125.00, 1 journey')).toBeOnTheScreen();
});

test('loaded totals stay when the connection is lost', async () => {
  await writeEarning(driver, { amountMinor: 8550 });
  const phone = await launchOnEarnings(driver);
  await screen.findByLabelText('This week, £85.50, 1 journey');

  phone.setAirplaneMode(true);

  await screen.findByText(/^Offline/);
  expect(screen.getByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
});
