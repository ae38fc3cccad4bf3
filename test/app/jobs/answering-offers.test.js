import { screen } from '@testing-library/react-native';

import { findRow, launchSignedIn, openRow, pressButton } from '../../support/app';
import { createOfferedJourney, createTestDriver, createTestOwner } from '../../support/backend';

test('an accepted offer appears under Assigned', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  await createOfferedJourney(owner, [driver]);
  await launchSignedIn(driver);

  await openRow();
  await pressButton('Accept');

  expect(await findRow(/The Savoy to Heathrow Terminal 5.*Assigned/)).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Assigned' })).toBeSelected();
});

test('decline', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  await createOfferedJourney(owner, [driver]);
  await launchSignedIn(driver);

  await openRow();
  await pressButton('Decline');
  await screen.findByText('Decline this offer?');
  await pressButton('Decline');

  expect(await screen.findByText('No offers right now')).toBeOnTheScreen();
});
