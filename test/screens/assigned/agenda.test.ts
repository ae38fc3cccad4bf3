import { HOUR_MS, MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildJourney,
  findRow,
  getOperatorTime,
  getRowLabels,
  launchOnData,
  NOW_MS,
  openTab,
  pressButton,
  selectSort,
} from '../../support/screens';

const buildJourneyAt = (dayOffset, time, overrides) =>
  buildJourney({ pickup_time: getOperatorTime(dayOffset, time), ...overrides });
const buildTomorrow = () => [
  buildJourneyAt(1, '11:15', { fare_minor: 7_000 }),
  buildJourneyAt(1, '16:00', { fare_minor: 14_500 }),
];

async function openAssigned(journeys) {
  const phone = await launchOnData({ journeys });
  await openTab('Assigned');
  return phone;
}

test('an empty list says "No assigned journeys"', async () => {
  await openAssigned([]);

  expect(await screen.findByText('No assigned journeys')).toBeOnTheScreen();
});

test('each day has a heading with its span, count and total', async () => {
  await openAssigned([...buildTomorrow(), buildJourneyAt(2, '09:10', { fare_minor: 9_500 })]);

  expect(await screen.findByRole('heading', { name: 'Tomorrow' })).toHaveTextContent(
    /11:15–17:00 · 2 journeys · £215.00/,
  );
  expect(screen.getByText('09:10–10:10 · 1 journey · £95.00')).toBeOnTheScreen();
});

test('the span of a day with a 24-hour hire names the day on which it ends', async () => {
  await openAssigned([buildJourneyAt(1, '11:15', { duration_minutes: 24 * 60 })]);

  expect(await screen.findByText(/^11:15–Sun 10 Jan, 11:15 · 1 journey/)).toBeOnTheScreen();
});

test('the drive and the time to leave are between journeys, also across midnight but not across a rest', async () => {
  await openAssigned([...buildTomorrow(), buildJourneyAt(2, '00:10'), buildJourneyAt(3, '09:00')]);

  const gapTexts = (await screen.findAllByText(/leave by/)).map(({ props }) => props.children);

  expect(gapTexts).toEqual(['About 50 min drive · leave by 14:55', 'About 50 min drive · leave by 23:05']);
});

test('both journeys of a conflict name it', async () => {
  await openAssigned([buildJourneyAt(1, '14:30'), buildJourneyAt(1, '16:00')]);

  await screen.findByText('30 min for a drive of about 50 min');

  expect(getRowLabels()).toEqual([
    expect.stringContaining('You could be late for your 16:00 pickup'),
    expect.stringContaining('You could be late for this pickup'),
  ]);
});

test('a long shift has a warning that counts its completed journeys', async () => {
  await openAssigned([
    buildJourneyAt(0, '05:00', { status: 'completed' }),
    buildJourneyAt(0, '13:00'),
    buildJourneyAt(0, '20:00'),
  ]);

  expect(await screen.findByText('16 h from 05:00 today with no 8-hour rest')).toBeOnTheScreen();
});

describe('the strip of days', () => {
  test('says how full each day is', async () => {
    await openAssigned(buildTomorrow());

    expect(await screen.findByLabelText('Saturday 9 January, 2 journeys')).toBeEnabled();
    expect(screen.getByLabelText('Sunday 10 January, no journeys')).toBeDisabled();
  });

  test('jumps to a day of a later week', async () => {
    const journeys = Array.from({ length: 9 }, (_, dayOffset) =>
      ['11:00', '15:00', '19:00'].map((time) => buildJourneyAt(dayOffset, time)),
    ).flat();
    // An animated scroll needs the native scroll events that the test renderer lacks.
    AccessibilityInfo.isReduceMotionEnabled.mockResolvedValueOnce(true);
    await openAssigned(journeys);

    await pressButton('Saturday 16 January, 3 journeys');

    expect(await findRow(/Sat 16 Jan, 11:00/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Saturday 16 January, 3 journeys')).toBeSelected();
  });

  describe('after a jump', () => {
    const FIRST_DAY = { name: 'Saturday 9 January, 2 journeys', selected: true };
    let server;

    beforeEach(async () => {
      ({ server } = await openAssigned([...buildTomorrow(), buildJourneyAt(3, '10:00', { id: 'monday' })]));
      await pressButton('Monday 11 January, 1 journey');
    });

    test('selects the first day when a sort returns the list to its top', async () => {
      await selectSort('Fare');
      await selectSort('Pickup time');

      expect(await screen.findByRole('button', FIRST_DAY)).toBeOnTheScreen();
    });

    test('selects the day in view when the chosen day loses its last journey', async () => {
      server.updateDocument('journeys/monday', { status: 'cancelled' });

      expect(await screen.findByRole('button', FIRST_DAY)).toBeOnTheScreen();
    });
  });
});

test('sorting by fare puts the highest first and removes the day headings', async () => {
  await openAssigned(buildTomorrow());

  await selectSort('Fare');

  await findRow(/11:15/);
  expect(getRowLabels()).toEqual([expect.stringContaining('£145.00'), expect.stringContaining('£70.00')]);
  expect(screen.queryByText(/2 journeys/)).toBeNull();
});

test('only the next journey says when it can start', async () => {
  await openAssigned(buildTomorrow());

  expect(await findRow(/11:15/)).toHaveAccessibleName(/You can start tomorrow at 09:45$/);
  expect(await findRow(/16:00/)).toHaveAccessibleName(/Assigned$/);
});

test.each([
  [{ pickup_time: NOW_MS + HOUR_MS }, 'Ready to start'],
  [{ pickup_time: NOW_MS - 10 * MINUTE_MS }, 'Late: pickup was at 08:50'],
  [{ reassignment_request: { reason: 'Flat tyre', requested_at: NOW_MS } }, 'Still yours until dispatch confirms'],
])('the row of a journey with %j reads %j', async (overrides, expected) => {
  await openAssigned([buildJourney(overrides)]);

  expect(await findRow(new RegExp(expected))).toBeOnTheScreen();
});

test('a running trip is listed above an earlier journey', async () => {
  await openAssigned([
    buildJourney({ pickup_time: NOW_MS - 2 * HOUR_MS }),
    buildJourney({ status: 'en_route_pickup' }),
  ]);

  await findRow(/Late/);

  expect(getRowLabels()).toEqual([expect.stringContaining('En route'), expect.stringContaining('Late')]);
});
