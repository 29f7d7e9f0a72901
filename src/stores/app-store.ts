import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate } from '@/domain/calendar-date';
import { createInitialData } from '@/domain/initial-data';
import { matchLanguage } from '@/domain/languages';
import type { RecordLimit } from '@/domain/limits';
import { createOverview, type Overview } from '@/domain/overview';
import { syncReminders } from '@/domain/reminder-schedule';
import type { AppData } from '@/domain/schema';
import { canRevertChange, diffData, revertChange, type DataChange } from '@/domain/undo';
import { applyUpdate, type Update } from '@/domain/updates/apply-update';
import type { Services } from '@/services/services';

export type UndoOffer = { message: string; change: DataChange };

export type UpdateOptions = {
  /** When set, the change is offered for Undo with this translated message. */
  undoMessage?: string;
};

export type AppState = {
  /**
   * The whole document, premium data included. Screens read `overview`; the one exception is
   * save-backup-screen, which summarises everything that the backup holds.
   */
  storedData: AppData;
  overview: Overview;
  undoOffer: UndoOffer | null;
  /** The limit that refused the last update, until the user has seen it. */
  exceededLimit: RecordLimit | null;
  /** Returns false when a limit refused the update; the data is then unchanged. */
  runUpdate: <Input>(update: Update<Input>, input: Input, options?: UpdateOptions) => boolean;
  /** Swaps the whole document, after a load, a backup import or an erase. */
  replaceData: (data: AppData) => void;
  /** Recomputes the overview when the local calendar day has changed. */
  refreshToday: () => void;
  undo: () => void;
  dismissUndoOffer: () => void;
  reportExceededLimit: (limit: RecordLimit | null) => void;
};

export type AppStore = StoreApi<AppState>;

type AppStoreServices = Pick<Services, 'device' | 'getCurrentTime' | 'createId'>;

/** The document of a first launch, in the device's language. */
export function createFreshData({ device }: Pick<Services, 'device'>): AppData {
  return createInitialData(matchLanguage(device.getLanguageTags()));
}

export function createAppStore(services: AppStoreServices): AppStore {
  const { getCurrentTime, createId } = services;

  function deriveState(storedData: AppData): Pick<AppState, 'storedData' | 'overview'> {
    return { storedData, overview: createOverview(storedData, toCalendarDate(getCurrentTime())) };
  }

  return createStore<AppState>()((set, get) => ({
    ...deriveState(createFreshData(services)),
    undoOffer: null,
    exceededLimit: null,

    runUpdate: (update, input, { undoMessage } = {}) => {
      const { storedData, undoOffer } = get();
      const result = applyUpdate(storedData, update, input, { now: getCurrentTime(), createId });
      if ('exceededLimit' in result) {
        set({ exceededLimit: result.exceededLimit });
        return false;
      }
      if (result.data === storedData) return true;
      const offer = undoMessage
        ? { message: undoMessage, change: diffData(storedData, result.data) }
        : undoOffer;
      set({
        ...deriveState(result.data),
        undoOffer: offer && canRevertChange(result.data, offer.change) ? offer : null,
      });
      return true;
    },

    replaceData: (data) =>
      set({ ...deriveState(syncReminders(data, getCurrentTime())), undoOffer: null }),

    refreshToday: () => {
      const { storedData, overview } = get();
      if (overview.today !== toCalendarDate(getCurrentTime())) set(deriveState(storedData));
    },

    undo: () => {
      const { undoOffer, runUpdate } = get();
      set({ undoOffer: null });
      if (undoOffer) runUpdate(revertChange, undoOffer.change);
    },

    dismissUndoOffer: () => set({ undoOffer: null }),
    reportExceededLimit: (exceededLimit) => set({ exceededLimit }),
  }));
}
