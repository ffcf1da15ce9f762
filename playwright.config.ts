import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './scripts/getChromiumLaunchOptions';

const STATIC_SERVER_PORT = 8099;

/** Set APP_URL to test a running `npm run dev` instead of the export in dev/build. */
const baseURL = process.env.APP_URL ?? `http://127.0.0.1:${STATIC_SERVER_PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  workers: '75%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'phone', grepInvert: /@tablet/, use: { viewport: { width: 390, height: 844 } } },
    // The tablet repeats the acceptance checks and the specs whose layout differs from the phone's.
    {
      name: 'tablet',
      grep: /acceptance|@tablet|workspace|accessibility/,
      use: { viewport: { width: 1180, height: 820 } },
    },
  ],
  webServer: process.env.APP_URL
    ? undefined
    : { command: `sirv dev/build --quiet --host 127.0.0.1 --port ${STATIC_SERVER_PORT}`, url: baseURL },
});
