import type {
  AppServices,
  HandoverResult,
  OutgoingFile,
} from '../../src/services/types';

type FileServices = Pick<
  AppServices,
  'fileSystem' | 'filePicker' | 'shareSheet'
>;

const TEMPORARY_DIRECTORY = '/temporary/';
const OBJECT_URL_LIFETIME_MS = 60_000;

function openFileInput(allowMultiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = allowMultiple;
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), OBJECT_URL_LIFETIME_MS);
}

/** Files are held in memory. The picker is a file input; saving and sharing are downloads. */
export function createFileServices(): FileServices {
  const blobsByPath = new Map<string, Blob>();

  function addBlob(path: string, blob: Blob): string {
    blobsByPath.set(path, blob);
    return path;
  }

  function getBlob(path: string): Promise<Blob> {
    const blob = blobsByPath.get(path);
    return blob
      ? Promise.resolve(blob)
      : Promise.reject(new Error(`No file exists at path ${path}`));
  }

  async function downloadFile(file: OutgoingFile): Promise<HandoverResult> {
    const blob = new Blob([await getBlob(file.path)], { type: file.mimeType });
    downloadBlob(blob, file.path.slice(TEMPORARY_DIRECTORY.length));
    return 'completed';
  }

  return {
    fileSystem: {
      writeTemporaryFile: (fileName, bytes) =>
        Promise.resolve(
          addBlob(TEMPORARY_DIRECTORY + fileName, new Blob([bytes.slice()])),
        ),
      readFile: async path =>
        new Uint8Array(await (await getBlob(path)).arrayBuffer()),
      getByteCount: async path => (await getBlob(path)).size,
      removeTemporaryFiles: () => Promise.resolve(blobsByPath.clear()),
    },
    filePicker: {
      pickFiles: async ({ allowMultiple }) =>
        (await openFileInput(allowMultiple)).map(file => ({
          uri: addBlob(`/picked/${blobsByPath.size}`, file),
          name: file.name,
          byteCount: file.size,
        })),
      copyToTemporaryFile: async ({ uri, name }) =>
        addBlob(TEMPORARY_DIRECTORY + name, await getBlob(uri)),
      saveFile: downloadFile,
    },
    shareSheet: { shareFile: downloadFile },
  };
}
