import { screen } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';

import { findRow, launchSignedIn, pressButton, typeText } from '../../support/app';
import { createOfferedJourney, createTestDriver, createTestOwner } from '../../support/backend';
import { openCodeScreen } from './sign-in-actions';

test('the mailed code signs a driver in', async () => {
  const { code } = await openCodeScreen();

  await typeText('Six-digit code', code);

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});

test('after the response to verifyCode is lost, the same code signs in', async () => {
  const { phone, code } = await openCodeScreen();
  phone.proxy.dropNextResponse('verifyCode');
  await typeText('Six-digit code', code);
  await screen.findByText(/^We couldn’t reach the server/);

  await pressButton('Sign in');

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});

// One failure of its stream makes the SDK reject every single read with "client is offline".
test('a sign-in whose first Firestore connection is reset needs no second tap', async () => {
  const { phone, code } = await openCodeScreen();
  const connectionReset = phone.proxy.resetNextFirestoreConnection();

  await typeText('Six-digit code', code);
  await connectionReset;

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});

test('the session survives a restart, and its listeners work', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const phone = await launchSignedIn(driver);
  await phone.killApp();
  await createOfferedJourney(owner, [driver], { pickup_address: 'The Shard' });

  phone.launchApp();

  expect(await findRow(/The Shard/)).toBeOnTheScreen();
});

test('the session ends when Firebase Auth drops the user', async () => {
  const phone = await launchSignedIn(await createTestDriver());

  await signOut(phone.firebase.auth);

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});
