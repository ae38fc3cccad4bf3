import { screen } from '@testing-library/react-native';

import { getRuntime, launchSignedIn, openTab, pressButton } from '../../support/app';
import { createAcceptedJourney, createTestDriver, createTestOwner, readJourney } from '../../support/backend';

let journey;
let phone;

beforeEach(async () => {
  const driver = await createTestDriver();
  journey = await createAcceptedJourney(await createTestOwner(), driver);
  phone = await launchSignedIn(driver);
  phone.setAirplaneMode(true);
  const { trip } = getRuntime(phone);
  await trip.changeStage(journey, 'en_route_pickup', { rested: true, unimpaired: true, fit: true });
  await openTab('Settings');
  await pressButton('Sign out');
});

test('signing out with an unsent stage warns first, and the driver can stay', async () => {
  expect(await screen.findByText('1 stage not sent yet')).toBeOnTheScreen();

  await pressButton('Stay signed in');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('the driver can sign out despite the warning', async () => {
  await pressButton('Sign out anyway');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('the warning closes once the stage has been sent', async () => {
  await screen.findByText('1 stage not sent yet');

  phone.setAirplaneMode(false);

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect((await readJourney(journey.id)).status).toBe('en_route_pickup');
});
