import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/screens';
import {
  emitFixes,
  getSentLatitudes,
  launchOnJourney,
  startTrip,
  waitForTextRemoval,
  waitForUpdateScope,
} from './stage-fixtures';

const FOREGROUND_ONLY_WARNING = 'Location is shared only while Landau is open';

test('foreground permission is explained and requested before the declaration', async () => {
  const { phone } = await launchOnJourney({ permission: { foreground: 'requestable', background: 'requestable' } });

  await pressButton('Start trip');
  await screen.findByText('Share your location during trips');
  expect(phone.location.getRequestedScopes()).toEqual([]);
  await pressButton('Continue');

  await screen.findByRole('heading', { name: 'Fitness declaration' });
  expect(phone.location.getRequestedScopes()).toEqual(['foreground']);
});

test('denying foreground permission blocks the start, with steps and a link to the settings', async () => {
  const { phone } = await launchOnJourney({ permission: { foreground: 'requestable' } });
  phone.location.setPromptResult('foreground', 'blocked');

  await pressButton('Start trip');
  await pressButton('Continue');

  await screen.findByText('Location is needed to start a trip');
  expect(screen.getByText(/^1\. Open settings/)).toBeOnTheScreen();
  await pressButton('Open settings');
  expect(phone.linking.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('location switched off while the app is open blocks the start', async () => {
  const { phone } = await launchOnJourney();
  phone.location.setPermission({ isServiceEnabled: false });

  await pressButton('Start trip');

  expect(await screen.findByText('Location is switched off on this phone')).toBeOnTheScreen();
});

test('background permission is explained and requested after the declaration', async () => {
  const { phone } = await launchOnJourney({ permission: { background: 'requestable' } });

  await startTrip();
  await screen.findByText('Keep sharing while you navigate');
  expect(phone.location.getRequestedScopes()).toEqual([]);
  await pressButton('Continue');

  await waitForUpdateScope(phone, 'background');
});

test('with background permission denied, the trip runs on foreground updates under a warning', async () => {
  const { phone } = await launchOnJourney({ permission: { background: 'blocked' } });

  await startTrip();

  await waitForUpdateScope(phone, 'foreground');
  const latitudes = await emitFixes(phone, 1);
  expect(getSentLatitudes(phone)).toEqual(latitudes);
  expect(await screen.findByText(FOREGROUND_ONLY_WARNING)).toBeOnTheScreen();
});

test('granting background permission in the settings removes the warning on return', async () => {
  const { phone } = await launchOnJourney({ status: 'on_board', permission: { background: 'blocked' } });
  await screen.findByText(FOREGROUND_ONLY_WARNING);

  phone.lifecycle.setIsInForeground(false);
  phone.location.setPermission({ background: 'granted' });
  phone.lifecycle.setIsInForeground(true);

  await waitForTextRemoval(FOREGROUND_ONLY_WARNING);
  await waitForUpdateScope(phone, 'background');
});

test.each([
  [{ isPrecise: false }, 'Your location is too approximate to share'],
  [{ foreground: 'blocked' }, 'Landau can’t use your location'],
  [{ isServiceEnabled: false }, 'Location is switched off on this phone'],
])('a running trip with the permission %j warns "%s"', async (permission, expectedWarning) => {
  await launchOnJourney({ status: 'en_route_pickup', permission });

  expect(await screen.findByText(expectedWarning)).toBeOnTheScreen();
  expect(screen.getByText('Not sharing your location')).toBeOnTheScreen();
});
