import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Localization from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance, AppState, Linking } from 'react-native';

import { deviceService } from '@/native/device';
import { hapticsService } from '@/native/haptics';
import { lifecycleService } from '@/native/lifecycle';
import { linkingService } from '@/native/linking';
import { createSystemUiService } from '@/native/system-ui';

jest.mock('expo-localization');
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

beforeEach(() => jest.clearAllMocks());

test("getRegionalSettings returns the phone's preferred locale, zone and clock style", () => {
  Localization.getLocales.mockReturnValue([{ languageTag: 'en-US' }, { languageTag: 'fr-FR' }]);
  Localization.getCalendars.mockReturnValue([{ timeZone: 'America/New_York', uses24hourClock: false }]);

  expect(deviceService.getRegionalSettings()).toEqual({
    locale: 'en-US',
    timeZone: 'America/New_York',
    uses24HourClock: false,
  });
});

test.each(['success', 'warning'])('playFeedback plays the %s pattern', (type) => {
  hapticsService.playFeedback(type);

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(type);
});

describe('lifecycleService', () => {
  test('reports one change on leaving the foreground and one on returning', () => {
    AppState.currentState = 'active';
    const listener = jest.fn();
    lifecycleService.onForegroundChange(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;

    ['inactive', 'active', 'inactive', 'background', 'active'].forEach((state) => emitState(state));

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('a headless launch is not in the foreground', () => {
    AppState.currentState = 'background';

    expect(lifecycleService.isInForeground()).toBe(false);
  });
});

describe('linkingService', () => {
  test('canOpenUrl is false for an app that is not installed', async () => {
    Linking.canOpenURL.mockResolvedValueOnce(false);

    expect(await linkingService.canOpenUrl('waze://')).toBe(false);
  });

  test('openUrl rejects when no app handles the URL', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(linkingService.openUrl('waze://')).rejects.toThrow('No Activity found');
  });

  test("openSystemSettings opens the app's settings", async () => {
    await linkingService.openSystemSettings();

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('createSystemUiService', () => {
  test.each([
    ['light', 'light'],
    ['dark', 'dark'],
    ['auto', 'unspecified'],
  ])('the appearance %s sets the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    createSystemUiService().setAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });

  test("setBackgroundColor sets the root view's colour", () => {
    createSystemUiService().setBackgroundColor('#09111C');

    expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('#09111C');
  });

  test('keepScreenAwake lasts until the function that it returns is called', () => {
    const releaseWakeLock = createSystemUiService().keepScreenAwake();
    expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
    expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();

    releaseWakeLock();

    expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled();
  });

  test('the splash screen stays until hideSplashScreen', () => {
    const systemUi = createSystemUiService();
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    systemUi.hideSplashScreen();

    expect(SplashScreen.hide).toHaveBeenCalled();
  });
});
