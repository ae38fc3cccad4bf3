import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@/services/platform';

export function createNetworkService(): NetworkService {
  // By default NetInfo polls a Google host on iOS. The app learns from its own requests whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not disable actions.
    onConnectivityChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
