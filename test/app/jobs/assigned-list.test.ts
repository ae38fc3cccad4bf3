import { HOUR_MS, MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { findRow, getRowLabels, launchSignedIn, openTab, selectSort } from '../../support/app';
import { advanceJourney, createAcceptedJourney, createTestDriver, createTestOwner } from '../../support/backend';
import { getOperatorTime } from './fixtures';

let owner, driver;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
});

async function openAssigned() {
  await launchSignedIn(driver);
  await openTab('Assigned');
}

async function bookTwoJourneysTomorrow() {
  await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(1, '11:15'), fare_minor: 7_000 });
  await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(1, '16:00'), fare_minor: 14_500 });
}

test('an empty list says "No assigned journeys"', async () => {
  await openAssigned();

  expect(await screen.findByText('No assigned journeys')).toBeOnTheScreen();
});

test('each day has a heading with its count and total', async () => {
  await bookTwoJourneysTomorrow();
  await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(2, '00:10'), fare_minor: 9_500 });

  await openAssigned();

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toHaveTextContent(/2 journeys · £215.00/);
  expect(await screen.findByText('1 journey · £95.00')).toBeOnTheScreen();
});

test('sorting by fare puts the highest first and removes the day headings', async () => {
  await bookTwoJourneysTomorrow();
  await openAssigned();

  await selectSort('Fare');

  await screen.findByText('Tomorrow, 11:15');
  expect(getRowLabels()).toEqual([expect.stringContaining('£145.00'), expect.stringContaining('£70.00')]);
  expect(screen.queryByText(/2 journeys/)).toBeNull();
});

test('only the next journey says when it can start', async () => {
  await bookTwoJourneysTomorrow();

  await openAssigned();

  expect(await findRow(/11:15/)).toHaveAccessibleName(/You can start tomorrow at 09:45$/);
  expect(await findRow(/16:00/)).toHaveAccessibleName(/Assigned$/);
});

test('a journey past its pickup time says that it is late', async () => {
  await createAcceptedJourney(owner, driver, { pickup_time: Date.now() - 10 * MINUTE_MS });

  await openAssigned();

  expect(await findRow(/Late: pickup was/)).toBeOnTheScreen();
});

test('a running trip is listed above an earlier journey', async () => {
  await createAcceptedJourney(owner, driver, { pickup_time: Date.now() - 2 * HOUR_MS });
  const runningJourney = await createAcceptedJourney(owner, driver);
  await advanceJourney(driver, runningJourney.id, 'en_route_pickup');

  await openAssigned();

  await findRow(/Late/);
  expect(getRowLabels()).toEqual([expect.stringContaining('En route'), expect.stringContaining('Late')]);
});

test('a journey with a reassignment request reads "Still yours until dispatch confirms"', async () => {
  const journey = await createAcceptedJourney(owner, driver);
  await driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });

  await openAssigned();

  expect(await findRow(/Still yours until dispatch confirms/)).toBeOnTheScreen();
});
