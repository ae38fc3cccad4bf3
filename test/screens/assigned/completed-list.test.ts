import { DAY_MS } from '@landau/domain';
import { screen, waitFor } from '@testing-library/react-native';

import {
  buildJourney,
  findRow,
  getRowLabels,
  launchOnData,
  NOW_MS,
  openTab,
  pressButton,
  scrollList,
  selectSort,
} from '../../support/screens';

/** An older journey has a higher fare. */
function buildPastJourney(ageInDays, status = 'completed') {
  return buildJourney({
    status,
    pickup_address: `Pier ${ageInDays}`,
    pickup_time: NOW_MS - ageInDays * DAY_MS,
    fare_minor: Math.abs(ageInDays) * 100,
  });
}

const buildPastJourneys = (journeyCount) =>
  Array.from({ length: journeyCount }, (_, index) => buildPastJourney(index + 1));

async function openCompleted(journeys) {
  const phone = await launchOnData({ journeys });
  await openTab('Completed');
  await findRow(/Pier 1 to/);
  return phone;
}

test('the list is newest first, and marks a cancelled journey', async () => {
  await openCompleted([buildPastJourney(3), buildPastJourney(1), buildPastJourney(2, 'cancelled')]);

  expect(getRowLabels()).toEqual([
    expect.stringMatching(/Pier 1 .*Completed$/),
    expect.stringMatching(/Pier 2 .*Cancelled$/),
    expect.stringMatching(/Pier 3 .*Completed$/),
  ]);
});

test('only a cancelled fare is struck through', async () => {
  await openCompleted([buildPastJourney(1), buildPastJourney(2, 'cancelled')]);

  expect(screen.getByText('£2.00')).toHaveStyle({ textDecorationLine: 'line-through' });
  expect(screen.getByText('£1.00')).not.toHaveStyle({ textDecorationLine: 'line-through' });
});

test('a cancelled future journey is folded, so it does not top the list', async () => {
  await openCompleted([buildPastJourney(1), buildPastJourney(-9, 'cancelled')]);
  expect(getRowLabels()).toHaveLength(1);

  await pressButton('1 journey cancelled in advance');

  expect(await findRow(/Sun 17 Jan.*Cancelled/)).toBeOnTheScreen();
});

test('scrolling to the end of the first page loads the next', async () => {
  await openCompleted(buildPastJourneys(28));

  await scrollList(20);

  expect(await findRow(/Pier 28 to/)).toBeOnTheScreen();
});

test('sorting by fare covers journeys beyond the loaded page', async () => {
  await openCompleted(buildPastJourneys(28));

  await selectSort('Fare');

  await waitFor(() => expect(getRowLabels()[0]).toContain('Pier 28 to'));
});

test('sorting by fare offline sorts the stored page', async () => {
  const phone = await openCompleted(buildPastJourneys(3));
  phone.setAirplaneMode(true);

  await selectSort('Fare');

  await waitFor(() => expect(getRowLabels()[0]).toContain('Pier 3 to'));
});
