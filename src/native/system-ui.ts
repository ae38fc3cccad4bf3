import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemUiService } from '@/services/platform';

/** Keeps the splash screen visible until `hideSplashScreen`, so call it before the first render. */
export function createSystemUiService(): SystemUiService {
  SplashScreen.preventAutoHideAsync().catch(console.error);

  return {
    setAppearance: (appearance) => Appearance.setColorScheme(appearance === 'auto' ? 'unspecified' : appearance),
    setBackgroundColor(color) {
      setBackgroundColorAsync(color).catch(console.error);
    },
    hideSplashScreen: SplashScreen.hide,
    keepScreenAwake() {
      activateKeepAwakeAsync().catch(console.error);
      return () => void deactivateKeepAwake().catch(console.error);
    },
  };
}
