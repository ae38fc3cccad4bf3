// nanoid needs `crypto.getRandomValues`, which Hermes lacks, so this import comes first.
import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createApiClient } from '@/api-client/api-client';
import { App } from '@/app';
import { readFirebaseConfig } from '@/config/firebase-config';
import { createNativeAdapters } from '@/native/adapters';
import { createFirebaseConnection } from '@/native/firebase-connection';
import { defineLocationTask } from '@/native/location';
import { installResponseTimeout } from '@/native/response-timeout';
import { createServices } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';

installResponseTimeout();

const services = createServices({
  api: createApiClient(createFirebaseConnection(readFirebaseConfig())),
  ...createNativeAdapters(),
});

defineLocationTask((fixes) => recordBackgroundFixes(services, fixes));

registerRootComponent(() => createElement(App, { services }));
