import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Upload from 'lucide-react-native/icons/upload';
import ListRow from '../../components/controls/ListRow';
import { useExclusiveTask } from '../../components/controls/useExclusiveTask';
import Divider from '../../components/layout/Divider';
import { useAppStore } from '../../context/StoreContext';
import { describeLastExport } from '../../domain/backup/describeLastExport';
import { useExportBackup, type ExportTarget } from './useExportBackup';
import { useRestoreBackup } from './useRestoreBackup';

type TaskKind = ExportTarget | 'restore';

/** The export and restore rows of a `RowGroup`. */
export default function BackupRows() {
  const isReady = useAppStore(state => state.storageStatus === 'ready');
  const lastExportText = useAppStore(state =>
    describeLastExport(state.lastExportedAt, state.today),
  );
  const { exportBackup, exportProgress } = useExportBackup();
  const restoreBackup = useRestoreBackup();
  const { runningKind, startTask } = useExclusiveTask<TaskKind>();

  function getRowProps(kind: TaskKind, idleSubtitle?: string) {
    const isBusy = runningKind === kind;
    return {
      subtitle:
        isBusy && exportProgress !== undefined
          ? `Preparing… ${Math.floor(exportProgress * 100)}%`
          : idleSubtitle,
      hasChevron: true,
      isBusy,
      isDisabled: !isReady,
      onPress: () =>
        startTask(kind, () =>
          kind === 'restore' ? restoreBackup() : exportBackup(kind),
        ),
    };
  }

  return (
    <>
      <ListRow
        title="Export backup"
        icon={Upload}
        {...getRowProps(
          'share',
          isReady ? lastExportText : 'Unavailable until your data opens',
        )}
      />
      <Divider />
      <ListRow
        title="Save backup to a file"
        icon={FolderDown}
        {...getRowProps('save')}
      />
      <Divider />
      <ListRow
        title="Restore backup"
        icon={Download}
        {...getRowProps('restore')}
      />
    </>
  );
}
