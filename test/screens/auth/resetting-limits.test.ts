import { screen } from '@testing-library/react-native';

import { buildProfile, launchOnData, openTab, pressButton } from '../../support/screens';
import { CONNECTION_ERROR } from './sign-in-fixtures';

const driver = buildProfile({ display_name: 'Priya Nair' });

async function openDriverScreen() {
  const phone = await launchOnData({ profile: { role: 'owner' }, profiles: [driver] });
  await openTab('Dispatch');
  await pressButton('Drivers');
  await pressButton(/^Priya Nair/);
  return phone;
}

test('a failed reset is not reported as done', async () => {
  (await openDriverScreen()).setAirplaneMode(true);

  await pressButton('Reset sign-in limits');

  expect(await screen.findByText(CONNECTION_ERROR)).toBeOnTheScreen();
  expect(screen.queryByText(/^Limits reset/)).toBeNull();
});
