import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { PROJECT_ROOT, runCommand, runReactNativeScript } from './runCommand';

export type PhonePlatform = 'android' | 'ios';

export interface ReleaseBundle {
  bundlePath: string;
  sourceMapPath: string;
  bytecodeByteCount: number;
}

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermescPath(): string {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermes-compiler has no hermesc for platform ${process.platform}.`);
  }
  return path.join(PROJECT_ROOT, 'node_modules/hermes-compiler/hermesc', relativePath);
}

/** Bundles and compiles into build/<platform>, with the flags of a Gradle release build. */
export async function buildReleaseBundle(platform: PhonePlatform): Promise<ReleaseBundle> {
  const outputDirectory = path.join(PROJECT_ROOT, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  await mkdir(outputDirectory, { recursive: true });

  await runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  await runCommand(getHermescPath(), [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);

  return { bundlePath, sourceMapPath, bytecodeByteCount: (await stat(bytecodePath)).size };
}
