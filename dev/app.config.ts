import type { ExpoConfig } from 'expo/config';

import appJson from '../app.json';

const { name, slug, scheme } = appJson.expo;

/** Serves the dev entry to a phone's development build and, through the web platform, to the browser preview. */
const config: ExpoConfig = {
  name,
  slug,
  scheme,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
};

export default config;
