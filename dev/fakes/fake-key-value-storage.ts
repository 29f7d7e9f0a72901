import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import { createFaultInjector, type FaultInjector } from './fault-injector';

export type FakeKeyValueStorage = KeyValueStorage & {
  values: Map<string, string>;
  faults: FaultInjector;
};

export function createFakeKeyValueStorage(
  faults: FaultInjector = createFaultInjector()
): FakeKeyValueStorage {
  const values = new Map<string, string>();
  return {
    values,
    faults,
    getItem: async (key) => {
      faults.checkOperation('read');
      return values.get(key) ?? null;
    },
    setItem: async (key, value) => {
      faults.checkOperation('write');
      values.set(key, value);
    },
    removeItem: async (key) => {
      faults.checkOperation('remove');
      values.delete(key);
    },
  };
}
