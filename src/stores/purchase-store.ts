import { createStore, type StoreApi } from 'zustand/vanilla';

import { toCalendarDate } from '@/domain/calendar-date';
import { grantPremium, setPurchaseInProgress } from '@/domain/updates/purchase';
import type { BillingResult, StorePurchase } from '@/services/billing/billing';
import type { Services } from '@/services/services';

import type { AppStore } from './app-store';
import type { DiagnosticsStore } from './diagnostics-store';
import type { StorageStore } from './storage-store';

/** Why the last Buy or Restore did not unlock Premium. A cancellation has no notice. */
export type PurchaseNotice = 'pending' | 'notFound' | 'unavailable' | 'saveFailed';

type Operation = 'buy' | 'restore';

type PurchaseState = {
  /** The store call that is running. While it is set, `buy` and `restore` do nothing. */
  operation: Operation | null;
  notice: PurchaseNotice | null;
  start: () => Promise<void>;
  /** Completes a purchase that was started or is unacknowledged. Otherwise calls no store. */
  refresh: () => Promise<void>;
  buy: () => Promise<void>;
  restore: () => Promise<void>;
  /** Clears the notice, unless a purchase is still waiting for approval. */
  dismissNotice: () => void;
};

export type PurchaseStore = StoreApi<PurchaseState>;

type Dependencies = {
  appStore: AppStore;
  storageStore: StorageStore;
  diagnosticsStore: DiagnosticsStore;
  services: Pick<Services, 'billing' | 'networkStatus' | 'getCurrentTime'>;
};

const NOTICE_BY_STATUS: Record<BillingResult['status'], PurchaseNotice | null> = {
  purchased: null,
  cancelled: null,
  pending: 'pending',
  notFound: 'notFound',
  unavailable: 'unavailable',
  refused: 'unavailable',
};

export function createPurchaseStore(dependencies: Dependencies): PurchaseStore {
  const { appStore, storageStore, diagnosticsStore, services } = dependencies;
  const { billing, networkStatus, getCurrentTime } = services;
  const { runUpdate } = appStore.getState();
  /** One entry per transaction, since a purchase can arrive by listener and by result. */
  const acknowledgements = new Map<string, Promise<void>>();

  function isPurchaseInProgress(): boolean {
    return appStore.getState().storedData.purchaseInProgress;
  }

  async function saveAndFinish(purchase: StorePurchase): Promise<void> {
    if (!(await storageStore.getState().flush())) throw new Error('Premium was not saved');
    await purchase.finish();
  }

  /** `purchaseInProgress` stays set until the store has acknowledged, so a failure is retried. */
  async function completePurchase(purchase: StorePurchase, isRestored: boolean): Promise<void> {
    const { productId, transactionId } = purchase;
    const restoredAt = isRestored ? toCalendarDate(getCurrentTime()) : null;
    runUpdate(setPurchaseInProgress, true);
    runUpdate(grantPremium, { productId, transactionId, restoredAt });

    const acknowledgement = acknowledgements.get(transactionId) ?? saveAndFinish(purchase);
    acknowledgements.set(transactionId, acknowledgement);
    try {
      await acknowledgement;
      runUpdate(setPurchaseInProgress, false);
    } catch {
      acknowledgements.delete(transactionId);
      diagnosticsStore.getState().record('billing.finishFailed');
    }
  }

  async function applyResult(
    result: BillingResult,
    operation: Operation
  ): Promise<PurchaseNotice | null> {
    if (result.status === 'purchased')
      await completePurchase(result.purchase, operation === 'restore');
    if (result.status === 'pending') runUpdate(setPurchaseInProgress, true);
    const notice = NOTICE_BY_STATUS[result.status];
    if (notice === 'unavailable') diagnosticsStore.getState().record(`billing.${result.status}`);
    return notice;
  }

  async function buyPremium(): Promise<PurchaseNotice | null> {
    const hasEarlierPurchase = isPurchaseInProgress();
    const isSaved = await storageStore.getState().commitUpdate(setPurchaseInProgress, true);
    if (!isSaved) return 'saveFailed';
    const result = await billing.buy();
    const isRejected = result.status === 'cancelled' || result.status === 'refused';
    // An earlier attempt can still be approved, whatever happened to this one.
    if (isRejected && !hasEarlierPurchase) runUpdate(setPurchaseInProgress, false);
    return applyResult(result, 'buy');
  }

  async function restorePremium(): Promise<PurchaseNotice | null> {
    return applyResult(await billing.restore(), 'restore');
  }

  return createStore<PurchaseState>()((set, get) => {
    async function runOperation(
      operation: Operation,
      callStore: () => Promise<PurchaseNotice | null>
    ): Promise<void> {
      if (get().operation !== null) return;
      set({ operation, notice: null });
      try {
        set({ notice: (await networkStatus.isOffline()) ? 'unavailable' : await callStore() });
      } finally {
        set({ operation: null });
      }
    }

    return {
      operation: null,
      notice: null,

      start: () => {
        billing.setPurchaseListener((purchase) => void completePurchase(purchase, false));
        return get().refresh();
      },

      refresh: async () => {
        if (!isPurchaseInProgress() || get().operation !== null) return;
        // `notFound` leaves the flag set: the App Store does not list a purchase awaiting approval.
        const result = await billing.findPurchase();
        if (result.status === 'purchased') await completePurchase(result.purchase, false);
        if (result.status === 'pending') set({ notice: 'pending' });
      },

      buy: () => runOperation('buy', buyPremium),
      restore: () => runOperation('restore', restorePremium),

      dismissNotice: () => {
        if (get().notice !== 'pending' || !isPurchaseInProgress()) set({ notice: null });
      },
    };
  });
}
