import { AppState } from 'react-native';
import { isOutage, toApiFailure } from '../../services/apiFailure';
import { DEFAULT_TIMEOUT_MS, LONG_TIMEOUT_MS } from '../../services/http';
import { reachabilityChanged, selectHasNetwork } from '../slices/connection';
import { selectOperations } from '../slices/outbox';
import type { RootState } from '../types';
import { getNextOperation } from './operations';
import { createOutboxSender } from './outboxSender';
import { pullChangePage, pullExploredEntries, pullFleet, pullUser } from './pull';
import type { SyncContext } from './syncContext';
import { createWorker } from './worker';

const POLL_INTERVAL_MS = 60_000;

interface RecordSync {
  /** Sends the outbox and pulls the change feed. */
  sync: () => Promise<void>;
  /** Also pulls the user, the fleet and the explored entries. */
  refresh: () => Promise<void>;
}

function selectHasSendableOperation(state: RootState): boolean {
  return getNextOperation(selectOperations(state)) !== undefined;
}

/** One worker sends and pulls, so a feed page never races a write's response. */
export function startRecordSync(context: SyncContext): RecordSync {
  const { dispatch, getState, signal } = context;
  const sendOutbox = createOutboxSender(context);
  let requestedRefreshCount = 0;
  let completedRefreshCount = 0;

  const exchangeRecords = async (): Promise<void> => {
    const refreshCount = requestedRefreshCount;
    const isRefreshDue = refreshCount > completedRefreshCount;
    if (isRefreshDue) {
      await pullUser(context);
      dispatch(reachabilityChanged(true));
    }
    await sendOutbox();
    if (isRefreshDue) {
      await pullFleet(context);
      await pullExploredEntries(context);
    }
    // A poll must notice a dead link soon. A refresh has just proved the link, so it can wait.
    const timeoutMs = isRefreshDue ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
    while (await pullChangePage(context, timeoutMs)) {
      await sendOutbox();
    }
    completedRefreshCount = refreshCount;
  };

  const sync = createWorker(async () => {
    if (!selectHasNetwork(getState())) {
      return null;
    }
    try {
      await exchangeRecords();
    } catch (error) {
      const failure = toApiFailure(error);
      dispatch(reachabilityChanged(!isOutage(failure)));
      // The retry starts with GET /me: a small probe, which also reveals a removal from the fleet.
      requestedRefreshCount += 1;
      if (failure.code === 'fleet_not_found') {
        await pullUser(context);
      }
      throw error;
    }
    return AppState.currentState === 'background' ? null : POLL_INTERVAL_MS;
  }, signal);

  const refresh = (): Promise<void> => {
    requestedRefreshCount += 1;
    return sync();
  };

  context.watch(selectHasNetwork, refresh);
  context.watch(selectHasSendableOperation, () => {
    if (selectHasSendableOperation(getState())) {
      void sync();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      void refresh();
    }
  });
  signal.addEventListener('abort', () => appStateSubscription.remove());

  return { sync, refresh };
}
