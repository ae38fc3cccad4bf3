import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { createApiClient } from '@/api-client/api-client';
import { App } from '@/app';
import { deviceService } from '@/native/device';
import { hapticsService } from '@/native/haptics';
import { lifecycleService } from '@/native/lifecycle';
import { linkingService } from '@/native/linking';
import { createNetworkService } from '@/native/network';
import { createSystemUiService } from '@/native/system-ui';
import { createServices } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';

import { createEmulatorConnection } from '../emulator-connection';
import { browserLinking, browserSystemUi, patchReactNativeWeb } from '../stand-ins/browser';
import { createFakeLocationService } from '../stand-ins/location';
import { startSimulatedDrive } from '../stand-ins/location-simulation';
import { createFakePushService } from '../stand-ins/push';
import { standInViews } from '../stand-ins/views';

const isPreview = Platform.OS === 'web';
if (isPreview) patchReactNativeWeb();

const location = createFakeLocationService();
const services = createServices({
  api: createApiClient(
    createEmulatorConnection({
      appName: 'landau-dev',
      persistence: isPreview ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
    }),
  ),
  storage: AsyncStorage,
  device: deviceService,
  network: createNetworkService(),
  lifecycle: lifecycleService,
  haptics: hapticsService,
  linking: isPreview ? browserLinking : linkingService,
  systemUi: isPreview ? browserSystemUi : createSystemUiService(),
  location,
  push: createFakePushService(),
  views: standInViews,
});

location.defineTask((fixes) => recordBackgroundFixes(services, fixes));
startSimulatedDrive(location, services);

registerRootComponent(() => <App services={services} />);
