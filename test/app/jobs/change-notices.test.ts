import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { findRow, launchSignedIn, openTab, pressButton } from '../../support/app';
import {
  createAcceptedJourney,
  createAssignedJourney,
  createTestDriver,
  createTestOwner,
  queryDocuments,
  readJourney,
  waitUntil,
} from '../../support/backend';
import { getOperatorTime } from './fixtures';

let owner, driver, journey, phone;

beforeEach(async () => {
  [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  journey = await createAcceptedJourney(owner, driver, { pickup_time: getOperatorTime(2, '16:45') });
  phone = await launchSignedIn(driver);
  await openTab('Assigned');
  await findRow();
});

async function callOnJourney(name, request) {
  const { version } = await readJourney(journey.id);
  return owner.call(name, { journey_id: journey.id, version, ...request });
}

const editJourney = (fields) => callOnJourney('updateJourney', { journey_fields: fields });
const findNotice = (title) => screen.findByRole('button', { name: new RegExp(`^Got it: ${title}`) });

function waitForAcknowledgedNotice() {
  return waitUntil(async () => {
    const notices = await queryDocuments('changeNotices', { driver_id: driver.id });
    return notices.find((notice) => notice.acknowledged_at !== null);
  });
}

test('a moved pickup shows the old and the new time, and marks the row and the tab', async () => {
  await editJourney({ pickup_time: getOperatorTime(2, '16:00') });

  expect(await screen.findByText('16:45 → 16:00')).toBeOnTheScreen();
  expect(await findRow(/16:00.*Changed by dispatch/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Assigned, 1 change to read')).toBeOnTheScreen();
});

test('an edit of several fields lists each one', async () => {
  await editJourney({ fare_minor: 14_000, notes: 'Child seat' });

  expect(await screen.findByText('Fare: £125.00 → £140.00')).toBeOnTheScreen();
  expect(screen.getByText('Notes: None → Child seat')).toBeOnTheScreen();
});

test('an edit of the coordinates alone says that the map point changed', async () => {
  await editJourney({ pickup_lat: 51.5, pickup_lng: -0.13 });

  expect(await findNotice('Pickup map point changed')).toBeOnTheScreen();
});

test('an assignment shows a notice', async () => {
  await createAssignedJourney(owner, driver);

  expect(await findNotice('New journey assigned')).toBeOnTheScreen();
});

test.each([
  ['cancelJourney', {}, 'Journey cancelled'],
  ['reassignJourney', { driver_id: null }, 'Journey no longer yours'],
])('%s replaces the row with a notice', async (callableName, request, expectedTitle) => {
  await callOnJourney(callableName, request);

  expect(await findNotice(expectedTitle)).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('£125.00')).toBeNull());
});

test('a new notice gives a toast and a haptic', async () => {
  await editJourney({ passengers: 3 });

  expect(await screen.findByLabelText(/^Passengers changed\. The Savoy/)).toBeOnTheScreen();
  expect(phone.haptics.playFeedback.mock.calls).toEqual([['warning']]);
});

test('an unacknowledged notice survives an offline restart', async () => {
  await editJourney({ passengers: 3 });
  await findNotice('Passengers changed');
  await phone.killApp();
  phone.setAirplaneMode(true);

  phone.launchApp();
  await openTab('Assigned');

  expect(await findNotice('Passengers changed')).toBeOnTheScreen();
});

test('"Got it" removes the notice and tells dispatch', async () => {
  await editJourney({ passengers: 3 });

  await pressButton(/^Got it/);

  expect(screen.queryByText('2 → 3')).toBeNull();
  expect(await waitForAcknowledgedNotice()).toMatchObject({ journey_id: journey.id });
});

test('an acknowledgement made offline reaches dispatch after a restart', async () => {
  await editJourney({ passengers: 3 });
  await findNotice('Passengers changed');
  phone.setAirplaneMode(true);
  await pressButton(/^Got it/);
  await phone.killApp();

  phone.setAirplaneMode(false);
  phone.launchApp();

  expect(await waitForAcknowledgedNotice()).toMatchObject({ journey_id: journey.id });
});

test('a double tap on "Got it" does not dismiss the next notice', async () => {
  await editJourney({ passengers: 3 });
  await editJourney({ fare_minor: 14_000 });
  await findNotice('Passengers changed');

  fireEvent.press(await findNotice('Fare changed'));
  fireEvent.press(screen.getByRole('button', { name: /^Got it: Passengers changed/ }));

  expect(screen.getByText('2 → 3')).toBeOnTheScreen();
});

test('accepting a journey again acknowledges the notice of its removal', async () => {
  await callOnJourney('reassignJourney', { driver_id: null });
  await findNotice('Journey no longer yours');
  await owner.call('offerJourney', { journey_id: journey.id, driver_ids: [driver.id] });

  await pressButton(/^New offer/);
  await pressButton('Accept');

  expect(await waitForAcknowledgedNotice()).toMatchObject({ notice_type: 'removed' });
});

test('a declined reassignment request does not read as a new journey', async () => {
  await driver.call('requestReassignment', { journey_id: journey.id, reason: 'Flat tyre' });

  await callOnJourney('reassignJourney', { driver_id: driver.id });

  expect(await findNotice('Dispatch still needs you on this journey')).toBeOnTheScreen();
});
