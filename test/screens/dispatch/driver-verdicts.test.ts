import { screen } from '@testing-library/react-native';

import { openJourneysQuery } from '@/api-client/queries/dispatch';

import { buildDestination, buildPickup, PLACES } from '../../support/places';
import { buildProfile, getOperatorTime, getRuntime, pressButton } from '../../support/screens';
import {
  buildAssignedJourney,
  buildDraft,
  findHeading,
  getChoiceLabels,
  launchOnJourney,
  flushUpdates,
} from './dispatch-fixtures';

/** From Gatwick to the Savoy, tomorrow from 14:00 to 15:00. */
function buildCandidate(overrides) {
  const route = { ...buildPickup(PLACES.gatwick), ...buildDestination(PLACES.savoy) };
  return buildDraft({ pickup_time: getOperatorTime(1, '14:00'), ...route, ...overrides });
}

/** Daniel's one-hour journey tomorrow, by default from the Savoy to Heathrow. */
function buildNeighbour(time, overrides) {
  return buildAssignedJourney({ pickup_time: getOperatorTime(1, time), ...overrides });
}

const findDriverChoice = (role = 'checkbox') => screen.findByRole(role, { name: /^Daniel Mensah/ });

test('a driver’s verdict follows their journeys while the list is open', async () => {
  const { server } = await launchOnJourney(buildCandidate());
  await pressButton('Offer');
  expect(await findDriverChoice()).toHaveAccessibleName('Daniel Mensah. Free. No conflict');

  for (const [time, overrides, expected] of [
    ['13:00', { duration_minutes: 240 }, 'Busy. Busy 13:00–17:00'],
    ['11:46', {}, 'Busy. Finishes 12:46 · about 1 h away'],
    ['11:45', {}, 'Free. Finishes 12:45 · about 1 h away'],
    ['12:40', buildDestination(PLACES.gatwick), 'Free. Finishes 13:40 · at the same place'],
    ['12:30', buildDestination(PLACES.unmapped), 'Free. Finishes 13:30 · drive time not known'],
    ['12:31', buildDestination(PLACES.unmapped), 'Busy. Finishes 13:31 · drive time not known'],
    ['17:00', buildPickup(PLACES.manchester), 'Busy. Next pickup 17:00 · about 3 h 55 min away'],
    ['17:00', buildPickup(PLACES.unmapped), 'Free. Next pickup 17:00 · drive time not known'],
    // A shift of 22 hours: rest is advice for the driver alone.
    ['16:00', { duration_minutes: 1200 }, 'Free. Next pickup 16:00 · at the same place'],
  ]) {
    server.setDocuments({ journeys: [buildNeighbour(time, { id: 'neighbour', ...overrides })] });
    await flushUpdates();
    expect(await findDriverChoice()).toHaveAccessibleName(`Daniel Mensah. ${expected}`);
  }
});

test('a driver whose trip has overrun is busy', async () => {
  const trip = buildAssignedJourney({ status: 'arrived_pickup', pickup_time: getOperatorTime(0, '07:20') });
  await launchOnJourney(buildDraft({ pickup_time: getOperatorTime(0, '09:45') }), { journeys: [trip] });

  await pressButton('Offer');

  expect(await findDriverChoice()).toHaveAccessibleName('Daniel Mensah. Busy. On a trip until about 10:01');
});

test('a journey that is late to start is not said to finish at its booked time', async () => {
  const lateJourney = buildAssignedJourney({ pickup_time: getOperatorTime(0, '07:30') });
  await launchOnJourney(buildDraft({ pickup_time: getOperatorTime(0, '10:30') }), { journeys: [lateJourney] });

  await pressButton('Offer');

  expect(await findDriverChoice()).toHaveAccessibleName(/Late to start their 07:30 journey/);
});

test.each([
  ['Offer', 'checkbox', {}, ['Eleanor Hart', 'Sofia Marchetti', 'Daniel Mensah']],
  ['Assign', 'radio', {}, ['Eleanor Hart', 'Sofia Marchetti', 'Daniel Mensah']],
  [
    'Reassign',
    'radio',
    { status: 'assigned', driver_id: 'sofia' },
    ['Nobody for now', 'Eleanor Hart', 'Daniel Mensah'],
  ],
])('%s lists the other drivers with access, free ones first', async (action, role, overrides, expectedNames) => {
  await launchOnJourney(buildCandidate(overrides), { journeys: [buildNeighbour('14:30')] });

  await pressButton(action);
  await findHeading('Busy');

  expect(getChoiceLabels(role).map((label) => label.split('.')[0])).toEqual(expectedNames);
});

test('Select all takes the free drivers only, and then clears them', async () => {
  await launchOnJourney(buildCandidate(), { journeys: [buildNeighbour('14:30')] });
  await pressButton('Offer');

  await pressButton('Select all 2');

  expect(await findDriverChoice()).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Offer to 2 drivers' })).toBeEnabled();
  await pressButton('Clear all 2');
  expect(screen.getByText('Choose at least one driver')).toBeOnTheScreen();
});

test('nobody is listed as free while the journeys load', async () => {
  const phone = await launchOnJourney(buildCandidate());
  getRuntime(phone).listeners.setData(openJourneysQuery, undefined);
  await flushUpdates();

  await pressButton('Offer');

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  expect(getChoiceLabels('checkbox')).toEqual([]);
});

test('when a journey cannot be read, known conflicts stay and nobody is called free', async () => {
  const unreadableJourney = { ...buildNeighbour('14:00', { driver_id: 'sofia' }), duration_minutes: 'long' };
  await launchOnJourney(buildCandidate(), { journeys: [buildNeighbour('14:30'), unreadableJourney] });

  await pressButton('Offer');
  await findHeading('Busy');

  expect(getChoiceLabels('checkbox')).toEqual([
    'Eleanor Hart. Not checked against their journeys',
    'Sofia Marchetti. Not checked against their journeys',
    'Daniel Mensah. Busy. Busy 14:30–15:30',
  ]);
});

test('drivers who share a name are told apart by e-mail address', async () => {
  await launchOnJourney(buildCandidate(), { profiles: [buildProfile({ id: 'namesake' })] });

  await pressButton('Assign');

  expect(await screen.findByText('namesake@example.com')).toBeOnTheScreen();
  expect(screen.queryByText('sofia@example.com')).toBeNull();
});
