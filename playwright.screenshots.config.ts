import { defineConfig } from '@playwright/test';
import { SHARED_CONFIG } from './e2e/support/sharedConfig';

export default defineConfig(SHARED_CONFIG, {
  testDir: 'e2e/states',
  testMatch: '*.ts',
  timeout: 180_000,
  use: {
    colorScheme: 'dark',
    contextOptions: { reducedMotion: 'reduce' },
    deviceScaleFactor: Number(process.env.PIXEL_RATIO ?? 1),
  },
});
