import type { PlaywrightTestConfig } from '@playwright/test';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PORT = process.env.PORT ?? '4173';

/** Returns undefined if none is installed, in which case Playwright uses its own download. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(candidate => existsSync(candidate))
  );
}

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** The settings shared by the e2e suite, the screenshots and the UI benchmarks. */
export const SHARED_CONFIG = {
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: '50%',
  // A repeated test is listed as flaky in the report.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    viewport: PHONE_VIEWPORT,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-domain-reliability',
        '--no-pings',
        // Each browser context would otherwise start two renderers for the address bar.
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
        // No host name resolves, so nothing leaves the machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npx vite build --logLevel warn && npx vite preview',
        cwd: path.resolve(__dirname, '../..'),
        url: `http://127.0.0.1:${PORT}/app.html`,
        env: { PORT },
        timeout: 600_000,
      },
} satisfies PlaywrightTestConfig;
