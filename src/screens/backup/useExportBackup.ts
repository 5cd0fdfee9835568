import { useState } from 'react';
import { useOverlays } from '../../components/overlays/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useStoreApi } from '../../context/StoreContext';
import { serializeBackup } from '../../domain/backup/backupFile';
import {
  BACKUP_MIME_TYPE,
  BackupError,
  getBackupFileName,
} from '../../domain/backup/format';
import type { OutgoingFile } from '../../services/types';
import { getCurrentTimestamp, toIsoDate } from '../../utils/dates';
import { formatCount } from '../../utils/text';

export type ExportTarget = 'share' | 'save';

/** `exportBackup` never rejects. `exportProgress` is defined while it prepares the file. */
export function useExportBackup() {
  const store = useStoreApi();
  const { fileSystem, filePicker, shareSheet } = useServices();
  const { showDialog, showToast } = useOverlays();
  const [exportProgress, setExportProgress] = useState<number>();

  async function confirmOmissions(): Promise<boolean> {
    const { corruptRecordCount } = store.getState();
    return (
      corruptRecordCount === 0 ||
      showDialog({
        title: 'Something will be left out',
        message: `${formatCount(corruptRecordCount, 'damaged record')} can't be read and won't be in the backup. Everything else will be.`,
        confirmLabel: 'Export anyway',
      })
    );
  }

  async function writeBackupFile(): Promise<OutgoingFile> {
    setExportProgress(0);
    try {
      const bytes = await serializeBackup(
        { exportedAt: getCurrentTimestamp(), data: store.getState() },
        { onProgress: setExportProgress },
      );
      const fileName = getBackupFileName(toIsoDate(new Date()));
      const path = await fileSystem.writeTemporaryFile(fileName, bytes);
      return { path, mimeType: BACKUP_MIME_TYPE };
    } finally {
      setExportProgress(undefined);
    }
  }

  async function exportBackup(target: ExportTarget): Promise<void> {
    if (!(await confirmOmissions())) {
      return;
    }
    try {
      const file = await writeBackupFile();
      const result = await (target === 'share'
        ? shareSheet.shareFile(file)
        : filePicker.saveFile(file));
      if (result === 'completed') {
        await store.getState().markExported();
        showToast(target === 'share' ? 'Backup exported' : 'Backup saved');
      }
    } catch (error) {
      void showDialog({
        title: "The backup wasn't exported",
        message:
          error instanceof BackupError
            ? error.message
            : 'Check that your phone has free space, then try again.',
        confirmLabel: 'OK',
        cancelLabel: null,
      });
    }
  }

  return { exportBackup, exportProgress };
}
