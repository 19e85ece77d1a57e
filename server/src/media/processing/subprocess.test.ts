import { fork } from 'node:child_process';
import { expect, it, vi } from 'vitest';
import { processInSubprocess } from './subprocess.js';

vi.mock('node:child_process', { spy: true });
const { fork: forkProcess } = await vi.importActual('node:child_process');

/** Makes the next subprocess run `script` in place of its entry point. */
function replaceSubprocess(script, overrides = {}) {
  vi.mocked(fork).mockImplementationOnce((entryUrl, _arguments, options) =>
    forkProcess(entryUrl, [], { ...options, ...overrides, execArgv: ['--eval', script] }),
  );
}

it('refuses a file whose processing does not end', async () => {
  replaceSubprocess('for (;;);', { timeout: 1 });

  const result = processInSubprocess('video', 'source', 'output');

  await expect(result).rejects.toMatchObject({ body: { code: 'file_unreadable' } });
});

it('does not blame the file for a crash', async () => {
  replaceSubprocess('process.exit(1)');

  const result = processInSubprocess('video', 'source', 'output');

  await expect(result).rejects.toThrow('ended with 1 and no result');
});
