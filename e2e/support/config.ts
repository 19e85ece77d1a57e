import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';
import which from 'which';
import { PROJECT_DIRECTORY } from '../../dev/serverProcess';
import { SCREENS } from './screens';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Each new context would spend a second of CPU time on an address bar that nobody sees.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // This list replaces Playwright's, so it repeats the entries that affect these tests.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map(command => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export function createSharedConfig(): PlaywrightTestConfig {
  // Workers inherit the variable, so one run has one directory and concurrent runs have their own.
  process.env.E2E_RUN_ID ??= String(process.pid);
  return {
    globalSetup: path.join(__dirname, 'globalSetup.ts'),
    outputDir: path.join(PROJECT_DIRECTORY, 'test-results', process.env.E2E_RUN_ID),
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    reporter: 'list',
    timeout: 90_000,
    expect: { timeout: 15_000 },
    use: {
      viewport: SCREENS.standard.size,
      hasTouch: true,
      isMobile: true,
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      actionTimeout: 15_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        args: [
          '--disable-background-networking',
          `--disable-features=${DISABLED_FEATURES.join(',')}`,
          '--disable-gpu',
          // A page lives for seconds, too short for the optimising compiler to repay its CPU time.
          '--js-flags=--no-turbofan',
          '--no-proxy-server',
          '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        ],
      },
    },
  };
}
