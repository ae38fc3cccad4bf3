import { MINUTE_MS } from '@landau/domain';
import { screen } from '@testing-library/react-native';

import { restartServices } from '../../support/phone';
import { advanceTime, buildProfile, createRefusal, pressButton, USER_ID } from '../../support/screens';
import {
  emitFixes,
  getSentLatitudes,
  launchOnJourney,
  openJourney,
  waitForTextRemoval,
  waitForUpdateScope,
} from './stage-fixtures';

async function restartHeadless(phone) {
  await phone.killApp();
  phone.startProcess();
}

function removeAccess({ phone: { server } }) {
  server.callables.ingestPoints.mockRejectedValue(createRefusal('not_authorised'));
  server.updateDocument(`profiles/${USER_ID}`, { authorised: false });
}

const DISPATCH_ACTIONS = [
  ['cancellation', ({ updateJourney }) => updateJourney({ status: 'cancelled' })],
  ['reassignment', ({ updateJourney }) => updateJourney({ status: 'offered', driver_id: null })],
  ['loss of authorisation', removeAccess],
];

test('a fix that arrives after Complete, while location updates are still stopping, is not recorded', async () => {
  const { phone } = await launchOnJourney({ status: 'on_board' });
  const latitudes = await emitFixes(phone, 3);
  jest.spyOn(phone.location, 'stopUpdates').mockResolvedValue();

  await pressButton('Complete');
  await screen.findByText('Journey completed');
  await emitFixes(phone, 3);
  await advanceTime(MINUTE_MS);

  expect(getSentLatitudes(phone)).toEqual(latitudes);
});

test.each([...DISPATCH_ACTIONS, ['sign-out', ({ phone }) => phone.services.session.signOut()]])(
  '%s stops tracking in the open app',
  async (_name, endTrip) => {
    const scenario = await launchOnJourney({ status: 'en_route_pickup' });
    await waitForUpdateScope(scenario.phone, 'background');

    await endTrip(scenario);

    await waitForUpdateScope(scenario.phone, null);
  },
);

test.each(DISPATCH_ACTIONS)('%s stops headless tracking at the next fix', async (_name, endTrip) => {
  const scenario = await launchOnJourney({ status: 'en_route_pickup' });
  await restartHeadless(scenario.phone);
  endTrip(scenario);
  expect(scenario.phone.location.getUpdateScope()).toBe('background');

  await emitFixes(scenario.phone, 1);

  expect(scenario.phone.location.getUpdateScope()).toBeNull();
});

test('the task uploads points with no React tree', async () => {
  const { phone } = await launchOnJourney({ status: 'en_route_pickup' });
  await restartHeadless(phone);

  const latitudes = await emitFixes(phone, 1);

  expect(getSentLatitudes(phone)).toEqual(latitudes);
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
  expect(getSentLatitudes(phone)).toEqual([]);
});

test('points left at sign-out are sent only when their own driver signs in again', async () => {
  const { phone } = await launchOnJourney({ status: 'en_route_pickup' });
  await restartServices(phone);
  const { session } = phone.services;
  phone.server.setDocuments({ profiles: [buildProfile({ id: 'other-driver' })] });
  phone.setAirplaneMode(true);
  const latitudes = await emitFixes(phone, 2);
  await session.signOut();
  phone.setAirplaneMode(false);

  await session.signIn('other-driver');
  await advanceTime(MINUTE_MS);
  await session.signOut();
  expect(getSentLatitudes(phone)).toEqual([]);

  await session.signIn(USER_ID);
  await advanceTime();
  expect(getSentLatitudes(phone)).toEqual(latitudes);
});

test('a second phone shares the location of a running trip when the driver asks it to', async () => {
  const { phone } = await launchOnJourney({ status: 'on_board', isTracked: false });

  await pressButton('Share from this phone');

  expect(await screen.findByText('Sharing your location')).toBeOnTheScreen();
  expect(phone.location.getUpdateScope()).toBe('background');
});

describe('the unsent count', () => {
  test('never shows with a good signal', async () => {
    const { phone } = await launchOnJourney({ status: 'on_board' });

    for (let index = 0; index < 30; index += 1) {
      await emitFixes(phone, 1);
      await screen.findByText('Sharing your location');
      expect(screen.queryByText(/unsent/)).not.toBeOnTheScreen();
    }
  });

  test('replaces "Sharing your location" when uploads hang', async () => {
    const { phone } = await launchOnJourney({ status: 'on_board' });
    phone.server.callables.ingestPoints.mockReturnValue(new Promise(() => {}));

    await emitFixes(phone, 25);

    expect(await screen.findByText('25 unsent')).toBeOnTheScreen();
    expect(screen.getByText('Saving your location')).toBeOnTheScreen();
  });

  test('of two minutes in airplane mode clears once its points are sent in order', async () => {
    const { phone } = await launchOnJourney({ status: 'on_board' });
    phone.setAirplaneMode(true);
    const latitudes = await emitFixes(phone, 120);
    await screen.findByText('120 unsent');

    phone.setAirplaneMode(false);

    await waitForTextRemoval(/unsent/);
    expect(getSentLatitudes(phone)).toEqual(latitudes);
  });
});
