import assert from 'node:assert/strict';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';
import { buildReleaseBundle, type PhonePlatform } from './releaseBundle';
import { PROJECT_ROOT, runReactNativeScript } from './runCommand';

const PLATFORMS: PhonePlatform[] = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test-utils', 'e2e', 'bench', 'server'];
/** A class name occurs as an object key only in the compiled style sheet. */
const COMPILED_STYLE_KEY = '"rounded-card":';
const BYTES_PER_MEGABYTE = 1_000_000;

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> } | undefined>;
}

function hasNativeCode(packageName: string, platform: PhonePlatform): boolean {
  const fileNames = readdirSync(path.join(PROJECT_ROOT, 'node_modules', packageName));
  return platform === 'ios'
    ? fileNames.some(fileName => fileName.endsWith('.podspec'))
    : fileNames.includes('android');
}

async function checkAutolinking(platform: PhonePlatform): Promise<void> {
  const output = await runReactNativeScript('cli.js', ['config', `--platform=${platform}`]);
  const config: AutolinkingConfig = JSON.parse(output);
  const nativePackages = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name, platform),
  );
  const unlinkedPackages = nativePackages.filter(
    name => !config.dependencies[name]?.platforms[platform],
  );
  assert(
    unlinkedPackages.length === 0,
    `Autolinking for ${platform} omits ${unlinkedPackages.join(', ')}.`,
  );
  console.log(`${platform}: ${nativePackages.length} native packages are autolinked`);
}

async function checkCodegen(platform: PhonePlatform): Promise<void> {
  const outputDirectory = path.join(PROJECT_ROOT, 'build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  await runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  const headerCount = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).filter(
    filePath => filePath.endsWith('.h'),
  ).length;
  assert(headerCount > 0, `Codegen for ${platform} wrote no header to ${outputDirectory}.`);
  console.log(`${platform}: codegen wrote ${headerCount} headers`);
}

async function checkReleaseBundle(platform: PhonePlatform): Promise<void> {
  const { bundlePath, sourceMapPath, bytecodeByteCount } = await buildReleaseBundle(platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const modulePaths = sources.map(source => path.relative(PROJECT_ROOT, source));
  assert(modulePaths.includes('index.js'), `${sourceMapPath} does not list index.js.`);

  const developmentPaths = modulePaths.filter(modulePath =>
    DEVELOPMENT_DIRECTORIES.some(directory => modulePath.startsWith(directory + path.sep)),
  );
  assert(
    developmentPaths.length === 0,
    `The ${platform} release bundle contains ${developmentPaths.join(', ')}.`,
  );
  assert(
    readFileSync(bundlePath, 'utf8').includes(COMPILED_STYLE_KEY),
    `${bundlePath} lacks NativeWind's compiled styles. Was Metro started during the build?`,
  );
  const megabytes = (bytecodeByteCount / BYTES_PER_MEGABYTE).toFixed(2);
  console.log(`${platform}: ${modulePaths.length} modules, ${megabytes} MB of Hermes bytecode`);
}

async function checkPlatforms(): Promise<void> {
  for (const platform of PLATFORMS) {
    await checkAutolinking(platform);
    await checkCodegen(platform);
    await checkReleaseBundle(platform);
  }
}

checkPlatforms().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
