// Fixtures that render the whole <App> on given data, with fake timers and no emulator.
import { screen } from '@testing-library/react-native';

import { standInViews } from '../../dev/stand-ins/views';
import { advanceTime, installFakeTimers } from './fake-timers';
import { createPhoneOnData, signInOnData } from './phone';
import { addAppLauncher } from './rendered-phone';

export * from './app-actions';
export * from './documents';
export * from './fake-platform';
export { createRefusal } from './fake-server';
export { advanceTime, NOW_MS } from './fake-timers';
export { getRuntime } from './phone';

installFakeTimers();

const addViews = (data) => ({ ...data, adapters: { views: standInViews, ...data?.adapters } });

/** Resolves to a phone whose app shows Jobs. `data` is as for `createPhoneOnData`. */
export async function launchOnData(data) {
  const phone = addAppLauncher(await signInOnData(addViews(data)));
  await advanceTime();
  phone.launchApp();
  await screen.findByLabelText('Job lists', { includeHiddenElements: true });
  return phone;
}

/** Returns a phone whose app shows Sign in. The fake server takes a user's id as their custom token. */
export function launchSignedOut(data) {
  const phone = addAppLauncher(createPhoneOnData(addViews(data)));
  phone.launchApp();
  return phone;
}
