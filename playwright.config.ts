import { execSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL } from './e2e/support/addresses';

const PREVIEW_PORT = 8181;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SERVER_COMMAND = 'poetry -C server run python -m dev';

const dataDirectory = path.join(tmpdir(), `leklek-e2e-${API_PORT}`);
// A running preview, such as that of `npm run dev`, saves the export.
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;

const apiServer = {
  command: `rm -rf "${dataDirectory}" && ${SERVER_COMMAND} migrate && concurrently "${SERVER_COMMAND} api" "${SERVER_COMMAND} worker"`,
  url: `${API_URL}/health`,
  timeout: 180_000,
  env: {
    API_HOST: '127.0.0.1',
    API_PORT,
    DATA_DIRECTORY: dataDirectory,
    DATABASE_URL: '',
    REDIS_URL: '',
    MODEL_BASE_URL: '',
  },
};

const previewServer = {
  command: `expo export --platform web && expo serve --port ${PREVIEW_PORT}`,
  cwd: 'dev',
  port: PREVIEW_PORT,
  timeout: 600_000,
};

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: runningPreviewUrl ? [apiServer] : [apiServer, previewServer],
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: PHONE,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim(),
      args: ['--disable-gpu', '--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    ...['en', 'zh-Hant'].flatMap((appLocale) =>
      [PHONE, SMALL_PHONE].map((viewport) => ({
        name: `screens-${appLocale}-${viewport.width}`,
        testDir: 'e2e/screens',
        use: { appLocale, viewport },
      })),
    ),
  ],
});
