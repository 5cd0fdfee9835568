import type { Locator } from '@playwright/test';
import { readFile } from 'node:fs/promises';

export interface TestFile {
  name: string;
  content: string | Uint8Array;
}

/** Taps `trigger` and chooses `files` in the picker that it opens. */
export async function chooseFiles(
  trigger: Locator,
  ...files: TestFile[]
): Promise<void> {
  const [fileChooser] = await Promise.all([
    trigger.page().waitForEvent('filechooser'),
    trigger.tap(),
  ]);
  await fileChooser.setFiles(
    files.map(({ name, content }) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}

/** Taps `trigger` and returns the file that the app then shares or saves. */
export async function readDownload(
  trigger: Locator,
): Promise<{ name: string; content: Buffer }> {
  const [download] = await Promise.all([
    trigger.page().waitForEvent('download', { timeout: 60_000 }),
    trigger.tap(),
  ]);
  return {
    name: download.suggestedFilename(),
    content: await readFile(await download.path()),
  };
}
