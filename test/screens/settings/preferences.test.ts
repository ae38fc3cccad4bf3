import { screen, waitFor } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/colors';

import { createFakePushService } from '../../../dev/stand-ins/push';
import { advanceTime, launchOnData, openTab, pressButton, pressControl, USER_ID } from '../../support/screens';

async function launchOnSettings(profile, adapters) {
  const phone = await launchOnData({ profile, adapters });
  await openTab('Settings');
  return phone;
}

test('Settings names the signed-in driver and the operator', async () => {
  await launchOnSettings();

  expect(await screen.findByText('Daniel Mensah')).toBeOnTheScreen();
  expect(screen.getByText('Driver at Landau Chauffeurs')).toBeOnTheScreen();
});

test('Settings shows the stored preferences', async () => {
  await launchOnSettings({ notify_offers: false, reminder_minutes: 15, appearance: 'light' });

  expect(await screen.findByRole('switch', { name: 'Offer notifications' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('choosing Dark applies it to the system bars and the root view', async () => {
  const phone = await launchOnSettings();

  await pressControl('radio', 'Dark');

  expect(phone.systemUi.setAppearance).toHaveBeenLastCalledWith('dark');
  expect(phone.systemUi.setBackgroundColor).toHaveBeenLastCalledWith(THEME_COLORS.dark.background);
});

test('after choosing Dark offline, the next launch has no light frame', async () => {
  const phone = await launchOnSettings();
  phone.setAirplaneMode(true);
  await pressControl('radio', 'Dark');
  await phone.killApp();
  phone.systemUi.setBackgroundColor.mockClear();

  phone.launchApp();

  await screen.findByRole('heading', { name: 'Jobs' });
  expect(phone.systemUi.setBackgroundColor.mock.calls).toEqual([[THEME_COLORS.dark.background]]);
});

test('preferences changed offline reach the profile on reconnect', async () => {
  const phone = await launchOnSettings();
  phone.setAirplaneMode(true);
  await pressControl('switch', 'Offer notifications');
  await pressControl('radio', '60 min');
  await pressControl('radio', 'Dark');

  phone.setAirplaneMode(false);

  await advanceTime();
  expect(phone.server.getDocument(`profiles/${USER_ID}`)).toMatchObject({ notify_offers: false, reminder_minutes: 60 });
});

test('Settings offers exact alarms until they are allowed', async () => {
  const phone = await launchOnSettings({}, { push: createFakePushService({ token: null, allowsExactAlarms: false }) });

  await pressButton('Allow alarms and reminders');
  phone.returnToForeground();

  await waitFor(() => expect(screen.queryAllByText('Reminders may arrive late').length).toBe(0));
});
