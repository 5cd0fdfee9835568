import { useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreApi } from '../../context/StoreContext';
import { parseBackup } from '../../domain/backup/backupFile';
import {
  BackupError,
  MAX_BACKUP_BYTE_COUNT,
  MAX_BACKUP_MEGABYTES,
  type Backup,
} from '../../domain/backup/format';
import {
  FileTooLargeError,
  readPickedFile,
} from '../../services/readPickedFile';
import { formatDate, toIsoDate } from '../../utils/dates';
import RecordCountTable from './RecordCountTable';

function describeReadError(error: unknown): string {
  if (error instanceof BackupError) {
    return error.message;
  }
  return error instanceof FileTooLargeError
    ? `The file is larger than ${MAX_BACKUP_MEGABYTES} MB.`
    : "The file couldn't be opened. If it is in a cloud drive, download it first.";
}

/** Returns a function that picks a file, validates it, asks for confirmation and restores it. It never rejects. */
export function useRestoreBackup(): () => Promise<void> {
  const store = useStoreApi();
  const services = useServices();
  const { showDialog, showToast } = useOverlays();
  const { restoreData, setRestoreProgress } = store.getState();

  function showFailure(title: string, message: string): void {
    void showDialog({ title, message, confirmLabel: 'OK', cancelLabel: null });
  }

  /** Returns undefined if the user cancels or the file is refused. */
  async function pickBackup(): Promise<Backup | undefined> {
    const onProgress = (ratio: number) =>
      setRestoreProgress({ stage: 'reading', ratio });
    try {
      const [file] = await services.filePicker.pickFiles({
        allowMultiple: false,
      });
      if (!file) {
        return undefined;
      }
      onProgress(0);
      const bytes = await readPickedFile(services, file, MAX_BACKUP_BYTE_COUNT);
      return await parseBackup(bytes, { onProgress });
    } catch (error) {
      showFailure("This backup can't be read", describeReadError(error));
      return undefined;
    } finally {
      setRestoreProgress(null);
    }
  }

  function confirmRestore({ exportedAt, data }: Backup): Promise<boolean> {
    const date = formatDate(toIsoDate(new Date(exportedAt)), 'MMM D, YYYY');
    return showDialog({
      title: 'Restore this backup?',
      message: `The backup from ${date} replaces all your data and settings. This can't be undone.`,
      content: <RecordCountTable current={store.getState()} backup={data} />,
      confirmLabel: 'Restore',
      isDestructive: true,
    });
  }

  async function replaceData({ data }: Backup): Promise<void> {
    const onProgress = (ratio: number) =>
      setRestoreProgress({ stage: 'writing', ratio });
    onProgress(0);
    try {
      await restoreData(data, onProgress);
      showToast('Backup restored');
    } catch {
      showFailure(
        "The backup wasn't restored",
        'Your data is unchanged. Check that your phone has free space, then try again.',
      );
    } finally {
      setRestoreProgress(null);
    }
  }

  return async () => {
    const backup = await pickBackup();
    if (backup && (await confirmRestore(backup))) {
      await replaceData(backup);
    }
  };
}
