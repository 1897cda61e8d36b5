import { execFileSync } from 'node:child_process';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

const PORT = 8090;
const PHONE = { width: 390, height: 844 };

const SCREENSHOT_VARIANTS: Record<string, PlaywrightTestConfig<{ fontScale: number }>['use']> = {
  'en-light': {},
  'en-dark': { colorScheme: 'dark' },
  'ja-light': { locale: 'ja-JP' },
  'ja-dark': { locale: 'ja-JP', colorScheme: 'dark' },
  narrow: { locale: 'ja-JP', viewport: { width: 320, height: 568 } },
  tablet: { viewport: { width: 1024, height: 1366 }, deviceScaleFactor: 1 },
  'large-text': { fontScale: 2 },
};

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

export default defineConfig<{ fontScale: number }>({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PORT}`,
    viewport: PHONE,
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([variant, use]) => ({
      name: `screenshots/${variant}`,
      testDir: 'test/screenshots',
      use,
    })),
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `expo export -p web --output-dir dist dev && expo serve dev/dist --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
