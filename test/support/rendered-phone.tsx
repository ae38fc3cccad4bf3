import { render } from '@testing-library/react-native';

import { App } from '@/app';

beforeEach(() => {
  // Listeners and the clock update the app at any time, which no `act` scope can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Gives `phone` a `launchApp` method, which renders the whole app. */
export function addAppLauncher(phone) {
  return Object.assign(phone, {
    launchApp() {
      if (!phone.services) phone.startProcess();
      phone.view = render(<App services={phone.services} />);
    },
  });
}
