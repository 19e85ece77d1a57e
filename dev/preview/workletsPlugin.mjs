import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';

// Babel takes most of a build's time. `npm ci` empties this directory along with the packages.
const CACHE_DIRECTORY = path.join(import.meta.dirname, '../../node_modules/.cache/worklets');

async function transformWorklets(source, filename) {
  const options = {
    filename,
    configFile: false,
    sourceMaps: true,
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  };
  const key = createHash('sha256')
    .update(JSON.stringify([source, options]))
    .digest('hex');
  const cachePath = path.join(CACHE_DIRECTORY, `${key}.json`);
  if (!existsSync(cachePath)) {
    const { code, map } = await transformAsync(source, options);
    // A concurrent build must never read half of a file.
    const temporaryPath = `${cachePath}.${randomUUID()}`;
    await mkdir(CACHE_DIRECTORY, { recursive: true });
    await writeFile(temporaryPath, JSON.stringify({ code, map }));
    await rename(temporaryPath, cachePath);
  }
  return JSON.parse(await readFile(cachePath, 'utf8'));
}

/** Reanimated reads hook dependencies from the closures that the worklets Babel plugin generates. */
export const workletsPlugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\// },
      code: /['"]worklet['"]|react-native-reanimated/,
    },
    handler: transformWorklets,
  },
};
