import type { Find } from '../src/services/apiTypes';
import type { AppStore } from '../src/store/createAppStore';
import { type PendingUpload, selectPendingUploads } from '../src/store/selectors/syncStates';
import type { Scenario } from './scenario';
import { logFind } from './storeActions';

export const ALL_RETRIES_MS = 1000 + 2000 + 4000;

export function getPendingUploads(store: AppStore): PendingUpload[] {
  return selectPendingUploads(store.getState());
}

export function getServerStatus(
  { database }: Scenario,
  findId: string,
): Find['status'] | undefined {
  return database.finds.find(({ id }) => id === findId)?.status;
}

export function logFindWithFile(
  { store, device }: Scenario & { store: AppStore },
  fields?: Parameters<Scenario['device']['createPickedFile']>[0],
): Promise<string> {
  return logFind(store, {}, [device.createPickedFile(fields)]);
}
