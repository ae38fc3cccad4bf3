import type { ApiClient } from '@/api-client/api-client';

import type { LocationService } from './location-service';
import type { NativeViews } from './native-views';
import type {
  DeviceService,
  HapticsService,
  LifecycleService,
  LinkingService,
  NetworkService,
  SystemUiService,
} from './platform';
import type { PushService } from './notifications/push-service';
import type { KeyValueStorage } from './storage';

/** Everything outside the app's own code. An entry point supplies it. */
export interface PlatformAdapters {
  api: ApiClient;
  storage: KeyValueStorage;
  device: DeviceService;
  network: NetworkService;
  lifecycle: LifecycleService;
  haptics: HapticsService;
  linking: LinkingService;
  systemUi: SystemUiService;
  push: PushService;
  location: LocationService;
  views: NativeViews;
}
