import type { Scenario } from './scenario';

const STEP_MS = 500;

/** Sockets need the real event loop, so only timeouts, intervals and dates are faked. */
export function installFakeClock(): void {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
}

/** Advances the fake clock in steps, letting the requests of each step finish. */
export async function advanceClock({ waitUntilIdle }: Scenario, durationMs: number): Promise<void> {
  await waitUntilIdle();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
    jest.advanceTimersByTime(Math.min(STEP_MS, durationMs - elapsedMs));
    await waitUntilIdle();
  }
}
