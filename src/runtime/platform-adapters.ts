import type { FirebaseConnection } from '@/api-client/firebase-connection';
import type { LocationService } from '@/services/location-service';
import type { NativeViews } from '@/services/native-views';
import type {
  DeviceService,
  HapticsService,
  LifecycleService,
  LinkingService,
  NetworkService,
  SystemUiService,
} from '@/services/platform';
import type { PushService } from '@/services/push-service';
import type { KeyValueStorage } from '@/services/storage';

/** Everything outside the app's own code. An entry point supplies it. */
export interface PlatformAdapters {
  firebase: FirebaseConnection;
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
