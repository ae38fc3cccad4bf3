jest.mock('@/app', () => ({}));
jest.mock('@/runtime/create-services', () => ({ createServices: jest.fn((adapters) => adapters) }));
jest.mock('@/api-client/api-client', () => ({ createApiClient: jest.fn() }));
jest.mock('@/native/adapters', () => ({ createNativeAdapters: () => mockNativeAdapters }));
jest.mock('@/native/location', () => ({ defineLocationTask: jest.fn() }));
jest.mock('../../dev/emulator-connection', () => ({ createEmulatorConnection: jest.fn() }));
jest.mock('../../dev/stand-ins/location-simulation', () => ({ startSimulatedDrive: jest.fn() }));
jest.mock('firebase/auth', () => ({ getReactNativePersistence: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));

const mockNativeAdapters = { location: 'native location', push: 'native push', views: 'native views' };

/** Loads the entry of a development build, and returns the adapters that it hands in. */
function loadDevEntry(simulatedDrive) {
  jest.resetModules();
  Object.assign(process.env, { EXPO_PUBLIC_SIMULATED_DRIVE: simulatedDrive });
  require('../../dev/app/index');
  return require('@/runtime/create-services').createServices.mock.lastCall[0];
}

test('a development build uses every native adapter, and defines the location task', () => {
  expect(loadDevEntry('')).toEqual(mockNativeAdapters);
  expect(require('@/native/location').defineLocationTask).toHaveBeenCalled();
});

test('EXPO_PUBLIC_SIMULATED_DRIVE replaces only the location adapter', () => {
  const adapters = loadDevEntry('1');

  const [simulatedLocation] = require('../../dev/stand-ins/location-simulation').startSimulatedDrive.mock.lastCall;
  expect(adapters).toEqual({ ...mockNativeAdapters, location: simulatedLocation });
});
