// nanoid needs `crypto.getRandomValues`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createApiClient } from '@/api-client/api-client';
import { App } from '@/app';
import { readFirebaseConfig } from '@/config/firebase-config';
import { DateTimeField } from '@/native/date-time-field';
import { deviceService } from '@/native/device';
import { createFirebaseConnection } from '@/native/firebase-connection';
import { hapticsService } from '@/native/haptics';
import { lifecycleService } from '@/native/lifecycle';
import { linkingService } from '@/native/linking';
import { getLiveMap } from '@/native/live-map';
import { createLocationService, defineLocationTask } from '@/native/location';
import { createNetworkService } from '@/native/network';
import { createPushService } from '@/native/push';
import { createSystemUiService } from '@/native/system-ui';
import { createServices } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';

const services = createServices({
  api: createApiClient(createFirebaseConnection(readFirebaseConfig())),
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
});

defineLocationTask((fixes) => recordBackgroundFixes(services, fixes));

registerRootComponent(() => createElement(App, { services }));
