import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';
import { BASE_VARIANT } from './support/variants';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../build/screenshot-failures',
  timeout: 900_000,
  projects: [{ use: { viewport: BASE_VARIANT.viewport, deviceScaleFactor: Number(process.env.SCALE ?? 1) } }],
  webServer: baseConfig.webServer && { ...baseConfig.webServer, cwd: '..' },
});
