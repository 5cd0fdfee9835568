import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import type {
  FilePicker,
  HandoverResult,
  OutgoingFile,
  PickedFile,
} from '../types';
import { fileSystem } from './fileSystem';
import { toFilePath, toFileUri } from './fileUris';

/** A provider's display name may be an invalid file name, so copies use a constant one. */
const COPY_FILE_NAME = 'picked';
const UNNAMED_FILE_NAME = 'Untitled';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function pickFiles(options: {
  allowMultiple: boolean;
}): Promise<PickedFile[]> {
  try {
    // No type filter: Android providers report unreliable MIME types.
    const documents = await pick({
      allowMultiSelection: options.allowMultiple,
    });
    return documents.map(({ uri, name, size }) => ({
      uri,
      name: name ?? UNNAMED_FILE_NAME,
      byteCount: size ?? null,
    }));
  } catch (error) {
    if (isCancellation(error)) {
      return [];
    }
    throw error;
  }
}

async function copyToTemporaryFile(file: PickedFile): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: file.uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'success') {
    return toFilePath(copy.localUri);
  }
  // Android reports a zero-byte copy as an error.
  if (file.byteCount === 0) {
    return fileSystem.writeTemporaryFile(COPY_FILE_NAME, new Uint8Array());
  }
  throw new Error(`keepLocalCopy failed for ${file.uri}: ${copy.copyError}`);
}

async function saveFile({
  path,
  mimeType,
}: OutgoingFile): Promise<HandoverResult> {
  try {
    const [document] = await saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: path.slice(path.lastIndexOf('/') + 1),
      mimeType,
      // iOS moves the source file by default.
      copy: true,
    });
    if (document.error) {
      throw new Error(`saveDocuments failed for ${path}: ${document.error}`);
    }
    return 'completed';
  } catch (error) {
    if (isCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}

export const filePicker: FilePicker = {
  pickFiles,
  copyToTemporaryFile,
  saveFile,
};
