import { Dimensions, TextInput } from 'react-native';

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
  keepScreenAwake: () => () => {},
};

/** A sheet's text field calls `currentlyFocusedInput` on blur. react-native-web has it only under its former name. */
function completeTextInputState(): void {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

const STYLE_OVERRIDES = [
  // react-native-web applies `thumbColor` only to a switch that is off. A phone applies it in both states.
  'div:has(+ input[role="switch"]) { background-color: white !important }',
  // On a phone, a screen under the open one keeps its layout. With `display: none`, FlashList measures each row's
  // height as 0, and then mounts every row or none.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden }',
];

function overrideStyles(): void {
  const styleSheet = new CSSStyleSheet();
  STYLE_OVERRIDES.forEach((rule) => styleSheet.insertRule(rule));
  document.adoptedStyleSheets.push(styleSheet);
}

/** react-native-web reports a `fontScale` of 1. After each resize, this reports the root's `data-font-scale` instead. */
function overrideFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}

/** Removes the differences between react-native-web and a phone that the screens would show. */
export function patchReactNativeWeb(): void {
  completeTextInputState();
  overrideStyles();
  overrideFontScale();
}
