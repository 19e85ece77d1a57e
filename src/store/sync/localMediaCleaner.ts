import { referencesMedia } from '../drafts/draft';
import { getMediaDirectory, getMediaPath } from '../persistence/storageKeys';
import { selectFindLookup, selectFindOperations } from '../selectors/finds';
import { selectDraft, selectDraftsById } from '../slices/drafts';
import { type LocalMedia, localMediaRemoved, selectLocalMediaById } from '../slices/localMedia';
import type { RootState } from '../types';
import type { SyncContext } from './syncContext';
import { createWorker } from './worker';

function isFileNeeded(state: RootState, file: LocalMedia): boolean {
  const draft = selectDraft(state, file.findId);
  const isInDraft = draft !== undefined && referencesMedia(draft, file.id);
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

/** The app can be killed between importing a file and storing its record, or before removing it. */
async function removeUnrecordedFiles({ files, userId, getState }: SyncContext): Promise<null> {
  const fileNames = await files.listDirectory(getMediaDirectory(userId));
  const recordedPaths = Object.values(selectLocalMediaById(getState())).map(file => file.path);
  await Promise.all(
    fileNames
      .map(fileName => getMediaPath(userId, fileName))
      .filter(path => !recordedPaths.includes(path))
      .map(path => files.remove(path)),
  );
  return null;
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
  // It runs only at start, because later it could remove a file that the editor is importing.
  const triggerSweep = createWorker(() => removeUnrecordedFiles(context), context.signal);
  void triggerSweep().then(triggerCleanup);
}
