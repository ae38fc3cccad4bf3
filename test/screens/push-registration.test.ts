import { screen, waitFor } from '@testing-library/react-native';

import { createFakePushService, FAKE_PUSH_TOKEN } from '../../dev/stand-ins/push';
import { createRefusal, launchOnData, openTab, pressButton, USER_ID } from '../support/screens';

const getProfileToken = ({ server }) => server.getDocument(`profiles/${USER_ID}`).push_token;

async function launchSettings(pushOptions) {
  const phone = await launchOnData({ adapters: { push: createFakePushService(pushOptions) } });
  await openTab('Settings');
  return phone;
}

test('blocked notifications are explained, with a link to system settings', async () => {
  const phone = await launchSettings({ permission: 'denied' });
  await screen.findByText('Notifications are blocked');

  await pressButton('Allow notifications');

  expect(phone.linking.openSystemSettings).toHaveBeenCalled();
});

test('the phone registers once notifications are allowed in system settings', async () => {
  const phone = await launchSettings({ permission: 'denied' });
  await screen.findByText('Notifications are blocked');

  phone.push.setPermission('granted');
  phone.returnToForeground();

  await waitFor(() => expect(screen.queryByText('Notifications are blocked')).toBeNull());
  expect(getProfileToken(phone)).toBe(FAKE_PUSH_TOKEN);
});

test('a phone with no token says that it cannot receive notifications', async () => {
  await launchSettings({ token: null });

  expect(await screen.findByText(/^This phone can’t receive them/)).toBeOnTheScreen();
});

test('when the operator has no push gateway, Settings says so and the token is cleared', async () => {
  const phone = await launchSettings();
  phone.server.callables.setPushToken.mockRejectedValueOnce(createRefusal('not_configured'));

  phone.returnToForeground();

  expect(await screen.findByText(/^Your operator doesn’t send them yet/)).toBeOnTheScreen();
  expect(getProfileToken(phone)).toBeNull();
});

describe('signing out', () => {
  async function signOut() {
    await pressButton('Sign out');
    await screen.findByLabelText('E-mail address');
  }

  test('clears the token on the server and invalidates it on the device', async () => {
    const phone = await launchSettings();

    await signOut();

    await waitFor(() => expect(phone.push.isRegistered()).toBe(false));
    expect(getProfileToken(phone)).toBeNull();
  });

  test('invalidates the token on the device while offline', async () => {
    const phone = await launchSettings();
    phone.setAirplaneMode(true);

    await signOut();

    await waitFor(() => expect(phone.push.isRegistered()).toBe(false));
  });

  test('repeats a failed invalidation at the next launch', async () => {
    const phone = await launchSettings();
    const unregister = jest.spyOn(phone.push, 'unregister').mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));
    await signOut();
    await phone.killApp();
    expect(phone.push.isRegistered()).toBe(true);

    unregister.mockRestore();
    phone.launchApp();

    await waitFor(() => expect(phone.push.isRegistered()).toBe(false));
  });
});
