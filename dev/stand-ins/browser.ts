import { TextInput } from 'react-native';

import type { LinkingService, SystemUiService } from '@/services/platform';
import { showToast } from '@/utils/toast';

/** Says what a phone would open. */
export const browserLinking: LinkingService = {
  canOpenUrl: async () => true,
  openUrl: async (url) => showToast({ title: 'A phone would open', body: url }),
  openSystemSettings: async () => showToast({ title: 'A phone would open its settings' }),
};

export const browserSystemUi: SystemUiService = {
  setAppearance(appearance) {
    document.documentElement.style.colorScheme = appearance === 'auto' ? 'light dark' : appearance;
  },
  setBackgroundColor(color) {
    document.body.style.backgroundColor = color;
  },
  hideSplashScreen() {},
};

/** A sheet's text field calls `currentlyFocusedInput` on blur. react-native-web has it only under its former name. */
export function completeBrowserTextInput(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
