import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/findChromium';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.ts',
  reporter: 'list',
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    viewport: { width: 1280, height: 900 },
    actionTimeout: 90_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Playwright's defaults already turn off background networking, sync and component updates.
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
});
