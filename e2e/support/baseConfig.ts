import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

export const PROJECT_DIRECTORY = path.join(__dirname, '..', '..');

const ENV_PATH = path.join(PROJECT_DIRECTORY, '.env');
if (existsSync(ENV_PATH)) {
  process.loadEnvFile(ENV_PATH);
}

const PORT = process.env.E2E_PORT ?? '8100';
export const BASE_URL = `http://127.0.0.1:${PORT}`;
export const TIME_ZONE = 'America/Toronto';

function findChromium() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'].map((name) =>
        path.join(directory, name),
      ),
    );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}

export const baseConfig: PlaywrightTestConfig = {
  globalSetup: path.join(__dirname, 'globalSetup.ts'),
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: BASE_URL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: TIME_ZONE,
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  webServer: {
    command: 'node scripts/python.mjs -m dev.e2e_server',
    cwd: PROJECT_DIRECTORY,
    env: { PORT },
    url: `${BASE_URL}/health`,
    stdout: 'ignore',
    timeout: 300_000,
  },
};
