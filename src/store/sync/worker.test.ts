import { createWorker, getBackoffMs } from './worker';

beforeEach(() => jest.useFakeTimers());

it('doubles the backoff up to 30 seconds', () => {
  expect([1, 2, 3, 6, 2000].map(getBackoffMs)).toEqual([1000, 2000, 4000, 30_000, 30_000]);
});

it('merges the triggers that arrive before a run starts', async () => {
  const task = jest.fn(async () => null);
  const trigger = createWorker(task, new AbortController().signal);

  await Promise.all([trigger(), trigger(), trigger()]);

  expect(task).toHaveBeenCalledTimes(1);
});

it('logs an unexpected error and runs again', async () => {
  const error = new TypeError('A bug.');
  const task = jest.fn().mockRejectedValueOnce(error).mockResolvedValue(null);
  jest.mocked(console.error).mockImplementationOnce(() => undefined);

  await createWorker(task, new AbortController().signal)();
  await jest.advanceTimersByTimeAsync(1000);

  expect(console.error).toHaveBeenCalledWith(expect.any(String), error);
  expect(task).toHaveBeenCalledTimes(2);
});

it('stops scheduling runs once its signal aborts', async () => {
  const controller = new AbortController();
  const task = jest.fn(async () => 1000);
  await createWorker(task, controller.signal)();

  controller.abort();
  await jest.advanceTimersByTimeAsync(1000);

  expect(task).toHaveBeenCalledTimes(1);
});
