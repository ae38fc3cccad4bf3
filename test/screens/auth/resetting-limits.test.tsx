import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { SignInReset } from '@/components/dispatch/sign-in-reset';
import { RuntimeContext } from '@/context/runtime-context';
import { ServicesContext } from '@/context/services-context';
import { ThemeProvider } from '@/context/theme-context';

import { signInOnData } from '../../support/phone';
import { buildProfile, getRuntime, pressButton } from '../../support/screens';
import { CONNECTION_ERROR } from './sign-in-fixtures';

const driver = buildProfile({ display_name: 'Priya Nair' });

async function renderSignInReset() {
  const phone = await signInOnData({ profile: { role: 'owner' } });
  const runtime = getRuntime(phone);
  render(
    <ServicesContext value={phone.services}>
      <RuntimeContext value={runtime}>
        <QueryClientProvider client={runtime.queryClient}>
          <ThemeProvider appearance="auto">
            <SignInReset driver={driver} />
          </ThemeProvider>
        </QueryClientProvider>
      </RuntimeContext>
    </ServicesContext>,
  );
  return phone;
}

test('"Reset sign-in limits" resets those of the driver, and says so', async () => {
  const { server } = await renderSignInReset();
  server.callables.resetSignInLimits.mockResolvedValue(null);

  await pressButton('Reset sign-in limits');

  expect(await screen.findByText('Limits reset. Priya Nair can ask for a new code now.')).toBeOnTheScreen();
  expect(server.callables.resetSignInLimits.mock.calls).toEqual([[{ driver_id: driver.id }]]);
});

test('a failed reset is not reported as done', async () => {
  (await renderSignInReset()).setAirplaneMode(true);

  await pressButton('Reset sign-in limits');

  expect(await screen.findByText(CONNECTION_ERROR)).toBeOnTheScreen();
  expect(screen.queryByText(/^Limits reset/)).toBeNull();
});
