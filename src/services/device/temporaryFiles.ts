import {
  CachesDirectoryPath,
  TemporaryDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { validate as isUuid } from 'uuid';

const OUTPUT_DIRECTORY_NAME = 'outgoing';
/** Inside the cache directory, which the FileProvider of react-native-share exposes. */
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/${OUTPUT_DIRECTORY_NAME}`;

/** Returns a vacant path for `fileName`, removing an earlier file of that name. */
export async function prepareTemporaryPath(fileName: string): Promise<string> {
  const path = `${OUTPUT_DIRECTORY}/${fileName}`;
  await mkdir(OUTPUT_DIRECTORY);
  if (await exists(path)) {
    await unlink(path);
  }
  return path;
}

/**
 * Matches the output directory and the document picker's copies: `keepLocalCopy` creates a
 * UUID-named directory per call, and iOS first imports each file into `<bundle id>-Inbox`.
 */
function isTemporaryDirectoryName(name: string): boolean {
  return (
    name === OUTPUT_DIRECTORY_NAME || isUuid(name) || name.endsWith('-Inbox')
  );
}

export async function removeTemporaryFiles(): Promise<void> {
  for (const parentDirectory of [CachesDirectoryPath, TemporaryDirectoryPath]) {
    const entries = await readDir(parentDirectory);
    await Promise.all(
      entries
        .filter(entry => isTemporaryDirectoryName(entry.name))
        .map(entry => unlink(entry.path)),
    );
  }
}
