import { screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/colors';

import { launchSignedIn, openTab, pressControl } from '../../support/app';
import { createTestDriver, readDocument, waitUntil } from '../../support/backend';

async function launchOnSettings(profileOverrides) {
  const driver = await createTestDriver(profileOverrides);
  const phone = await launchSignedIn(driver);
  await openTab('Settings');
  return { driver, phone };
}

test('Settings names the signed-in driver and the operator', async () => {
  const { driver } = await launchOnSettings();

  expect(await screen.findByText(driver.displayName)).toBeOnTheScreen();
  expect(screen.getByText('Driver at Landau Chauffeurs')).toBeOnTheScreen();
});

test('Settings shows the stored preferences', async () => {
  await launchOnSettings({ notify_offers: false, reminder_minutes: 15, appearance: 'light' });

  expect(await screen.findByRole('switch', { name: 'Offer notifications' })).not.toBeChecked();
  expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('choosing Dark renders every tab with the dark theme immediately, without the server', async () => {
  const { phone } = await launchOnSettings();
  phone.setAirplaneMode(true);

  await pressControl('radio', 'Dark');

  for (const title of ['Settings', 'Jobs', 'Earnings']) {
    await openTab(title);
    expect(screen.getByRole('heading', { name: title })).toHaveStyle({ color: THEME_COLORS.dark.text });
  }
});

test('choosing Dark applies it to the system bars and the root view', async () => {
  const { phone } = await launchOnSettings();

  await pressControl('radio', 'Dark');

  expect(phone.systemUi.setAppearance).toHaveBeenLastCalledWith('dark');
  expect(phone.systemUi.setBackgroundColor).toHaveBeenLastCalledWith(THEME_COLORS.dark.background);
});

test('after choosing Dark offline, the next launch has no light frame', async () => {
  const { phone } = await launchOnSettings();
  phone.setAirplaneMode(true);
  await pressControl('radio', 'Dark');
  await phone.killApp();
  phone.systemUi.setBackgroundColor.mockClear();

  phone.launchApp();

  await screen.findByRole('heading', { name: 'Jobs' });
  expect(phone.systemUi.setBackgroundColor.mock.calls).toEqual([[THEME_COLORS.dark.background]]);
});

test('preferences changed offline reach the profile on reconnect', async () => {
  const { driver, phone } = await launchOnSettings();
  phone.setAirplaneMode(true);
  await pressControl('switch', 'Offer notifications');
  await pressControl('radio', '60 min');
  await pressControl('radio', 'Dark');

  phone.setAirplaneMode(false);

  await waitUntil(async () => (await readDocument(`profiles/${driver.id}`)).appearance === 'dark');
  expect(await readDocument(`profiles/${driver.id}`)).toMatchObject({ notify_offers: false, reminder_minutes: 60 });
});
