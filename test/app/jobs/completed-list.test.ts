import { DAY_MS } from '@landau/domain';
import { waitFor } from '@testing-library/react-native';

import { findRow, getRowLabels, launchSignedIn, openTab, scrollList, selectSort } from '../../support/app';
import { createTestDriver } from '../../support/backend';
import { writeClosedJourney } from './fixtures';

let driver;

beforeEach(async () => {
  driver = await createTestDriver();
});

/** An older journey has a higher fare. */
function writePastJourney(ageInDays, status = 'completed') {
  const pickupTimeMs = Date.now() - ageInDays * DAY_MS;
  return writeClosedJourney(driver, status, {
    pickup_address: `Gate ${ageInDays}`,
    pickup_time: pickupTimeMs,
    fare_minor: ageInDays * 100,
  });
}

function writePastJourneys(journeyCount) {
  return Promise.all(Array.from({ length: journeyCount }, (_, index) => writePastJourney(index + 1)));
}

async function openCompleted() {
  const phone = await launchSignedIn(driver);
  await openTab('Completed');
  return phone;
}

test('the list is newest first, and marks a cancelled journey', async () => {
  await Promise.all([writePastJourney(3), writePastJourney(1), writePastJourney(2, 'cancelled')]);

  await openCompleted();

  await findRow(/Gate 3/);
  expect(getRowLabels()).toEqual([
    expect.stringMatching(/Gate 1 .*Completed$/),
    expect.stringMatching(/Gate 2 .*Cancelled$/),
    expect.stringMatching(/Gate 3 .*Completed$/),
  ]);
});

test('scrolling to the end of the first page loads the next', async () => {
  await writePastJourneys(28);
  await openCompleted();
  await findRow(/Gate 1 to/);

  scrollList(20);

  expect(await findRow(/Gate 28 to/)).toBeOnTheScreen();
});

test('sorting by fare covers journeys beyond the loaded page', async () => {
  await writePastJourneys(28);
  await openCompleted();

  await selectSort('Fare');

  await waitFor(() => expect(getRowLabels()[0]).toContain('Gate 28 to'));
});

test('sorting by fare offline sorts the stored page', async () => {
  await writePastJourneys(3);
  const phone = await openCompleted();
  await findRow(/Gate 1 to/);
  phone.setAirplaneMode(true);

  await selectSort('Fare');

  await waitFor(() => expect(getRowLabels()[0]).toContain('Gate 3 to'));
});
