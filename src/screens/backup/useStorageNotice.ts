import { useEffect, useState } from 'react';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useAppStore, useStoreApi } from '../../context/StoreContext';
import { formatCount } from '../../utils/text';

export interface StorageNotice {
  title: string;
  message: string;
  action?: { label: string; run: () => void };
}

const RETRY_FAILURE_MESSAGE = "That didn't work. Try again in a moment.";

/** Returns the most severe storage problem, and shows a toast when a write fails. */
export function useStorageNotice(): StorageNotice | undefined {
  const store = useStoreApi();
  const { showErrorToast } = useOverlays();
  const storageStatus = useAppStore(state => state.storageStatus);
  const hasWriteFailure = useAppStore(state => state.hasWriteFailure);
  const corruptRecordCount = useAppStore(state => state.corruptRecordCount);
  const [isCorruptionDismissed, setIsCorruptionDismissed] = useState(false);

  useEffect(() => {
    if (hasWriteFailure) {
      showErrorToast("Your last change couldn't be saved");
    }
  }, [hasWriteFailure, showErrorToast]);

  async function retryStorage(): Promise<void> {
    const { hydrate, flushWrites } = store.getState();
    await hydrate();
    if (!(await flushWrites())) {
      showErrorToast(RETRY_FAILURE_MESSAGE);
    }
  }

  const retryAction = { label: 'Retry', run: () => void retryStorage() };
  if (storageStatus === 'failed') {
    return {
      title: "Changes aren't being saved",
      message: "Your data couldn't be opened. Nothing was deleted.",
      action: retryAction,
    };
  }
  if (storageStatus === 'newerVersion') {
    return {
      title: "Changes aren't being saved",
      message:
        'Your data is from a newer version of Ringleaf. Update the app to open it.',
    };
  }
  if (hasWriteFailure) {
    return {
      title: "Some changes aren't saved",
      message: 'Free up space, or export a backup before you close the app.',
      action: retryAction,
    };
  }
  if (corruptRecordCount > 0 && !isCorruptionDismissed) {
    return {
      title: `${formatCount(corruptRecordCount, 'damaged record')} can't be read`,
      message: 'Everything else opened normally.',
      action: { label: 'Dismiss', run: () => setIsCorruptionDismissed(true) },
    };
  }
  return undefined;
}
