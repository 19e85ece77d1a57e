import type { BrowserContext } from '@playwright/test';
import { API_PATH } from '../../dev/preview/protocol';

/** Appends every warning, error and uncaught exception of `context` to `problems`. */
export function recordConsoleProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', webError =>
    problems.push(webError.error().stack ?? `${webError.error()}`),
  );
  context.on('console', message => {
    // Chromium itself logs each refused or failed request, which tests cause on purpose.
    const isFailedApiRequest =
      message.text().startsWith('Failed to load resource') &&
      message.location().url.includes(`${API_PATH}/`);
    if (['warning', 'error'].includes(message.type()) && !isFailedApiRequest) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
}
