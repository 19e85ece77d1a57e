import { defineConfig } from 'vitest/config';

export default defineConfig({
  oxc: { decorator: { legacy: true } },
  test: {
    include: ['{src,dev}/**/*.test.ts'],
    globalSetup: './test-utils/global-setup.ts',
    // Importing the server takes longer than most files' tests, so each worker does it once.
    isolate: false,
    // Workers spend much of their time waiting for PostgreSQL.
    maxWorkers: '100%',
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 60_000,
    hookTimeout: 240_000,
  },
});
