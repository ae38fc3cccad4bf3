import { HOUR_MS, MINUTE_MS } from '@landau/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FIRST_PAGE_SIZE } from '@/constants/paging';

import { getRuntime, launchSignedIn, openTab, pressButton, pressControl } from '../../support/app';
import { createTestDriver, sendOperatorEvent, writeDocument } from '../../support/backend';
import { getEarningRows, launchOnEarnings, writeEarning } from './earning-fixtures';

let driver;

beforeEach(async () => {
  driver = await createTestDriver();
});

async function selectFilter(name) {
  await pressButton(/^Filter by payment status/);
  await pressControl('radio', name);
}

/** Writes earnings of £1, £2 and so on, newest first. */
function writeHistory(earningCount) {
  const nowMs = Date.now();
  return Promise.all(
    Array.from({ length: earningCount }, (_, index) =>
      writeEarning(driver, { amountMinor: (index + 1) * 100, completedAtMs: nowMs - index * MINUTE_MS }),
    ),
  );
}

test("a driver with no earnings sees the empty state, and not another driver's", async () => {
  await writeEarning(await createTestDriver(), { amountMinor: 9900 });

  await launchOnEarnings(driver);

  expect(await screen.findByText('No completed journeys yet')).toBeOnTheScreen();
  expect(await screen.findByLabelText('This week, £0.00, 0 journeys')).toBeOnTheScreen();
});

test('the list shows each amount and payment status, newest first', async () => {
  await writeEarning(driver, { amountMinor: 8550, status: 'paid', completedAtMs: Date.now() - HOUR_MS });
  await writeEarning(driver, { amountMinor: 12_000 });

  await launchOnEarnings(driver);

  await waitFor(() => expect(getEarningRows()).toEqual(['£120.00, Pending', '£85.50, Paid']));
});

test('opening Earnings downloads one page, however long the history is', async () => {
  await writeHistory(3 * FIRST_PAGE_SIZE);

  const phone = await launchOnEarnings(driver);
  await screen.findByLabelText(/^This month, £/);

  const cacheEntries = getRuntime(phone).queryClient.getQueriesData({
    predicate: ({ queryKey }) => queryKey[0].startsWith('earnings/'),
  });
  expect(cacheEntries.flatMap(([, result]) => result.data)).toHaveLength(FIRST_PAGE_SIZE);
});

test('scrolling to the end loads the next page', async () => {
  await writeHistory(FIRST_PAGE_SIZE + 1);
  await launchOnEarnings(driver);
  await screen.findByLabelText(/£1\.00, Pending$/);

  await waitFor(() => {
    fireEvent.scroll(screen.getByText('Completed journeys'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 2000 },
        contentSize: { height: 2900 },
        layoutMeasurement: { height: 900 },
      },
    });
    expect(getEarningRows()).toContain(`£${FIRST_PAGE_SIZE + 1}.00, Pending`);
  });
});

test('the status filter finds an earning beyond the first page', async () => {
  await writeHistory(FIRST_PAGE_SIZE);
  await writeEarning(driver, { amountMinor: 7000, status: 'disputed', completedAtMs: Date.now() - HOUR_MS });
  await launchOnEarnings(driver);

  await selectFilter('Disputed');

  await waitFor(() => expect(getEarningRows()).toEqual(['£70.00, Disputed']));
});

test('a filter with no match names the status', async () => {
  await writeEarning(driver, { amountMinor: 7000 });
  await launchOnEarnings(driver);

  await selectFilter('Paid');

  expect(await screen.findByText('No paid earnings')).toBeOnTheScreen();
});

test('an earning turns paid when the back office reports the payment', async () => {
  const journeyId = await writeEarning(driver, { amountMinor: 7000 });
  await launchOnEarnings(driver);
  await screen.findByLabelText(/£70\.00, Pending$/);

  await sendOperatorEvent('earning.updated', { journey_id: journeyId, payment_status: 'paid' });

  expect(await screen.findByLabelText(/£70\.00, Paid$/)).toBeOnTheScreen();
});

test('an open breakdown follows the payment status', async () => {
  const journeyId = await writeEarning(driver, { amountMinor: 7000 });
  await launchOnEarnings(driver);
  await pressButton(/£70\.00, Pending$/);
  await screen.findByText('Waiting for your operator to approve it.');

  await sendOperatorEvent('earning.updated', { journey_id: journeyId, payment_status: 'paid' });

  expect(await screen.findByText(/^Your operator marked this as paid/)).toBeOnTheScreen();
});

test('the breakdown of a listed earning opens offline', async () => {
  await writeEarning(driver, { amountMinor: 8550 });
  const phone = await launchOnEarnings(driver);
  await screen.findByLabelText(/£85\.50, Pending$/);
  phone.setAirplaneMode(true);

  await pressButton(/£85\.50, Pending$/);

  expect(await screen.findByLabelText('Fare: £85.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('You earned: £85.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pickup: The Savoy, Strand, London')).toBeOnTheScreen();
});

test('opened offline, Earnings says so and loads on reconnect', async () => {
  await writeEarning(driver, { amountMinor: 8550 });
  const phone = await launchSignedIn(driver);
  phone.setAirplaneMode(true);

  await openTab('Earnings');
  expect(await screen.findByText('It will load when you are back online.')).toBeOnTheScreen();
  expect(screen.getByLabelText('This week, Not available')).toBeOnTheScreen();
  phone.setAirplaneMode(false);

  expect(await screen.findByLabelText('This week, £85.50, 1 journey')).toBeOnTheScreen();
});

test('an unreadable earning shows the error state, from which Try again recovers', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const journeyId = await writeEarning(driver, { amountMinor: 8550, status: 'unknown' });
  await launchOnEarnings(driver);
  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();

  await writeDocument(`earnings/${journeyId}`, { payment_status: 'paid' });
  await pressButton('Try again');

  expect(await screen.findByLabelText(/£85\.50, Paid$/)).toBeOnTheScreen();
  logError.mockRestore();
});
