import { defineConfig } from '@playwright/test';
import { createSharedConfig } from './e2e/support/config';

export default defineConfig(createSharedConfig(), {
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
});
