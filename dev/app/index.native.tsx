// The entry of a development build: a release's adapters, on the emulators.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { createApiClient } from '@/api-client/api-client';
import { App } from '@/app';
import { createNativeAdapters } from '@/native/adapters';
import { defineLocationTask } from '@/native/location';
import { installResponseTimeout } from '@/native/response-timeout';
import { createServices } from '@/runtime/create-services';
import { recordBackgroundFixes } from '@/runtime/trip-task';

import { createEmulatorConnection } from '../emulator-connection';
import { createFakeLocationService } from '../stand-ins/location';
import { startSimulatedDrive } from '../stand-ins/location-simulation';

installResponseTimeout();

const adapters = createNativeAdapters();
const persistence = getReactNativePersistence(AsyncStorage);
const simulatedLocation = process.env.EXPO_PUBLIC_SIMULATED_DRIVE === '1' ? createFakeLocationService() : null;
const services = createServices({
  ...adapters,
  api: createApiClient(createEmulatorConnection({ appName: 'landau-dev', persistence })),
  location: simulatedLocation ?? adapters.location,
});

if (simulatedLocation) startSimulatedDrive(simulatedLocation, services);
else defineLocationTask((fixes) => recordBackgroundFixes(services, fixes));

registerRootComponent(() => <App services={services} />);
