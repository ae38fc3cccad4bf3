import { NativeModules } from 'react-native';

// Completes jest-expo's mock of NetInfo's native module. Like the module on iOS, it reports no `isInternetReachable`.
Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
});
