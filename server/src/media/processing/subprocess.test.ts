import { expect, it, onTestFinished } from 'vitest';
import { processInSubprocess } from './subprocess.js';

/** Makes this test's subprocesses run `script` before their entry point. */
function preloadScript(script) {
  const { execArgv } = process;
  process.execArgv = ['--import', `data:text/javascript,${script}`];
  onTestFinished(() => void (process.execArgv = execArgv));
}

it('refuses a file whose processing does not end', async () => {
  preloadScript('for (;;);');

  const result = processInSubprocess('video', 'source', 'output', 1);

  await expect(result).rejects.toMatchObject({ body: { code: 'file_unreadable' } });
});

it('does not blame the file for a crash', async () => {
  preloadScript('process.exit(1)');

  const result = processInSubprocess('video', 'source', 'output');

  await expect(result).rejects.toThrow('ended with 1 and no result');
});
