import type { NetworkStatus } from '@/services/network/network-status';

export type FakeNetworkStatus = NetworkStatus & { setOffline: (isOffline: boolean) => void };

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const listeners = new Set<(isOffline: boolean) => void>();
  let isOffline = false;

  return {
    isOffline: () => Promise.resolve(isOffline),
    subscribe: (listener) => {
      listeners.add(listener);
      listener(isOffline);
      return () => listeners.delete(listener);
    },
    setOffline: (nextIsOffline) => {
      isOffline = nextIsOffline;
      for (const listener of listeners) listener(isOffline);
    },
  };
}
