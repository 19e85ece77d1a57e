import type { ApiFailure } from '../../services/apiFailure';
import type { Find, NewMediaItem, Schemas, ThemePreference } from '../../services/apiTypes';

/** The part of a find that its author writes. */
export type FindContent = Omit<
  Find,
  | 'id'
  | 'fleetId'
  | 'authorId'
  | 'status'
  | 'createdAt'
  | 'updatedAt'
  | 'revision'
  | 'media'
  | 'visits'
> & { media: NewMediaItem[] };

export type FindChanges = Schemas['UpdateFindRequest'];
export type VisitChanges = Schemas['UpdateVisitRequest'];

export type Write =
  | { type: 'createFind'; findId: string; fleetId: string; createdAt: string; content: FindContent }
  | { type: 'updateFind'; findId: string; changes: FindChanges }
  | { type: 'deleteFind'; findId: string }
  | {
      type: 'createVisit';
      findId: string;
      visitId: string;
      visitedAt: string;
      changes: VisitChanges;
    }
  | { type: 'updateVisit'; findId: string; visitId: string; changes: VisitChanges }
  | { type: 'deleteVisit'; findId: string; visitId: string }
  | { type: 'recordExplored'; findId: string; lastOpenedAt: string }
  | { type: 'setTheme'; theme: ThemePreference };

export type Operation = Write & {
  sequence: number;
  /** True once a request may have reached the server. */
  isAttempted: boolean;
  rejection: ApiFailure | null;
};

export type OperationOf<Type extends Write['type']> = Extract<Operation, { type: Type }>;
export type ContentOperation = OperationOf<'createFind' | 'updateFind'>;
export type VisitOperation = OperationOf<'createVisit' | 'updateVisit' | 'deleteVisit'>;
/** An operation that changes what a find shows. */
export type FindOperation = ContentOperation | VisitOperation | OperationOf<'deleteFind'>;

export function isContentOperation(operation: Operation): operation is ContentOperation {
  return operation.type === 'createFind' || operation.type === 'updateFind';
}

export function isVisitOperation(operation: Operation): operation is VisitOperation {
  return 'visitId' in operation;
}

export function isFindOperation(operation: Operation): operation is FindOperation {
  return operation.type !== 'recordExplored' && operation.type !== 'setTheme';
}

/** An operation whose outcome is unknown must be repeated unchanged. */
export function isModifiable(operation: Operation): boolean {
  return !operation.isAttempted || operation.rejection !== null;
}

/** Returns whether `later` can only be sent after `earlier` has succeeded. */
export function dependsOn(later: Operation, earlier: Operation): boolean {
  if (
    later.sequence <= earlier.sequence ||
    later.type === 'setTheme' ||
    !isFindOperation(earlier)
  ) {
    return false;
  }
  if (isVisitOperation(earlier)) {
    return isVisitOperation(later) && later.visitId === earlier.visitId;
  }
  return (
    later.findId === earlier.findId &&
    (earlier.type === 'createFind' ||
      (earlier.type === 'updateFind' && later.type === 'updateFind'))
  );
}

/** Returns whether `later` deletes the record that `earlier` writes. */
export function isSupersededBy(earlier: FindOperation, later: Operation): boolean {
  if (later.sequence <= earlier.sequence) {
    return false;
  }
  return later.type === 'deleteVisit'
    ? isVisitOperation(earlier) && earlier.visitId === later.visitId
    : later.type === 'deleteFind' && earlier.findId === later.findId;
}

/** Returns the combined changes of the operations that write the visit `visitId`. */
export function mergeVisitChanges(operations: Operation[], visitId: string): VisitChanges {
  return operations
    .filter(isVisitOperation)
    .filter(operation => operation.visitId === visitId)
    .map(operation => (operation.type === 'deleteVisit' ? {} : operation.changes))
    .reduce((merged, changes) => ({ ...merged, ...changes }), {});
}

/** Returns the first operation that is neither rejected nor waiting for a rejected one. */
export function getNextOperation(operations: Operation[]): Operation | undefined {
  const rejectedOperations = operations.filter(operation => operation.rejection);
  return operations.find(
    operation =>
      !operation.rejection && !rejectedOperations.some(rejected => dependsOn(operation, rejected)),
  );
}
