import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Overview } from '@/domain/overview';
import type { Services } from '@/services/services';
import type { Actions } from '@/stores/actions';
import type { AppState } from '@/stores/app-store';
import type { Stores } from '@/stores/create-stores';

export const AppContext = createContext<{ stores: Stores; services: Services } | null>(null);

function useAppContext(): { stores: Stores; services: Services } {
  const context = use(AppContext);
  if (!context) throw new Error('AppContext is null: render this component inside AppProviders.');
  return context;
}

export function useStores(): Stores {
  return useAppContext().stores;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useActions(): Actions {
  return useStores().actions;
}

/** `selector` must return a primitive or a reference that the state already holds. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useStores().appStore, selector);
}

/** The entitled data and everything derived from it. Renders again after every change. */
export function useOverview(): Overview {
  return useAppState((state) => state.overview);
}

export function useIsPremium(): boolean {
  return useAppState((state) => state.overview.data.settings.premium);
}
