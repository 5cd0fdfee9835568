import { useExclusiveTask } from '../../../components/controls/useExclusiveTask';
import { useOverlays } from '../../../components/overlays/OverlayContext';
import { useServices } from '../../../context/ServicesContext';
import { formatNoteAsMarkdown } from '../../../domain/markdown/shareText';
import { getDisplayTitle } from '../../../domain/notes/displayTitle';
import type { Note } from '../../../domain/notes/schemas';
import { toSafeFileName } from '../../../utils/fileNames';

/** Shares a note as a Markdown file. `isSharing` is true until the share sheet closes. */
export function useShareNote() {
  const { fileSystem, shareSheet } = useServices();
  const { showErrorToast } = useOverlays();
  const { runningKind, startTask } = useExclusiveTask<'share'>();

  async function shareFile(note: Note) {
    try {
      const path = await fileSystem.writeTemporaryFile(
        `${toSafeFileName(getDisplayTitle(note).text, 'Note')}.md`,
        new TextEncoder().encode(formatNoteAsMarkdown(note)),
      );
      await shareSheet.shareFile({ path, mimeType: 'text/markdown' });
    } catch {
      showErrorToast("This note couldn't be shared. Try again.");
    }
  }

  return {
    shareNote: (note: Note) => startTask('share', () => shareFile(note)),
    isSharing: runningKind !== undefined,
  };
}
