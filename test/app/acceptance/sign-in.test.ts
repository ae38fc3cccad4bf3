import { screen } from '@testing-library/react-native';

import { typeText } from '../../support/app';
import { openCodeScreen } from '../auth/sign-in-actions';

test('check 1: an unauthorised account is told so and returns to Sign in', async () => {
  const { phone, code } = await openCodeScreen({ authorised: false });

  await typeText('Six-digit code', code);

  expect(await screen.findByText('Account not authorised')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(phone.firebase.auth.currentUser).toBeNull();
});
