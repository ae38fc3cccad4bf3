import { DAY_MS, HOUR_MS, MINUTE_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  findRow,
  getRowLabels,
  getRuntime,
  launchSignedIn,
  openTab,
  pressButton,
  scrollList,
  selectSort,
} from '../../support/app';
import { createOfferedJourney, createTestDriver, createTestOwner } from '../../support/backend';
import { getOperatorTime, writeOffer, writeOffers } from './fixtures';

let driver;

beforeEach(async () => {
  driver = await createTestDriver();
});

test('a row reads as one sentence with the time, route, vehicle, fare and time left', async () => {
  await writeOffer(driver, {
    pickup_time: getOperatorTime(1, '06:00'),
    pickup_address: "Flat 2, 14 St John's Wood Rd, London",
    expires_at: Date.now() + 3.4 * HOUR_MS,
  });

  await launchSignedIn(driver);

  expect(await findRow()).toHaveAccessibleName(
    "Tomorrow, 06:00, 14 St John's Wood Rd to Heathrow Terminal 5, Executive, 2 passengers, £125.00, 3 h left",
  );
});

test.each([
  ['Pickup time', ['Alpha', 'Bravo', 'Charlie']],
  ['Offer expiry', ['Charlie', 'Alpha', 'Bravo']],
  ['Fare', ['Bravo', 'Charlie', 'Alpha']],
])('sorting by %s orders the offers %j', async (sortLabel, expectedOrder) => {
  const addHours = (hourCount) => Date.now() + hourCount * HOUR_MS;
  await writeOffer(driver, {
    pickup_address: 'Alpha',
    pickup_time: addHours(5),
    expires_at: addHours(2),
    fare_minor: 100,
  });
  await writeOffer(driver, {
    pickup_address: 'Bravo',
    pickup_time: addHours(6),
    expires_at: addHours(3),
    fare_minor: 300,
  });
  await writeOffer(driver, {
    pickup_address: 'Charlie',
    pickup_time: addHours(7),
    expires_at: addHours(1),
    fare_minor: 200,
  });
  await launchSignedIn(driver);

  await selectSort(sortLabel);

  await waitFor(() => expect(getRowLabels()).toEqual(expectedOrder.map((name) => expect.stringContaining(name))));
});

test('only Offers can be sorted by expiry', async () => {
  await launchSignedIn(driver);
  await selectSort('Offer expiry');

  await openTab('Assigned');
  await pressButton('Sort by Pickup time');

  expect(await screen.findAllByRole('radio')).toHaveLength(2);
});

test('each of 200 offers shows its own time left after scrolling and after sorting by fare', async () => {
  const dayCounts = Array.from({ length: 200 }, (_, index) => index + 2);
  await writeOffers(
    driver,
    dayCounts.map((dayCount) => ({
      pickup_address: `Gate ${dayCount}`,
      pickup_time: Date.now() + dayCount * HOUR_MS,
      expires_at: Date.now() + dayCount * DAY_MS + HOUR_MS,
      fare_minor: dayCount * 100,
    })),
  );
  await launchSignedIn(driver);
  await findRow(/Gate 2 to/);

  scrollList(100);
  await findRow(/Gate 104 to/);
  const scrolledLabels = getRowLabels();
  await selectSort('Fare');
  await findRow(/Gate 201 to/);

  for (const label of [...scrolledLabels, ...getRowLabels()]) expect(label).toMatch(/Gate (\d+) to .* \1 days left$/);
});

describe('an offer that arrives in the open app', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchSignedIn(driver);
    await screen.findByText('No offers right now');
    await createOfferedJourney(await createTestOwner(), [driver], { expires_at: Date.now() + 10 * MINUTE_MS });
  });

  test('appears in the list and in the tab badges', async () => {
    await findRow();

    expect(screen.getByLabelText('Offers, 1 offer')).toBeOnTheScreen();
    expect(screen.getByLabelText('Jobs, 1 offer')).toBeOnTheScreen();
  });

  test('gives a haptic and a screen reader announcement', async () => {
    await findRow();

    expect(phone.haptics.playFeedback).toHaveBeenCalledTimes(1);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^New offer: £125.00. The Savoy to Heathrow Terminal 5/),
    );
  });

  test('shows a toast that opens it', async () => {
    await pressButton(/^New offer: £125.00/);

    expect(await screen.findByRole('button', { name: 'Accept' })).toBeEnabled();
  });

  test('is not announced again after a reconnect', async () => {
    await findRow();

    await getRuntime(phone).connection.restartCheck();

    expect(phone.haptics.playFeedback).toHaveBeenCalledTimes(1);
  });
});
