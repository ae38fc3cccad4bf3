import { screen } from '@testing-library/react-native';

import { createFakeLocationService } from '../../../dev/stand-ins/location';
import { launchOnData, openTab, pressButton } from '../../support/screens';

async function launchOnSettings(permission) {
  const phone = await launchOnData({ adapters: { location: createFakeLocationService(permission) } });
  await openTab('Settings');
  return phone;
}

test.each([
  [{}, 'Allowed all the time'],
  [{ background: 'blocked' }, 'Location is shared only while Landau is open'],
  [{ isPrecise: false }, 'Your location is too approximate to share'],
  [{ foreground: 'requestable' }, 'Not allowed yet'],
  [{ isServiceEnabled: false }, 'Location is switched off on this phone'],
])('the permission %j reads "%s"', async (permission, expectedText) => {
  await launchOnSettings(permission);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a permission granted through the link to system settings shows on return', async () => {
  const phone = await launchOnSettings({ foreground: 'blocked' });
  await screen.findByText('Landau can’t use your location');

  await pressButton('Open system settings');
  phone.lifecycle.setIsInForeground(false);
  phone.location.setPermission({ foreground: 'granted' });
  phone.lifecycle.setIsInForeground(true);

  expect(phone.linking.openSystemSettings).toHaveBeenCalled();
  expect(await screen.findByText('Allowed all the time')).toBeOnTheScreen();
});
