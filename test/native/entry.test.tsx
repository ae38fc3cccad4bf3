import './support/netinfo-module';
import './support/notifee-module';

import { render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as SplashScreen from 'expo-splash-screen';
import * as TaskManager from 'expo-task-manager';
import { deleteApp, getApp } from 'firebase/app';
import { AppRegistry } from 'react-native';

jest.mock('firebase/auth', () => require('./support/firebase-auth'));
jest.mock('expo-notifications', () => require('./support/expo-notifications'));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const fetchMock = jest.fn(() => Promise.reject(new TypeError('Network request failed')));

beforeAll(() => {
  global.fetch = fetchMock;
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
    EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west2',
  });
  require('../../index');
});

afterAll(() => deleteApp(getApp()));

test('the entry configures Firebase from the environment', () => {
  expect(getApp().options).toEqual({ apiKey: 'key', projectId: 'demo-entry' });
});

test('the entry installs its handlers before anything renders', () => {
  expect(TaskManager.defineTask).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationHandler).toHaveBeenCalledTimes(1);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('the root component opens on Sign in and hides the splash screen, with no network request', async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();

  render(<RootComponent />);

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  expect(fetchMock).not.toHaveBeenCalled();
});

test('the entry gives each response body a timeout', async () => {
  jest.useFakeTimers();
  fetchMock.mockResolvedValueOnce({ json: () => new Promise(() => {}) });
  const body = (await fetch('/path')).json();

  jest.runOnlyPendingTimers();
  jest.useRealTimers();

  await expect(body).rejects.toThrow('response.json: no response');
});
