import { useEffect } from 'react';
import { useAppStore } from '../../context/StoreContext';

const RETRY_INTERVAL_MS = 10_000;

/** Retries a failed write at a fixed interval until it succeeds. */
export function useWriteRetry(): void {
  const hasWriteFailure = useAppStore(state => state.hasWriteFailure);
  const flushWrites = useAppStore(state => state.flushWrites);

  useEffect(() => {
    if (!hasWriteFailure) {
      return undefined;
    }
    const interval = setInterval(() => void flushWrites(), RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [hasWriteFailure, flushWrites]);
}
