import type {
  AppServices,
  Clipboard,
  FilePicker,
  FileSystem,
  Haptics,
  PickedFile,
  ShareSheet,
  ViewCapture,
} from '../../src/services/types';
import FakeDatePicker from './FakeDatePicker';
import { createMemoryStorage } from './memoryStorage';

const CACHE_DIRECTORY = '/cache';

function createFakeFileSystem() {
  const files = new Map<string, Uint8Array>();
  function getBytes(path: string): Uint8Array {
    const bytes = files.get(path);
    if (!bytes) {
      throw new Error(`No file at path ${path}`);
    }
    return bytes;
  }
  const fileSystem: jest.Mocked<FileSystem> = {
    writeTemporaryFile: jest.fn((fileName, bytes) => {
      const path = `${CACHE_DIRECTORY}/${fileName}`;
      files.set(path, bytes);
      return Promise.resolve(path);
    }),
    readFile: jest.fn(path => Promise.resolve(getBytes(path))),
    getByteCount: jest.fn(path => Promise.resolve(getBytes(path).length)),
    removeTemporaryFiles: jest.fn(() => Promise.resolve(files.clear())),
  };
  return {
    ...fileSystem,
    files,
    readText: (path: string) => new TextDecoder().decode(getBytes(path)),
  };
}

function createFakeFilePicker(files: Map<string, Uint8Array>) {
  let selection: PickedFile[] = [];
  const filePicker: jest.Mocked<FilePicker> = {
    pickFiles: jest.fn(_options => Promise.resolve(selection)),
    copyToTemporaryFile: jest.fn(file => Promise.resolve(file.uri)),
    saveFile: jest.fn(_file => Promise.resolve('completed')),
  };
  return {
    ...filePicker,
    /** Sets what the user will pick, as contents by file name. Until then, the user cancels. */
    selectFiles(contents: Record<string, string | Uint8Array>) {
      selection = Object.entries(contents).map(([name, content]) => {
        const bytes =
          typeof content === 'string'
            ? new TextEncoder().encode(content)
            : content;
        const uri = `${CACHE_DIRECTORY}/picked/${name}`;
        files.set(uri, bytes);
        return { uri, name, byteCount: bytes.length };
      });
    },
  };
}

export function createFakeServices() {
  const fileSystem = createFakeFileSystem();
  const shareSheet: jest.Mocked<ShareSheet> = {
    shareFile: jest.fn(_file => Promise.resolve('completed')),
  };
  const clipboard: jest.Mocked<Clipboard> = {
    setText: jest.fn(_text => Promise.resolve()),
  };
  const haptics: jest.Mocked<Haptics> = { triggerLightImpact: jest.fn() };
  const viewCapture: jest.Mocked<ViewCapture> = {
    capturePng: jest.fn((_viewRef, { fileName }) =>
      fileSystem.writeTemporaryFile(fileName, new Uint8Array()),
    ),
  };
  return {
    storage: createMemoryStorage(),
    fileSystem,
    filePicker: createFakeFilePicker(fileSystem.files),
    shareSheet,
    clipboard,
    haptics,
    viewCapture,
    DatePicker: FakeDatePicker,
    locale: 'en-US',
    getFontScale: (): number => 1,
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
