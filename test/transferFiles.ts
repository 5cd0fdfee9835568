import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';

export function readSampleText(fileName: string): string {
  return readFileSync(join(__dirname, 'fixtures/transfer', fileName), 'utf8');
}

export function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? strToU8(content) : content;
}

/** Returns a ZIP archive of `contents` by path. */
export function buildArchive(
  contents: Record<string, string | Uint8Array>,
): Uint8Array {
  const entries = Object.entries(contents).map(
    ([path, content]) => [path, toBytes(content)] as const,
  );
  return zipSync(Object.fromEntries(entries), {
    mtime: '2026-06-01T12:00:00.000Z',
  });
}
