import { screen } from '@testing-library/react-native';

import { createTestPhone, pressButton, typeText } from '../../support/app';
import { createTestDriver, readSignInCode } from '../../support/backend';

/** Creates a driver, and resolves to a phone on their code screen and the code that was mailed. */
export async function openCodeScreen(profileOverrides) {
  const [driver, phone] = await Promise.all([createTestDriver(profileOverrides), createTestPhone()]);
  phone.launchApp();
  await typeText('E-mail address', driver.email);
  await pressButton('Send code');
  await screen.findByRole('heading', { name: 'Enter your code' });
  return { phone, code: await readSignInCode(driver.email) };
}
