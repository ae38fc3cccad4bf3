// The entry of the browser preview: a stand-in for each adapter that needs a native module.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';

import { createApiClient } from '@/api-client/api-client';
import { App } from '@/app';
import { deviceService } from '@/native/device';
import { hapticsService } from '@/native/haptics';
import { lifecycleService } from '@/native/lifecycle';
import { createNetworkService } from '@/native/network';
import { createServices } from '@/runtime/create-services';

import { createEmulatorConnection } from '../emulator-connection';
import { browserLinking, browserSystemUi, patchReactNativeWeb } from '../stand-ins/browser';
import { createFakeLocationService } from '../stand-ins/location';
import { startSimulatedDrive } from '../stand-ins/location-simulation';
import { createFakePushService } from '../stand-ins/push';
import { standInViews } from '../stand-ins/views';

patchReactNativeWeb();

const location = createFakeLocationService();
const services = createServices({
  api: createApiClient(createEmulatorConnection({ appName: 'landau-dev', persistence: browserLocalPersistence })),
  storage: AsyncStorage,
  device: deviceService,
  network: createNetworkService(),
  lifecycle: lifecycleService,
  haptics: hapticsService,
  linking: browserLinking,
  systemUi: browserSystemUi,
  location,
  push: createFakePushService(),
  views: standInViews,
});

startSimulatedDrive(location, services);

registerRootComponent(() => <App services={services} />);
