import type { AppServices, PickedFile } from './types';

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`byteCount ${byteCount} exceeds maxByteCount ${maxByteCount}`);
    this.name = 'FileTooLargeError';
  }
}

function assertByteCount(byteCount: number, maxByteCount: number): void {
  if (byteCount > maxByteCount) {
    throw new FileTooLargeError(byteCount, maxByteCount);
  }
}

/** Reads `file`. Throws `FileTooLargeError` before reading if it exceeds `maxByteCount`. */
export async function readPickedFile(
  { filePicker, fileSystem }: Pick<AppServices, 'filePicker' | 'fileSystem'>,
  file: PickedFile,
  maxByteCount: number,
): Promise<Uint8Array> {
  assertByteCount(file.byteCount ?? 0, maxByteCount);
  const path = await filePicker.copyToTemporaryFile(file);
  assertByteCount(await fileSystem.getByteCount(path), maxByteCount);
  return fileSystem.readFile(path);
}
