import { DAY_MS, listFieldChanges } from '@landau/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  advanceTime,
  buildJourney,
  buildNotice,
  findRow,
  getOperatorTime,
  getRowLabels,
  getRuntime,
  launchOnData,
  NOW_MS,
  openTab,
  pressButton,
  USER_ID,
} from '../../support/screens';

let phone, server;

beforeEach(async () => {
  const journeys = [
    buildJourney({
      id: 'savoy',
      pickup_time: getOperatorTime(2, '07:30'),
      notes: 'Flight leaves at 19:05 from gate 4',
    }),
    buildJourney({ id: 'shard', pickup_time: getOperatorTime(3, '07:30'), pickup_address: 'The Shard' }),
  ];
  phone = await launchOnData({ journeys });
  ({ server } = phone);
  await openTab('Assigned');
  await findRow(/The Savoy/);
});

/** Commits `fields` to a journey with the notice that the server writes. */
async function commitChange(fields, noticeFields, journeyId = 'savoy') {
  await advanceTime(1);
  const previous = server.getDocument(`journeys/${journeyId}`);
  const journey = { ...previous, ...fields, updated_at: Date.now() };
  const notice = buildNotice(journey, { changes: listFieldChanges(previous, journey), ...noticeFields });
  server.setDocuments({ journeys: [journey], changeNotices: [notice] });
  return notice;
}

const movePickup = (time) => commitChange({ pickup_time: getOperatorTime(2, time) });
const cancelJourney = (journeyId) => commitChange({ status: 'cancelled' }, { notice_type: 'cancelled' }, journeyId);
const removeJourney = () => commitChange({ driver_id: 'other' }, { notice_type: 'removed' });
const assignJourney = () => commitChange({ driver_id: USER_ID }, { notice_type: 'assigned' });
const findAcknowledgeButton = (title) => screen.findByLabelText(new RegExp(`^Got it: ${title}`));
const listAcknowledgedIds = () => server.api.writeAcknowledgement.mock.calls.flat();

test('two moves of a pickup show as one notice, and mark the row and the tab', async () => {
  await movePickup('10:00');
  await movePickup('06:00');

  expect(await screen.findByText('07:30 → 06:00')).toBeOnTheScreen();
  expect(await findRow(/06:00.*Changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Assigned, 1 change to read')).toBeOnTheScreen();
});

test('one "Got it" acknowledges both moves', async () => {
  const notices = [await movePickup('10:00'), await movePickup('06:00')];
  await screen.findByText('07:30 → 06:00');

  await pressButton(/^Got it/);

  await waitFor(() => expect(listAcknowledgedIds()).toEqual(notices.map(({ id }) => id)));
  expect(screen.queryByText('Got it')).toBeNull();
});

test('a reversal reads "Changed back to 07:30"', async () => {
  await movePickup('10:00');
  await movePickup('07:30');

  expect(await screen.findByText('Changed back to 07:30')).toBeOnTheScreen();
});

test.each([
  [{ fare_minor: 14_000 }, 'Fare changed from £125.00 to £140.00'],
  [{ flight_number: 'BA178' }, 'Flight changed from None to BA178'],
  [{ journey_type: 'hourly' }, 'Type changed from Transfer to Hourly hire'],
  [{ sign_name: 'Mr Okafor' }, 'Name sign changed from None to Mr Okafor'],
])('an edit of %j reads %j', async (fields, expectedLabel) => {
  await commitChange(fields);

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('an edited note marks only its changed words', async () => {
  await commitChange({ notes: 'Flight leaves at 18:20 from gate 4' });

  expect(await screen.findByText('Flight leaves at 19:05 18:20 from gate 4')).toBeOnTheScreen();
  expect(screen.getByText('19:05')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('an edit of the coordinates alone says that the map position changed', async () => {
  await commitChange({ pickup_lat: 51.5, pickup_lng: -0.13 });

  expect(await screen.findByText('Pickup map position changed')).toBeOnTheScreen();
});

test('a change of a field that this version does not know reads "Details changed"', async () => {
  await commitChange({}, { changes: [{ field: 'stops', old_value: [], new_value: ['Soho'] }] });

  expect(await screen.findByText('Details changed')).toBeOnTheScreen();
});

test.each([
  ['New journey assigned', [assignJourney], 2],
  ['Journey cancelled', [assignJourney, cancelJourney], 1],
  ['Journey no longer yours', [assignJourney, removeJourney], 1],
  ['Journey is yours again', [removeJourney, assignJourney], 2],
  ['Dispatch still needs you', [() => commitChange({}, { notice_type: 'assigned', cause: 'request_declined' })], 2],
])('%j is the only notice after its actions', async (expectedTitle, actions, expectedRowCount) => {
  for (const runAction of actions) await runAction();

  await findAcknowledgeButton(expectedTitle);

  expect(screen.getAllByText('Got it')).toHaveLength(1);
  expect(getRowLabels()).toHaveLength(expectedRowCount);
});

test('a tap on "Got it" just as a cancellation takes its position acknowledges nothing', async () => {
  await movePickup('10:00');
  await findAcknowledgeButton('Journey changed');
  await advanceTime(2000);

  await cancelJourney();
  fireEvent.press(await findAcknowledgeButton('Journey cancelled'));
  await advanceTime(2000);

  expect(listAcknowledgedIds()).toEqual([]);
});

test('a notice opens its journey', async () => {
  await movePickup('10:00');

  await pressButton(/^Journey changed/);

  expect(await screen.findByRole('button', { name: 'Start trip' })).toBeOnTheScreen();
});

describe('notices of several journeys', () => {
  beforeEach(async () => {
    await movePickup('10:00');
    await cancelJourney('shard');
    await pressButton('2 changes from dispatch, 1 cancelled');
  });

  test('fold into a line that opens "Changes from dispatch"', async () => {
    await screen.findByRole('heading', { name: 'Changes from dispatch' });

    expect(await screen.findAllByText('Got it')).toHaveLength(2);
  });

  test('lose only one to a double tap on "Got it"', async () => {
    await pressButton(/^Got it: Journey cancelled/);
    await advanceTime(200);
    fireEvent.press(await findAcknowledgeButton('Journey changed'));
    await advanceTime(2000);

    expect(listAcknowledgedIds()).toHaveLength(1);
  });

  test('ignore "Got it" on a card that moves because the card above it changes', async () => {
    await commitChange({ fare_minor: 9_500, passengers: 3 });
    await advanceTime(2000);

    await cancelJourney();
    await findAcknowledgeButton('Journey cancelled, Sun 10 Jan');
    fireEvent.press(await findAcknowledgeButton('Journey cancelled, Mon 11 Jan'));
    await advanceTime(2000);

    expect(listAcknowledgedIds()).toEqual([]);
  });
});

test('a notice in view gives a haptic and no toast', async () => {
  await movePickup('10:00');
  await findAcknowledgeButton('Journey changed');
  await advanceTime(1000);

  expect(phone.haptics.playFeedback.mock.calls).toEqual([['warning']]);
  expect(screen.queryByLabelText(/^Journey changed\./)).toBeNull();
});

test('a notice out of view has a toast that names its journey and opens it', async () => {
  await openTab('Settings');
  await cancelJourney();

  await pressButton('Journey cancelled. Sun 10 Jan, 07:30 · The Savoy');

  expect(await findAcknowledgeButton('Journey cancelled')).toBeOnTheScreen();
});

test('an unacknowledged notice survives an offline restart', async () => {
  await movePickup('10:00');
  await findAcknowledgeButton('Journey changed');
  await phone.killApp();
  phone.setAirplaneMode(true);

  phone.launchApp();
  await openTab('Assigned');

  expect(await screen.findByText('07:30 → 10:00')).toBeOnTheScreen();
});

test('the notice of a journey of last week is not downloaded', async () => {
  const oldNotice = buildNotice(buildJourney({ pickup_time: NOW_MS - 7 * DAY_MS }), { notice_type: 'cancelled' });
  server.setDocuments({ changeNotices: [oldNotice] });
  const { listeners, queries } = getRuntime(phone);

  expect(listeners.getData(queries.changeNotices)).toEqual([]);
});
