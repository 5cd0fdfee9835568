import { posix } from 'node:path';
import { NativeModules } from 'react-native';

const CACHE_DIRECTORY = '/app/cache';
const TEMPORARY_DIRECTORY = '/app/tmp';

/** The contents of the fake file system, by path. */
export const files = new Map<string, Buffer>();
const directories = new Set<string>();

function getFile(path: string): Buffer {
  const content = files.get(path);
  if (!content) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return content;
}

function setFile(path: string, content: Buffer): void {
  if (!directories.has(posix.dirname(path))) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  files.set(path, content);
}

export function addFile(path: string, content: string): void {
  directories.add(posix.dirname(path));
  files.set(path, Buffer.from(content));
}

/** The native module of react-native-fs, with the stricter behaviour of the two platforms. */
export const nativeFileSystem = {
  getConstants: () => ({
    CachesDirectoryPath: CACHE_DIRECTORY,
    TemporaryDirectoryPath: TEMPORARY_DIRECTORY,
  }),
  mkdir: async (path: string) => {
    directories.add(path);
  },
  exists: async (path: string) => files.has(path) || directories.has(path),
  stat: async (path: string) => ({ size: getFile(path).length }),
  read: async (path: string, length: number, position: number) => {
    const chunk = getFile(path).subarray(position, position + length);
    if (chunk.length === 0) {
      throw new Error(`Android cannot read at position ${position}: EOF`);
    }
    return chunk.toString('base64');
  },
  writeFile: async (path: string, base64: string) =>
    setFile(path, Buffer.from(base64, 'base64')),
  appendFile: async (path: string, base64: string) =>
    setFile(
      path,
      Buffer.concat([getFile(path), Buffer.from(base64, 'base64')]),
    ),
  moveFile: async (sourcePath: string, destinationPath: string) => {
    if (files.has(destinationPath)) {
      throw new Error(`iOS cannot move to the existing ${destinationPath}`);
    }
    setFile(destinationPath, getFile(sourcePath));
    files.delete(sourcePath);
  },
  readDir: async (directory: string) =>
    [...directories, ...files.keys()]
      .filter(path => posix.dirname(path) === directory)
      .map(path => ({ path, name: posix.basename(path) })),
  unlink: async (targetPath: string) => {
    if (!directories.delete(targetPath)) {
      getFile(targetPath);
    }
    for (const path of files.keys()) {
      if (path === targetPath || path.startsWith(`${targetPath}/`)) {
        files.delete(path);
      }
    }
  },
};

NativeModules.ReactNativeFs = nativeFileSystem;

beforeEach(() => {
  files.clear();
  directories.clear();
});
