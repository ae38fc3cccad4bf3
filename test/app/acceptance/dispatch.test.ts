import { screen } from '@testing-library/react-native';

import { advanceJourney, createAssignedJourney, createTestDriver, createTestOwner } from '../../support/backend';
import { launchOnJourney } from '../dispatch/fixtures';

test('check 9: Reassign is disabled with an explanation once the passenger is on board', async () => {
  const [owner, driver] = await Promise.all([createTestOwner(), createTestDriver()]);
  const { id } = await createAssignedJourney(owner, driver);

  await launchOnJourney(owner, await advanceJourney(driver, id, 'on_board'));

  expect(screen.getByRole('button', { name: 'Reassign' })).toBeDisabled();
  expect(screen.getByText('You can’t reassign once the passenger is on board')).toBeOnTheScreen();
});
