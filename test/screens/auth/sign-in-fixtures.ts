import { screen } from '@testing-library/react-native';

import { launchSignedOut, pressButton, typeText, USER_ID } from '../../support/screens';

export const EMAIL = 'driver@example.com';
export const CONNECTION_ERROR = 'We couldn’t reach the server. Check your connection and try again.';

/** Returns a phone on Sign in, whose server accepts every address and every code. */
export function launchSignIn(data) {
  const phone = launchSignedOut(data);
  phone.server.callables.requestCode.mockResolvedValue(null);
  phone.server.callables.verifyCode.mockResolvedValue({ token: USER_ID });
  return phone;
}

export async function submitEmail(emailText = EMAIL) {
  await typeText('E-mail address', emailText);
  await pressButton('Send code');
}

export async function openCodeScreen(data) {
  const phone = launchSignIn(data);
  await submitEmail();
  await screen.findByRole('heading', { name: 'Enter your code' });
  return phone;
}
