import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from './Services';

export function createNetInfoConnectivity(apiUrl: string): Connectivity {
  // By default NetInfo polls a Google URL. `SyncLoop` already detects an unreachable API.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });

  return {
    subscribe: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
