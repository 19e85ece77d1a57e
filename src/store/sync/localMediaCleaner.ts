import { selectFindLookup, selectFindOperations } from '../selectors/finds';
import { selectDraft, selectDraftsById } from '../slices/drafts';
import { type LocalMedia, localMediaRemoved, selectLocalMediaById } from '../slices/localMedia';
import type { RootState } from '../types';
import type { SyncContext } from './syncContext';
import { createWorker } from './worker';

function isFileNeeded(state: RootState, file: LocalMedia): boolean {
  const isInDraft =
    selectDraft(state, file.findId)?.media.some(item => item.id === file.id) ?? false;
  const hasOperation = selectFindOperations(state).some(
    operation => operation.findId === file.findId,
  );
  const find = selectFindLookup(state)(file.findId);
  const item = find?.media.find(({ id }) => id === file.id);
  // An unpublished find keeps every file, because leaving the fleet turns it back into a draft.
  const isAwaited =
    item !== undefined && (item.uploadState !== 'uploaded' || find?.status !== 'published');
  return isInDraft || hasOperation || isAwaited;
}

/** Deletes the local files that no draft, operation or upload needs any more. */
export function startLocalMediaCleaner(context: SyncContext): void {
  const triggerCleanup = createWorker(async () => {
    const state = context.getState();
    const unusedFiles = Object.values(selectLocalMediaById(state)).filter(
      file => !isFileNeeded(state, file),
    );
    if (unusedFiles.length > 0) {
      context.dispatch(localMediaRemoved(unusedFiles.map(file => file.id)));
      await context.flushStorage();
      await Promise.all(unusedFiles.map(file => context.files.remove(file.path)));
    }
    return null;
  }, context.signal);

  context.watch(selectFindLookup, triggerCleanup);
  context.watch(selectDraftsById, triggerCleanup);
}
