import { HOUR_MS } from '@landau/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FIRST_PAGE_SIZE } from '@/constants/paging';

import { launchSignedOut, NOW_MS, openTab, pressButton, pressControl, USER_ID } from '../../support/screens';
import { buildEarningOfAmount, buildHistory, getEarningRows, launchOnEarnings } from './earning-fixtures';

async function selectFilter(name) {
  await pressButton(/^Filter by payment status/);
  await pressControl('radio', name);
}

test("a driver with no earnings sees the empty state, and not another driver's", async () => {
  await launchOnEarnings([buildEarningOfAmount(9900, { driver_id: 'other' })]);

  expect(await screen.findByText('No completed journeys yet')).toBeOnTheScreen();
  expect(await screen.findByLabelText('This week, £0.00, 0 journeys')).toBeOnTheScreen();
});

test('the list shows each amount and payment status, newest first', async () => {
  await launchOnEarnings([
    buildEarningOfAmount(8550, { payment_status: 'paid', completed_at: NOW_MS - HOUR_MS }),
    buildEarningOfAmount(12_000),
  ]);

  await waitFor(() => expect(getEarningRows()).toEqual(['£120.00, Pending', '£85.50, Paid']));
});

test('earnings have no listener until the tab opens, and then one for the first page', async () => {
  const phone = launchSignedOut();
  const startListener = jest.spyOn(phone.server.api, 'startListener');
  const listSources = () =>
    startListener.mock.calls.map(([{ source }]) => source).filter(({ collection }) => collection === 'earnings');
  await phone.services.session.signIn(USER_ID);
  await screen.findByText('No offers right now');
  expect(listSources()).toEqual([]);

  await openTab('Earnings');
  await screen.findByLabelText(/^This month, £/);

  expect(listSources()).toMatchObject([{ limit: FIRST_PAGE_SIZE }]);
});

test('scrolling to the end loads the next page', async () => {
  await launchOnEarnings(buildHistory(FIRST_PAGE_SIZE + 1));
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
  await launchOnEarnings([
    ...buildHistory(FIRST_PAGE_SIZE),
    buildEarningOfAmount(7000, { payment_status: 'disputed', completed_at: NOW_MS - HOUR_MS }),
  ]);

  await selectFilter('Disputed');

  await waitFor(() => expect(getEarningRows()).toEqual(['£70.00, Disputed']));
});

test('a filter with no match names the status', async () => {
  await launchOnEarnings([buildEarningOfAmount(7000)]);

  await selectFilter('Paid');

  expect(await screen.findByText('No paid earnings')).toBeOnTheScreen();
});

test('a row follows its payment status', async () => {
  const { server } = await launchOnEarnings([buildEarningOfAmount(7000, { id: 'earning' })]);
  await screen.findByLabelText(/£70\.00, Pending$/);

  server.updateDocument('earnings/earning', { payment_status: 'paid' });

  expect(await screen.findByLabelText(/£70\.00, Paid$/)).toBeOnTheScreen();
});

test('an open breakdown follows the payment status', async () => {
  const { server } = await launchOnEarnings([buildEarningOfAmount(7000, { id: 'earning' })]);
  await pressButton(/£70\.00, Pending$/);
  await screen.findByText('Waiting for your operator to approve it.');

  server.updateDocument('earnings/earning', { payment_status: 'paid' });

  expect(await screen.findByText(/^Your operator marked this as paid/)).toBeOnTheScreen();
});

test('an unreadable earning gives a warning until it is repaired', async () => {
  const { server } = await launchOnEarnings([buildEarningOfAmount(8550, { id: 'earning', payment_status: 'unknown' })]);
  await screen.findByText(/^Something in this list could not be shown/);

  server.updateDocument('earnings/earning', { payment_status: 'paid' });

  expect(await screen.findByLabelText(/£85\.50, Paid$/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Something in this list could not be shown/)).not.toBeOnTheScreen();
});

test('a failed listener shows the error state, and recovers', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = launchSignedOut({ earnings: [buildEarningOfAmount(8550)] });
  await phone.services.session.signIn(USER_ID);
  await screen.findByText('No offers right now');
  phone.server.setIsReachable(false);
  await openTab('Earnings');

  phone.server.failListeners('earnings', 'internal');
  await screen.findByText('Couldn’t load this');
  phone.server.setIsReachable(true);

  expect(await screen.findByLabelText(/£85\.50, Pending$/)).toBeOnTheScreen();
  logError.mockRestore();
});
