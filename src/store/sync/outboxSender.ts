import {
  type ApiFailure,
  isInternalError,
  isRecordGone,
  isTransientFailure,
  toApiFailure,
} from '../../services/apiFailure';
import type { Find } from '../../services/apiTypes';
import { getFailureMessage } from '../../services/failureMessages';
import { findRemoved, findsReceived } from '../slices/findCache';
import { noticeRaised } from '../slices/notice';
import {
  operationAttempted,
  operationCompleted,
  operationDiscarded,
  operationRejected,
  selectOperations,
} from '../slices/outbox';
import {
  getNextOperation,
  isFindOperation,
  isSupersededBy,
  isVisitOperation,
  mergeVisitChanges,
  type Operation,
} from './operations';
import { sendOperation } from './sendOperation';
import type { SyncContext } from './syncContext';

const MAX_SERVER_ERROR_COUNT = 5;

function completeOperation(
  { dispatch }: SyncContext,
  operation: Operation,
  find: Find | null,
): void {
  if (find) {
    dispatch(findsReceived([find]));
  }
  if (operation.type === 'deleteFind') {
    dispatch(findRemoved(operation.findId));
  }
  dispatch(operationCompleted(operation.sequence));
}

/** Returns whether the chef loses nothing, and needs no message, when `operation` is dropped. */
function isObsolete(operation: Operation, failure: ApiFailure, operations: Operation[]): boolean {
  const isDeletion = operation.type === 'deleteFind' || operation.type === 'deleteVisit';
  return (
    !isFindOperation(operation) ||
    (isDeletion && isRecordGone(failure)) ||
    operations.some(later => isSupersededBy(operation, later))
  );
}

function handleRefusal(context: SyncContext, operation: Operation, failure: ApiFailure): void {
  const operations = selectOperations(context.getState());
  if (isObsolete(operation, failure, operations)) {
    completeOperation(context, operation, null);
    return;
  }
  const isImpossibleVisitWithoutNote =
    isVisitOperation(operation) &&
    (failure.code === 'already_confirmed_today' || failure.code === 'find_deleted') &&
    !mergeVisitChanges(operations, operation.visitId).note;
  context.dispatch(
    isImpossibleVisitWithoutNote
      ? operationDiscarded(operation)
      : operationRejected({ sequence: operation.sequence, rejection: failure }),
  );
  context.dispatch(noticeRaised(getFailureMessage(failure)));
}

/**
 * Returns a function that sends operations one at a time until none can be sent. It rejects with
 * an error that leaves the operation queued, so that the caller backs off.
 */
export function createOutboxSender(context: SyncContext): () => Promise<void> {
  const serverErrorCounts = new Map<number, number>();

  const isRefusal = ({ sequence }: Operation, failure: ApiFailure): boolean => {
    if (isTransientFailure(failure) || failure.status === 401) {
      return false;
    }
    const serverErrorCount = (serverErrorCounts.get(sequence) ?? 0) + 1;
    if (isInternalError(failure) && serverErrorCount < MAX_SERVER_ERROR_COUNT) {
      serverErrorCounts.set(sequence, serverErrorCount);
      return false;
    }
    serverErrorCounts.delete(sequence);
    return true;
  };

  const getNext = (): Operation | undefined =>
    getNextOperation(selectOperations(context.getState()));

  return async () => {
    for (let operation = getNext(); operation; operation = getNext()) {
      context.dispatch(operationAttempted(operation.sequence));
      await context.flushStorage();
      try {
        completeOperation(context, operation, await sendOperation(context.http, operation));
      } catch (error) {
        const failure = toApiFailure(error);
        if (!isRefusal(operation, failure)) {
          throw error;
        }
        handleRefusal(context, operation, failure);
      }
    }
  };
}
