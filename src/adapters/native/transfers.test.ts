import BlobUtil from 'react-native-blob-util';
import { download, uploadSlice } from './transfers';

jest.mock('uuid', () => ({ v4: () => 'id' }));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/documents', CacheDir: '/cache' },
    exists: async path => path.startsWith('/cache'),
    mkdir: jest.fn(),
    mv: jest.fn(),
    slice: jest.fn(),
    unlink: jest.fn(),
  },
  config: jest.fn(),
  wrap: path => `wrapped:${path}`,
}));

const { fs } = BlobUtil;
const IDLE_TIMEOUT_MS = 120_000;
const TEMPORARY_PATH = '/cache/transfer-id';

/** Starts `transfer` against a task that stays pending until the test responds. */
async function startTransfer(transfer, abortController = new AbortController()) {
  let respond, cancel, reportProgress;
  const task = new Promise((resolve, reject) => {
    respond = (status, body = '') => resolve({ info: () => ({ status }), text: () => body });
    cancel = jest.fn(() => reject(new Error('canceled')));
  });
  const setProgressListener = listener => {
    reportProgress = listener;
    return task;
  };
  Object.assign(task, {
    cancel,
    progress: setProgressListener,
    uploadProgress: setProgressListener,
  });
  const fetch = jest.fn(() => task);
  BlobUtil.config.mockReturnValue({ fetch });

  const onProgress = jest.fn();
  const request = { url: 'url', headers: {}, path: 'media/a.mp4', start: 10, end: 20, onProgress };
  const outcome = transfer({ ...request, signal: abortController.signal }).catch(error => error);
  await jest.advanceTimersByTimeAsync(0);
  return { outcome, fetch, respond, cancel, reportProgress, onProgress };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

describe('uploadSlice', () => {
  it('sends only the requested bytes', async () => {
    const { fetch } = await startTransfer(uploadSlice);

    expect(fs.slice).toHaveBeenCalledWith('/documents/media/a.mp4', TEMPORARY_PATH, 10, 20);
    expect(fetch).toHaveBeenCalledWith('PATCH', 'url', {}, `wrapped:${TEMPORARY_PATH}`);
  });

  it('resolves to an error response', async () => {
    const { outcome, respond } = await startTransfer(uploadSlice);

    respond(409, 'conflict');

    expect(await outcome).toEqual({ status: 409, body: 'conflict' });
  });

  it('reports progress', async () => {
    const { reportProgress, onProgress } = await startTransfer(uploadSlice);

    reportProgress(4, 10);

    expect(onProgress).toHaveBeenCalledWith(4);
  });

  it('rejects on abort and deletes the slice', async () => {
    const abortController = new AbortController();
    const { outcome } = await startTransfer(uploadSlice, abortController);

    abortController.abort();

    expect(await outcome).toEqual(new Error('canceled'));
    expect(fs.unlink).toHaveBeenCalledWith(TEMPORARY_PATH);
  });

  it('sends nothing when already aborted', async () => {
    const abortController = new AbortController();
    abortController.abort();

    const { outcome, fetch } = await startTransfer(uploadSlice, abortController);

    expect(await outcome).toBeInstanceOf(Error);
    expect(fetch).not.toHaveBeenCalled();
  });
});

describe('download', () => {
  it.each([
    [200, [[TEMPORARY_PATH, '/documents/media/a.mp4']]],
    [404, []],
  ])('after status %i moves %j', async (status, expectedMoves) => {
    const { outcome, respond } = await startTransfer(download);

    respond(status);

    expect(await outcome).toBe(status);
    expect(fs.mv.mock.calls).toEqual(expectedMoves);
  });
});

describe.each([
  ['uploadSlice', uploadSlice],
  ['download', download],
])('the idle timeout of %s', (_name, transfer) => {
  it('rejects a stalled transfer', async () => {
    const { outcome } = await startTransfer(transfer);

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

    expect(await outcome).toEqual(new Error('canceled'));
  });

  it('restarts on progress', async () => {
    const { reportProgress, cancel } = await startTransfer(transfer);

    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);
    reportProgress(1, 10);
    await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS - 1);

    expect(cancel).not.toHaveBeenCalled();
  });
});
