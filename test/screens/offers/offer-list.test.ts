import { DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';

import {
  advanceTime,
  buildOffer,
  findRow,
  getOperatorTime,
  getRowLabels,
  launchOnData,
  NOW_MS,
  openTab,
  pressButton,
  scrollList,
  selectSort,
  USER_ID,
} from '../../support/screens';

// The preset's text scale is 2, at which a row has no icon.
beforeAll(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } }));

test('a row reads as one sentence with the times, route, flight, vehicle, fare and time left', async () => {
  const fields = {
    pickup_time: getOperatorTime(1, '06:00'),
    pickup_address: "Flat 2, 14 St John's Wood Rd, London",
    flight_number: 'BA178',
  };

  await launchOnData({ offers: [buildOffer({ ...fields, expires_at: NOW_MS + 119 * MINUTE_MS })] });

  expect(await findRow()).toHaveAccessibleName(
    "Tomorrow, 06:00, until 07:00, 14 St John's Wood Rd to Heathrow Terminal 5, Flight BA178, Executive, 2 passengers, £125.00, 1 h 59 min left",
  );
});

test('a row shows the town and postcode of each address', async () => {
  await launchOnData({
    offers: [
      buildOffer({
        pickup_address: '1 Curzon Street, London W1J 5HD',
        dest_address: '16 Peter Street, Manchester M60 2DS',
      }),
    ],
  });

  expect(await findRow()).toHaveTextContent(/1 Curzon Street.*London W1J 5HD.*16 Peter Street.*Manchester M60 2DS/);
});

test('an hourly hire with no destination reads "As directed"', async () => {
  await launchOnData({
    offers: [
      buildOffer({ journey_type: 'hourly', dest_address: '', dest_lat: null, dest_lng: null, duration_minutes: 240 }),
    ],
  });

  expect(await findRow(/The Savoy, as directed/)).toHaveTextContent(/As directed, 4 h/);
});

test.each([
  [{}, 'car-sport'],
  [{ flight_number: 'BA178' }, 'airplane'],
  [{ journey_type: 'hourly' }, 'time'],
])('the row of an offer with %j has the icon %s', async (fields, expectedIcon) => {
  await launchOnData({ offers: [buildOffer(fields)] });

  expect((await findRow()).findAllByProps({ name: expectedIcon })).not.toHaveLength(0);
});

test('a row says that its pickup time has passed', async () => {
  await launchOnData({ offers: [buildOffer({ pickup_time: NOW_MS - 20 * MINUTE_MS })] });

  expect(await findRow(/The pickup time has passed/)).toBeOnTheScreen();
});

describe('sorting', () => {
  const buildOffers = () =>
    [
      ['Alpha', 5, 2, 100],
      ['Bravo', 6, 3, 300],
      ['Charlie', 27, 1, 200],
    ].map(([pickup_address, pickupHours, expiryHours, fare_minor]) =>
      buildOffer({
        pickup_address,
        fare_minor,
        pickup_time: NOW_MS + pickupHours * HOUR_MS,
        expires_at: NOW_MS + expiryHours * HOUR_MS,
      }),
    );
  const expectOrder = (names) =>
    waitFor(() => expect(getRowLabels()).toEqual(names.map((name) => expect.stringContaining(name))));

  test.each([
    ['Pickup time', ['Alpha', 'Bravo', 'Charlie']],
    ['Offer expiry', ['Charlie', 'Alpha', 'Bravo']],
    ['Fare', ['Bravo', 'Charlie', 'Alpha']],
  ])('by %s orders the offers %j', async (sortLabel, expectedOrder) => {
    await launchOnData({ offers: buildOffers() });

    await selectSort(sortLabel);

    await expectOrder(expectedOrder);
  });

  test('by pickup time groups the offers by day', async () => {
    await launchOnData({ offers: buildOffers() });

    expect(await screen.findByRole('heading', { name: 'Today' })).toHaveTextContent(/2 offers/);
    expect(screen.getByRole('heading', { name: 'Tomorrow' })).toHaveTextContent(/1 offer/);
  });

  test('survives a restart', async () => {
    const phone = await launchOnData({ offers: buildOffers() });
    await selectSort('Fare');

    await phone.killApp();
    phone.launchApp();

    await expectOrder(['Bravo', 'Charlie', 'Alpha']);
  });

  test('by expiry is only for Offers', async () => {
    await launchOnData();
    await selectSort('Offer expiry');

    await openTab('Assigned');
    await pressButton('Sort by Pickup time');

    expect(await screen.findAllByRole('radio')).toHaveLength(2);
  });
});

test('each of 200 offers shows its own time left after scrolling and after sorting by fare', async () => {
  const offers = Array.from({ length: 200 }, (_, index) => index + 2).map((dayCount) =>
    buildOffer({
      pickup_address: `Pier ${dayCount}`,
      pickup_time: NOW_MS + dayCount * DAY_MS,
      expires_at: NOW_MS + dayCount * DAY_MS + HOUR_MS,
      fare_minor: dayCount * 100,
    }),
  );
  await launchOnData({ offers });
  await findRow(/Pier 2 to/);

  await scrollList(200);
  await findRow(/Pier 104 to/);
  const scrolledLabels = getRowLabels();
  await selectSort('Fare');
  await findRow(/Pier 201 to/);

  for (const label of [...scrolledLabels, ...getRowLabels()]) expect(label).toMatch(/Pier (\d+) to .* \1 days left$/);
});

describe('Recently closed', () => {
  test("lists the last day's offers with why each went, once unfolded", async () => {
    const buildClosedOffer = (ageMs, fields) => buildOffer({ closed_at: NOW_MS - ageMs, ...fields });
    await launchOnData({
      offers: [
        buildClosedOffer(HOUR_MS, { state: 'withdrawn', withdrawal_reason: 'journey_assigned' }),
        buildClosedOffer(20 * HOUR_MS, { state: 'declined' }),
        buildClosedOffer(25 * HOUR_MS, { state: 'expired' }),
      ],
    });
    expect(screen.queryByText(/^Closed/)).toBeNull();

    await pressButton('Recently closed');

    expect((await screen.findAllByText(/^Closed/)).map(({ props }) => props.children)).toEqual([
      'Closed at 08:00. The journey went to another driver.',
      'Closed yesterday at 13:00. You declined this offer.',
    ]);
  });

  test('takes an offer when it expires, with no message from the server', async () => {
    await launchOnData({ offers: [buildOffer({ expires_at: NOW_MS + 5000 })] });
    await pressButton('Recently closed');

    await advanceTime(5000);

    expect(await screen.findByText(/The time to answer ran out/)).toBeOnTheScreen();
    expect(screen.getByText('No offers right now')).toBeOnTheScreen();
  });
});

test('pull to refresh checks the connection, and ends when the server has answered', async () => {
  const { server } = await launchOnData();
  const isRefreshing = () => screen.UNSAFE_getByType(RefreshControl).props.refreshing;
  server.api.pingFirestore.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1000)));

  act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  await waitFor(() => expect(isRefreshing()).toBe(true));
  await waitFor(() => expect(isRefreshing()).toBe(false));
});

test('an offer that fails its schema is left out, and the list says so', async () => {
  await launchOnData({
    offers: [buildOffer({ pickup_address: 'The Shard' }), buildOffer({ expires_at: 'malformed' })],
  });

  expect(await findRow(/The Shard/)).toBeOnTheScreen();
  expect(screen.getByText(/^Something in this list could not be shown/)).toBeOnTheScreen();
});

describe('with errors that the app logs', () => {
  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => console.error.mockRestore());

  test('a failed listener keeps its rows, says so, and recovers', async () => {
    const { server } = await launchOnData({ offers: [buildOffer()] });

    server.failListeners('offers', 'internal');

    await screen.findByText(/^This list may be out of date/);
    expect(getRowLabels()).toHaveLength(1);
    await waitFor(() => expect(screen.queryAllByText(/^This list may be out of date/).length).toBe(0));
  });

  test('a corrupt stored list is replaced from the server', async () => {
    const phone = await launchOnData({ offers: [buildOffer()] });
    await phone.killApp();
    await phone.storage.setItem(`landau/users/${USER_ID}/offers`, '{"format_version":1,"val');

    phone.launchApp();

    expect(await findRow(/The Savoy/)).toBeOnTheScreen();
  });
});
