import { screen } from '@testing-library/react-native';

import { launchSignedIn, openRow, openTab } from '../../support/app';
import { advanceJourney, createAcceptedJourney, createTestDriver, createTestOwner } from '../../support/backend';

test('check 8: a completed journey has no Call or Message button', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const journey = await createAcceptedJourney(owner, driver);
  await advanceJourney(driver, journey.id, 'completed');
  await launchSignedIn(driver);

  await openTab('Completed');
  await openRow();

  expect(await screen.findByText('Journey completed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Call$|Message)/ })).not.toBeOnTheScreen();
});
