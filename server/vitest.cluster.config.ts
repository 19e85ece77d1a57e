import { defineConfig } from 'vitest/config';
import baseConfig from './vitest.config.js';

// The pinned AWS SDK supports Node 20 and warns that later releases do not.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export default defineConfig({
  ...baseConfig,
  test: {
    ...baseConfig.test,
    include: ['cluster-tests/**/*.test.ts'],
    globalSetup: ['./test-utils/global-setup.ts', './cluster-tests/seaweedfs.ts'],
    fileParallelism: false,
    testTimeout: 180_000,
  },
});
