import { screen } from '@testing-library/react-native';

import { launchSignedIn, pressButton, waitUntilOnline } from '../../support/app';
import { createTestDriver, readDocument } from '../../support/backend';
import {
  emitFixes,
  launchOnJourney,
  openJourney,
  readPoints,
  waitForPointLatitudes,
  waitForServerStatus,
  waitForUpdateScope,
} from './trip-actions';

function signIn(phone, user) {
  return phone.services.session.signIn(JSON.stringify({ uid: user.id }));
}

async function restartHeadless(phone) {
  await phone.killApp();
  phone.startProcess();
}

const DISPATCH_ACTIONS = [
  ['cancellation', ({ callAsOwner }) => callAsOwner('cancelJourney')],
  ['reassignment', ({ callAsOwner }) => callAsOwner('reassignJourney', { driver_id: null, confirmation: 'REASSIGN' })],
  [
    'loss of authorisation',
    ({ owner, driver }) => owner.call('updateDriver', { driver_id: driver.id, authorised: false }),
  ],
];

test('Complete stops tracking, records no later point and creates a pending earning', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'on_board' });
  await screen.findByText('Sharing your location');
  const latitudes = await emitFixes(phone, 3);

  await pressButton('Complete');
  await emitFixes(phone, 3);

  await waitForUpdateScope(phone, null);
  await waitForServerStatus(journey.id, 'completed');
  await waitForPointLatitudes(journey.id, latitudes);
  expect(await readDocument(`earnings/${journey.id}`)).toMatchObject({
    payment_status: 'pending',
    amount_minor: 12_500,
  });
});

test.each([...DISPATCH_ACTIONS, ['sign-out', ({ phone }) => phone.services.session.signOut()]])(
  '%s stops tracking in the open app',
  async (_name, endTrip) => {
    const scenario = await launchOnJourney({ status: 'en_route_pickup' });

    await endTrip(scenario);

    await waitForUpdateScope(scenario.phone, null);
  },
);

test.each(DISPATCH_ACTIONS)('%s stops headless tracking at the next fix', async (_name, endTrip) => {
  const scenario = await launchOnJourney({ status: 'en_route_pickup' });
  await restartHeadless(scenario.phone);
  await endTrip(scenario);

  await emitFixes(scenario.phone, 1);

  await waitForUpdateScope(scenario.phone, null);
});

test('the task uploads points with no React tree', async () => {
  const { phone, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  await restartHeadless(phone);

  const [lat] = await emitFixes(phone, 1);

  expect(await readPoints(journey.id)).toMatchObject([{ lat }]);
});

test('an app opened in the process of the task shares its queue', async () => {
  const { phone } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.setAirplaneMode(true);
  await restartHeadless(phone);
  await emitFixes(phone, 2);

  phone.launchApp();
  await openJourney();
  await emitFixes(phone, 1);

  expect(await screen.findByText('3 unsent')).toBeOnTheScreen();
});

test.each([
  ['fix', (phone) => emitFixes(phone, 1)],
  ['launch', (phone) => phone.launchApp()],
])('after a kill between Complete and the stop of tracking, the next %s stops it', async (_name, wakeApp) => {
  const { phone } = await launchOnJourney({ status: 'on_board' });
  const stopUpdates = jest.spyOn(phone.location, 'stopUpdates').mockReturnValue(new Promise(() => {}));
  await pressButton('Complete');
  await screen.findByText('Journey completed');
  await restartHeadless(phone);
  stopUpdates.mockRestore();
  expect(phone.location.getUpdateScope()).toBe('background');

  await wakeApp(phone);

  await waitForUpdateScope(phone, null);
  expect(phone.proxy.getRequestCount('ingestPoints')).toBe(0);
});

test('points left at sign-out are sent only when their own driver signs in again', async () => {
  const { phone, driver, journey } = await launchOnJourney({ status: 'en_route_pickup' });
  phone.setAirplaneMode(true);
  const latitudes = await emitFixes(phone, 2);
  await phone.services.session.signOut();
  phone.setAirplaneMode(false);

  await signIn(phone, await createTestDriver());
  await waitUntilOnline(phone);
  await phone.services.session.signOut();
  expect(phone.proxy.getRequestCount('ingestPoints')).toBe(0);

  await signIn(phone, driver);
  await waitForPointLatitudes(journey.id, latitudes);
});

test('a second phone shares the location of a running trip when the driver asks it to', async () => {
  const { driver, phone: firstPhone } = await launchOnJourney({ status: 'on_board' });
  await firstPhone.killApp();
  const secondPhone = await launchSignedIn(driver);
  await openJourney();

  await pressButton('Share from this phone');

  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
  expect(secondPhone.location.getUpdateScope()).toBe('background');
});
