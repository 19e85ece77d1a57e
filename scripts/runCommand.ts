import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PROJECT_ROOT = path.join(__dirname, '..');
const MAX_OUTPUT_BYTE_COUNT = 64 * 1024 * 1024;

/** Resolves to the standard output. A failure's message includes the standard error. */
export async function runCommand(file: string, args: string[]): Promise<string> {
  const options = { cwd: PROJECT_ROOT, maxBuffer: MAX_OUTPUT_BYTE_COUNT };
  const { stdout } = await promisify(execFile)(file, args, options);
  return stdout;
}

/** `scriptPath` is relative to the react-native package. */
export function runReactNativeScript(scriptPath: string, args: string[]): Promise<string> {
  const script = path.join(PROJECT_ROOT, 'node_modules/react-native', scriptPath);
  return runCommand(process.execPath, [script, ...args]);
}
