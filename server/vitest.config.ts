import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { decorator: { legacy: true } },
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    globalSetup: './test-utils/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 240_000,
  },
});
