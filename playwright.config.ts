import { tmpdir } from 'node:os';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  BACKEND_DIRECTORY,
  findChromium,
  getServerEnvironment,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const DEV_SERVER = '.venv/bin/python -m dev';
const SERVER_LOG = path.join(tmpdir(), `genba-e2e-${API_PORT}.log`);

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'flows', testDir: 'e2e/flows', outputDir: 'test-results/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', outputDir: 'test-results/screenshots' },
  ],
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--autoplay-policy=no-user-gesture-required'] },
  },
  webServer: [
    {
      command: [
        `${DEV_SERVER} drop-database`,
        `${DEV_SERVER} prepare`,
        `(${DEV_SERVER} worker & ${DEV_SERVER} api --port ${API_PORT} --workers 2) 2> "${SERVER_LOG}"`,
      ].join(' && '),
      cwd: BACKEND_DIRECTORY,
      env: getServerEnvironment(),
      url: `${API_URL}/health`,
      timeout: 180_000,
    },
    { command: `npx sirv dev/dist --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`, url: PREVIEW_URL },
  ],
});
