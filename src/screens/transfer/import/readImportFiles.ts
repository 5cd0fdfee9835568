import { ImportRejection } from '../../../domain/transfer/importRejection';
import { formatMegabytes } from '../../../domain/transfer/limits';
import type { NamedBytes } from '../../../domain/transfer/notes/noteSources';
import {
  FileTooLargeError,
  readPickedFile,
} from '../../../services/readPickedFile';
import type { AppServices, PickedFile } from '../../../services/types';
import type { ProgressListener } from '../../../utils/progress';
import { sumBy } from '../../../utils/records';

/** Reads `files`. Throws `ImportRejection` before reading past `maxByteCount` in total. */
export async function readImportFiles(
  services: AppServices,
  files: readonly PickedFile[],
  maxByteCount: number,
  onProgress: ProgressListener,
): Promise<NamedBytes[]> {
  const subject = files.length === 1 ? 'This file is' : 'These files are';
  const tooLargeMessage = `${subject} larger than ${formatMegabytes(maxByteCount)}. Import your data in smaller parts.`;
  if (sumBy(files, ({ byteCount }) => byteCount ?? 0) > maxByteCount) {
    throw new ImportRejection(tooLargeMessage);
  }
  const contents: NamedBytes[] = [];
  let remainingByteCount = maxByteCount;
  for (const file of files) {
    const bytes = await readPickedFile(
      services,
      file,
      remainingByteCount,
    ).catch((cause: unknown) => {
      throw new ImportRejection(
        cause instanceof FileTooLargeError
          ? tooLargeMessage
          : `“${file.name}” couldn't be opened. If it is in cloud storage, download it to this phone first.`,
        { cause },
      );
    });
    contents.push({ name: file.name, bytes });
    remainingByteCount -= bytes.length;
    onProgress(contents.length / files.length);
  }
  return contents;
}
