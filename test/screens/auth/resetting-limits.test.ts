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

test('"Reset sign-in limits" resets those of the driver, and says so', async () => {
  const { server } = await openDriverScreen();
  server.callables.resetSignInLimits.mockResolvedValue(null);

  await pressButton('Reset sign-in limits');

  expect(await screen.findByText('Limits reset. Priya Nair can ask for a new code now.')).toBeOnTheScreen();
  expect(server.callables.resetSignInLimits.mock.calls).toEqual([[{ driver_id: driver.id }]]);
});

test('a failed reset is not reported as done', async () => {
  (await openDriverScreen()).setAirplaneMode(true);

  await pressButton('Reset sign-in limits');

  expect(await screen.findByText(CONNECTION_ERROR)).toBeOnTheScreen();
  expect(screen.queryByText(/^Limits reset/)).toBeNull();
});
