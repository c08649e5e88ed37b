import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../dev/devProcesses';

// The headless shell comes first: it opens no browser window for each test, which saves CPU time.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidatePaths = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: join(__dirname, 'globalSetup.ts'),
  outputDir: join(REPOSITORY_DIRECTORY, 'test-results'),
  // Tests share one server, whose injected faults and review queue are global.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    permissions: ['clipboard-read', 'clipboard-write', 'microphone'],
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
      ],
    },
  },
};
