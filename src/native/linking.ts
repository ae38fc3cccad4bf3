import { canOpenURL, openSettings, openURL } from 'expo-linking';

import type { LinkingService } from '@/services/platform';

export const linkingService: LinkingService = {
  canOpenUrl: canOpenURL,
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};
