import { useEffect, useState, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { createFirstLaunchSettings } from '../domain/settings/firstLaunchSettings';
import { createAppStore } from '../store/createAppStore';
import { useServices } from './ServicesContext';
import { StoreContext } from './StoreContext';

/** Bounds how late `today` changes after midnight or a change of time zone. */
const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Creates and hydrates the store, and connects it to the clock and the app's life cycle. */
export default function StoreProvider({ children }: PropsWithChildren) {
  const { storage, fileSystem, locale } = useServices();
  const [store] = useState(() =>
    createAppStore(storage, createFirstLaunchSettings(locale)),
  );

  useEffect(() => {
    void store.getState().hydrate();
    // A failure is harmless: the system evicts the cache directory itself.
    fileSystem.removeTemporaryFiles().catch(() => undefined);
  }, [store, fileSystem]);

  useEffect(() => {
    const { refreshToday, flushWrites } = store.getState();
    const interval = setInterval(refreshToday, CLOCK_POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'active') {
        refreshToday();
      } else {
        void flushWrites();
      }
    });
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [store]);

  return <StoreContext value={store}>{children}</StoreContext>;
}
