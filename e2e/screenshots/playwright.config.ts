import { defineConfig } from '@playwright/test';
import { createSharedConfig } from '../support/config';

export default defineConfig(createSharedConfig(), {
  testDir: '.',
  timeout: 180_000,
  use: { deviceScaleFactor: 2 },
});
