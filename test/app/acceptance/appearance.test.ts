import { screen } from '@testing-library/react-native';

import { THEME_COLORS } from '@/constants/colors';

import { launchSignedIn, openTab, pressControl } from '../../support/app';
import { createTestDriver, readDocument, waitUntil } from '../../support/backend';

test('check 11: choosing Dark renders every tab with the dark theme immediately, and is saved on reconnect', async () => {
  const driver = await createTestDriver();
  const phone = await launchSignedIn(driver);
  await openTab('Settings');
  phone.setAirplaneMode(true);

  await pressControl('radio', 'Dark');

  for (const title of ['Settings', 'Jobs', 'Earnings']) {
    await openTab(title);
    expect(screen.getByRole('heading', { name: title })).toHaveStyle({ color: THEME_COLORS.dark.text });
  }
  phone.setAirplaneMode(false);
  await waitUntil(async () => (await readDocument(`profiles/${driver.id}`)).appearance === 'dark');
});
