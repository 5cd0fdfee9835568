import { createContext } from 'react';
import { useStore } from 'zustand';
import type { AppStore, StoreState } from '../store/types';
import { useRequiredContext } from './useRequiredContext';

export const StoreContext = createContext<AppStore | null>(null);

/** Returns the store itself, for reading state in an event handler without subscribing. */
export function useStoreApi(): AppStore {
  return useRequiredContext(StoreContext, 'StoreContext');
}

/** Subscribes to the value of `selector`, which must not create a new object on each call. */
export function useAppStore<T>(selector: (state: StoreState) => T): T {
  return useStore(useStoreApi(), selector);
}
