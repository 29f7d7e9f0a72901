import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createLogEntry,
  formatLog,
  MAX_LOG_ENTRIES,
  readLog,
  writeLog,
  type LogEntry,
} from '@/services/diagnostics/diagnostics-log';
import type { Services } from '@/services/services';

import type { AppStore } from './app-store';

export type DiagnosticsState = {
  /** Oldest first. Empty while diagnostics is off. */
  entries: LogEntry[];
  /** Called by the storage store, once the diagnostics setting is known. */
  load: () => Promise<void>;
  /** Does nothing while diagnostics is off. `code` is an identifier such as `export.timedOut`. */
  record: (code: string) => void;
  /** Resolves false when the share sheet did not open. */
  shareLog: () => Promise<boolean>;
};

export type DiagnosticsStore = StoreApi<DiagnosticsState>;

type DiagnosticsStoreDependencies = {
  appStore: AppStore;
  services: Pick<Services, 'device' | 'getCurrentTime' | 'keyValueStorage' | 'shareSheet'>;
};

export function createDiagnosticsStore(
  dependencies: DiagnosticsStoreDependencies
): DiagnosticsStore {
  const { appStore, services } = dependencies;
  const { device, keyValueStorage, shareSheet } = services;
  const isEnabled = (): boolean => appStore.getState().storedData.settings.diagnostics;

  return createStore<DiagnosticsState>()((set, get) => {
    // A failure of the log itself has nowhere to be recorded, and must not disturb the app.
    function replaceEntries(entries: LogEntry[]): void {
      set({ entries: isEnabled() ? entries.slice(-MAX_LOG_ENTRIES) : [] });
      writeLog(keyValueStorage, get().entries).catch(() => undefined);
    }

    appStore.subscribe((_state, previousState) => {
      if (previousState.storedData.settings.diagnostics && !isEnabled()) replaceEntries([]);
    });

    return {
      entries: [],
      load: async () => {
        const storedEntries = await readLog(keyValueStorage).catch(() => []);
        if (storedEntries.length > 0) replaceEntries([...storedEntries, ...get().entries]);
      },
      record: (code) => {
        if (!isEnabled()) return;
        replaceEntries([...get().entries, createLogEntry(code, services.getCurrentTime())]);
      },
      shareLog: () =>
        shareSheet.shareText(formatLog(get().entries, device.appVersion)).then(
          () => true,
          () => false
        ),
    };
  });
}
