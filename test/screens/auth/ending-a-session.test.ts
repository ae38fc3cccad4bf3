import { screen } from '@testing-library/react-native';

import { buildOffer, buildProfile, findRow, launchOnData, openTab, pressButton, USER_ID } from '../../support/screens';

test('signing out returns to Sign in', async () => {
  await launchOnData();
  await openTab('Settings');

  await pressButton('Sign out');

  expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Account not authorised')).toBeNull();
});

test('losing authorisation in the open app returns to Sign in with the reason', async () => {
  const { server } = await launchOnData();

  server.updateDocument(`profiles/${USER_ID}`, { authorised: false });

  expect(await screen.findByText('Account not authorised')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
});

test('the next driver on the same phone sees none of the previous driver’s offers', async () => {
  const nextDriver = buildProfile();
  const { services } = await launchOnData({ offers: [buildOffer()], profiles: [nextDriver] });
  await findRow();
  await services.session.signOut();
  await screen.findByRole('heading', { name: 'Sign in' });

  await services.session.signIn(nextDriver.id);

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});
