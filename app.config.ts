// Expo compiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';

import type { ConfigContext } from 'expo/config';

import { readFirebaseConfig } from './src/config/firebase-config';

export default function createConfig({ config }: ConfigContext): ConfigContext['config'] {
  // A release with missing configuration must fail here, not at launch. A development build loads the entry in dev/.
  if (process.env.NODE_ENV === 'production') readFirebaseConfig();

  return {
    ...config,
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined },
    plugins: [
      ...(config.plugins ?? []),
      ['./plugins/with-url-queries', { schemes: ['geo', 'google.navigation', 'waze', 'tel'] }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY }],
    ],
  };
}
