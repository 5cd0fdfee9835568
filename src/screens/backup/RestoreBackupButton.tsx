import Button from '../../components/controls/Button';
import { useExclusiveTask } from '../../components/controls/useExclusiveTask';
import { useAppStore } from '../../context/StoreContext';
import { isFreshInstall } from '../../domain/appData';
import { useRestoreBackup } from './useRestoreBackup';

/** Offers a restore on a fresh install, and renders nothing once there is data to lose. */
export default function RestoreBackupButton() {
  const isOffered = useAppStore(
    state => state.storageStatus === 'ready' && isFreshInstall(state),
  );
  const restoreBackup = useRestoreBackup();
  const { runningKind, startTask } = useExclusiveTask<'restore'>();

  return (
    isOffered && (
      <Button
        label="Restore a backup"
        variant="text"
        isBusy={runningKind !== undefined}
        onPress={() => startTask('restore', restoreBackup)}
      />
    )
  );
}
