import { advanceClock } from '../../../test-utils/clock';
import { startSyncScenario } from '../../../test-utils/startStore';
import {
  ALL_RETRIES_MS,
  getPendingUploads,
  getServerStatus,
  logFindWithFile,
} from '../../../test-utils/uploadDriver';
import { selectIsOffline } from '../slices/connection';
import { uploadRequested } from '../slices/localMedia';

describe('retries', () => {
  it('are 3, with backoff, and then the upload fails', async () => {
    const scenario = await startSyncScenario();
    const { network, store } = scenario;
    network.dropRequests('PATCH /uploads/*');
    await logFindWithFile(scenario);

    const attemptCounts = [];
    for (const delayMs of [0, 500, 500, 1500, 500, 3500, 500, 30_000]) {
      await advanceClock(scenario, delayMs);
      attemptCounts.push(network.getRequests('PATCH /uploads/*').length);
    }

    expect(attemptCounts).toEqual([1, 1, 2, 2, 3, 3, 4, 4]);
    expect(getPendingUploads(store)).toMatchObject([{ status: 'failed' }]);
  });

  it('start again when the chef retries', async () => {
    const scenario = await startSyncScenario();
    const { network, store } = scenario;
    network.dropRequests('PATCH /uploads/*', { count: 4 + 3 });
    const findId = await logFindWithFile(scenario);
    await advanceClock(scenario, ALL_RETRIES_MS);

    store.dispatch(uploadRequested(getPendingUploads(store)[0].item.id));
    await advanceClock(scenario, ALL_RETRIES_MS);

    expect(getServerStatus(scenario, findId)).toBe('published');
  });

  it('are reset by progress', async () => {
    const scenario = await startSyncScenario();
    scenario.network.intercept('PATCH /uploads/*', async (forward, { body }) => {
      await forward({ body: body.subarray(0, 100) });
      throw new Error('The link dropped.');
    });

    const findId = await logFindWithFile(scenario, { byteSize: 1000 });
    await advanceClock(scenario, 10_000);

    expect(getServerStatus(scenario, findId)).toBe('published');
  });

  it.each([
    ['does not answer', network => network.holdRequests('*')],
    ['is unavailable', network => network.respondWithError('*', 503, 'service_unavailable')],
  ])('are not spent while the API %s, and sync resumes unprompted', async (_name, startOutage) => {
    const scenario = await startSyncScenario();
    const { network, store } = scenario;
    // One more failure than these three would exceed the limit.
    network.dropRequests('PATCH /uploads/*', { count: 3 });
    const findId = await logFindWithFile(scenario);
    await advanceClock(scenario, 1000 + 2000);

    const endOutage = startOutage(network);
    await advanceClock(scenario, 180_000);
    const wasOffline = selectIsOffline(store.getState());
    endOutage();
    await advanceClock(scenario, 30_000);

    expect(wasOffline).toBe(true);
    expect(selectIsOffline(store.getState())).toBe(false);
    expect(getServerStatus(scenario, findId)).toBe('published');
  });

  it.each(['HEAD', 'PATCH'])('ask for a new target when %s finds no upload', async method => {
    const scenario = await startSyncScenario();
    const expireUpload = forward => {
      scenario.database.uploads = [];
      return forward();
    };
    scenario.network.intercept(`${method} /uploads/*`, expireUpload, { count: 1 });

    const findId = await logFindWithFile(scenario);
    await advanceClock(scenario, 1000);

    expect(scenario.network.getRequests('POST /media/*/upload')).toHaveLength(2);
    expect(getServerStatus(scenario, findId)).toBe('published');
  });
});
