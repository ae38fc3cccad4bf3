import { SECOND_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { FIRST_PAGE_SIZE } from '@/constants/paging';

import { advanceTime, createFakeDevice } from '../../support/screens';
import { buildEarningOfAmount, launchOnEarnings } from './earning-fixtures';

/** Returns £1, £2, £4 and so on, so that a total identifies the earnings that it includes. */
function buildEarningsAt(...isoTimes) {
  return isoTimes.map((isoTime, index) =>
    buildEarningOfAmount(100 * 2 ** index, { completed_at: Date.parse(isoTime) }),
  );
}

function launchInNewYork(earnings) {
  return launchOnEarnings(earnings, { adapters: { device: createFakeDevice({ timeZone: 'America/New_York' }) } });
}

test('the totals include the earnings beyond the first page', async () => {
  const earningCount = 2 * FIRST_PAGE_SIZE + 10;

  await launchOnEarnings(Array.from({ length: earningCount }, () => buildEarningOfAmount(100)));

  expect(await screen.findByLabelText(`This week, £${earningCount}.00, ${earningCount} journeys`)).toBeOnTheScreen();
  expect(await screen.findByLabelText(`This month, £${earningCount}.00, ${earningCount} journeys`)).toBeOnTheScreen();
});

test('the totals include every payment status, and say so', async () => {
  const statuses = ['pending', 'approved', 'paid', 'disputed'];

  await launchOnEarnings(statuses.map((payment_status) => buildEarningOfAmount(100, { payment_status })));

  expect(await screen.findByLabelText('This week, £4.00, 4 journeys')).toBeOnTheScreen();
  expect(screen.getByText(/^Totals include pending, approved, paid and disputed earnings in GBP/)).toBeOnTheScreen();
});

test("the week runs from Monday's midnight in the operator's zone, across a change of the clocks", async () => {
  jest.setSystemTime(Date.parse('2025-10-22T12:00:00Z'));

  await launchInNewYork(
    buildEarningsAt(
      '2025-10-19T23:59:59.999+01:00',
      '2025-10-20T00:00:00.000+01:00',
      '2025-10-26T23:59:59.999Z',
      '2025-10-27T00:00:00.000Z',
    ),
  );

  expect(await screen.findByLabelText('This week, £6.00, 2 journeys')).toBeOnTheScreen();
});

test("the month runs from its first midnight in the operator's zone", async () => {
  jest.setSystemTime(Date.parse('2025-07-15T12:00:00Z'));

  await launchInNewYork(
    buildEarningsAt(
      '2025-06-30T23:59:59.999+01:00',
      '2025-07-01T00:00:00.000+01:00',
      '2025-07-31T23:59:59.999+01:00',
      '2025-08-01T00:00:00.000+01:00',
    ),
  );

  expect(await screen.findByLabelText('This month, £6.00, 2 journeys')).toBeOnTheScreen();
});

test("the week's total restarts at Monday's midnight while the screen is open", async () => {
  jest.setSystemTime(Date.parse('2025-07-13T23:59:50+01:00'));
  await launchOnEarnings(buildEarningsAt('2025-07-13T12:00:00+01:00'));
  await screen.findByLabelText('This week, £1.00, 1 journey');

  await advanceTime(10 * SECOND_MS);

  expect(await screen.findByLabelText('This week, £0.00, 0 journeys')).toBeOnTheScreen();
  expect(screen.getByLabelText('This month, £1.00, 1 journey')).toBeOnTheScreen();
});

test('the totals omit an earning in a currency that the operator no longer uses', async () => {
  await launchOnEarnings([buildEarningOfAmount(8550), buildEarningOfAmount(12_000, { currency: 'JPY' })]);

  expect(await screen.findByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
});

test('a new earning is added to the open totals', async () => {
  const { server } = await launchOnEarnings([]);
  await screen.findByLabelText('This week, £0.00, 0 journeys');

  server.setDocuments({ earnings: [buildEarningOfAmount(12_500)] });

  expect(await screen.findByLabelText('This week, £125.00, 1 journey')).toBeOnTheScreen();
  expect(screen.getByLabelText('This month, £125.00, 1 journey')).toBeOnTheScreen();
});

test('after a failed refresh, the totals show their age until a retry succeeds', async () => {
  const { server } = await launchOnEarnings([]);
  await screen.findByLabelText('This week, £0.00, 0 journeys');
  jest.spyOn(server.api, 'fetchSum').mockRejectedValueOnce(new Error('Aggregation failed'));

  server.setDocuments({ earnings: [buildEarningOfAmount(12_500)] });
  await screen.findByText(/^Last updated at 09:00/);
  await advanceTime(5 * SECOND_MS);

  expect(await screen.findByLabelText('This week, £125.00, 1 journey')).toBeOnTheScreen();
  expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen();
});
