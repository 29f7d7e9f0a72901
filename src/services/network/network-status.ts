export type NetworkStatus = {
  /** True only when the system reports no connection. An unknown state counts as online. */
  isOffline: () => Promise<boolean>;
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOffline: boolean) => void) => () => void;
};
