import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkStatus } from './network-status';

function isDisconnected({ isConnected }: NetInfoState): boolean {
  return isConnected === false;
}

export function createPhoneNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google host on iOS, and the app makes no network request of its own.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isOffline: async () => isDisconnected(await NetInfo.fetch()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isDisconnected(state))),
  };
}
