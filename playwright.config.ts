import {defineConfig} from '@playwright/test';
import {WEB_URL} from './dev/emulators';
import {findChromium} from './dev/scripts/prerequisites';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  // The Functions emulator starts a process for each cold or concurrent call.
  timeout: 180_000,
  expect: {timeout: 30_000},
  projects: [
    // These tests change global data, so they finish before the others start.
    {name: 'exclusive', grep: /@exclusive/},
    {name: 'parallel', grepInvert: /@exclusive/, dependencies: ['exclusive']},
  ],
  use: {
    baseURL: WEB_URL,
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
