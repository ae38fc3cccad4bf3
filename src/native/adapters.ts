import AsyncStorage from '@react-native-async-storage/async-storage';

import type { PlatformAdapters } from '@/services/platform-adapters';

import { DateTimeField } from './date-time-field';
import { deviceService } from './device';
import { hapticsService } from './haptics';
import { lifecycleService } from './lifecycle';
import { linkingService } from './linking';
import { getLiveMap } from './live-map';
import { createLocationService } from './location';
import { createNetworkService } from './network';
import { createPushService } from './push';
import { createSystemUiService } from './system-ui';

/** Call it once, while the entry module loads: it holds the splash screen and installs the notification handlers. */
export function createNativeAdapters(): Omit<PlatformAdapters, 'api'> {
  return {
    storage: AsyncStorage,
    device: deviceService,
    network: createNetworkService(),
    lifecycle: lifecycleService,
    haptics: hapticsService,
    linking: linkingService,
    systemUi: createSystemUiService(),
    push: createPushService(),
    location: createLocationService(AsyncStorage),
    views: { DateTimeField, LiveMap: getLiveMap() },
  };
}
