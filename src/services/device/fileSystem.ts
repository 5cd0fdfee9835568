import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem } from '../types';
import { prepareTemporaryPath, removeTemporaryFiles } from './temporaryFiles';

/** A large file as one base64 string exceeds the Java heap and Hermes' string length limit. */
const CHUNK_BYTE_COUNT = 1024 * 1024;

async function writeTemporaryFile(
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  const path = await prepareTemporaryPath(fileName);
  await writeFile(path, '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await appendFile(path, fromByteArray(chunk), 'base64');
  }
  return path;
}

async function getByteCount(path: string): Promise<number> {
  return (await stat(path)).size;
}

async function readFile(path: string): Promise<Uint8Array> {
  const bytes = new Uint8Array(await getByteCount(path));
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = await read(path, CHUNK_BYTE_COUNT, offset, 'base64');
    bytes.set(toByteArray(chunk), offset);
  }
  return bytes;
}

export const fileSystem: FileSystem = {
  writeTemporaryFile,
  readFile,
  getByteCount,
  removeTemporaryFiles,
};
