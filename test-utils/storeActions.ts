import { insertSession } from '../dev/fake-api/database';
import type { PickedFile } from '../src/adapters/media';
import type { User } from '../src/services/apiTypes';
import type { AppStore } from '../src/store/createAppStore';
import { selectFind } from '../src/store/selectors/finds';
import { selectDraft } from '../src/store/slices/drafts';
import type { FindContent } from '../src/store/sync/operations';
import { attachMedia } from '../src/store/thunks/draftMedia';
import { discardDraft, startEditDraft, startNewDraft } from '../src/store/thunks/drafts';
import { signIn } from '../src/store/thunks/session';
import { saveFind } from '../src/store/thunks/writes';
import { buildFindContent } from './factories';
import type { Scenario } from './scenario';

/** Attaches `files` to the draft `findId`, saves it as the editor does, and closes it. */
async function saveDraft(
  store: AppStore,
  findId: string,
  content: FindContent,
  files: PickedFile[],
): Promise<void> {
  for (const file of files) {
    await store.dispatch(attachMedia(findId, file, 'camera'));
  }
  const { media = [], original = null } = selectDraft(store.getState(), findId) ?? {};
  await store.dispatch(saveFind(findId, { ...content, media }, original));
  store.dispatch(discardDraft(findId));
}

/** Resolves to the new find's id once it is in the outbox. */
export async function logFind(
  store: AppStore,
  fields: Partial<FindContent> = {},
  files: PickedFile[] = [],
): Promise<string> {
  const findId = store.dispatch(startNewDraft());
  await saveDraft(store, findId, buildFindContent(fields), files);
  return findId;
}

export async function editFind(
  store: AppStore,
  findId: string,
  fields: Partial<FindContent>,
  files: PickedFile[] = [],
): Promise<void> {
  store.dispatch(startEditDraft(findId));
  const content = buildFindContent({ ...selectFind(store.getState(), findId), ...fields });
  await saveDraft(store, findId, content, files);
}

export async function signInAs(scenario: Scenario, store: AppStore, user: User): Promise<void> {
  // The store freezes what it is given, and the database's row must stay writable.
  await store.dispatch(signIn({ ...insertSession(scenario.database, user), user: { ...user } }));
  await scenario.waitUntilIdle();
}
