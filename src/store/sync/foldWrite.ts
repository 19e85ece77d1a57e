import { applyChanges, mergeChanges } from './findChanges';
import {
  type FindChanges,
  isContentOperation,
  isModifiable,
  isVisitOperation,
  mergeVisitChanges,
  type Operation,
  type Write,
} from './operations';

type WriteOf<Type extends Write['type']> = Extract<Write, { type: Type }>;

/** The operations that remain in the outbox, and the write to append to them, if any. */
interface Revision {
  operations: Operation[];
  write?: Write;
}

function replaceOperations(
  operations: Operation[],
  outdated: Operation[],
  replacement: Operation,
): Operation[] {
  return operations
    .map(operation => (operation.sequence === replacement.sequence ? replacement : operation))
    .filter(operation => !outdated.includes(operation));
}

function foldFindUpdate(operations: Operation[], write: WriteOf<'updateFind'>): Revision {
  const modifiable = operations
    .filter(isContentOperation)
    .filter(operation => operation.findId === write.findId && isModifiable(operation));
  const [first] = modifiable;
  if (!first) {
    return { operations, write };
  }
  const changes = [...modifiable, write]
    .map((update): FindChanges => (update.type === 'updateFind' ? update.changes : {}))
    .reduce(mergeChanges);
  if (first.type === 'updateFind') {
    return {
      operations: replaceOperations(operations, modifiable, { ...first, changes, rejection: null }),
    };
  }
  const content = applyChanges(first.content, changes);
  return {
    operations: replaceOperations(operations, modifiable, { ...first, content, rejection: null }),
    // If an earlier attempt was stored after all, the server ignores the repeated create.
    write: first.isAttempted ? { ...write, changes } : undefined,
  };
}

function foldVisitUpdate(operations: Operation[], write: WriteOf<'updateVisit'>): Revision {
  const modifiable = operations
    .filter(isVisitOperation)
    .filter(operation => operation.visitId === write.visitId && isModifiable(operation));
  const [first] = modifiable;
  if (!first || first.type === 'deleteVisit') {
    return { operations, write };
  }
  const changes = { ...mergeVisitChanges(modifiable, write.visitId), ...write.changes };
  return {
    operations: replaceOperations(operations, modifiable, { ...first, changes, rejection: null }),
    write: first.type === 'createVisit' && first.isAttempted ? { ...write, changes } : undefined,
  };
}

/** Drops the `related` operations. A record that never left the phone needs no request. */
function foldDeletion(
  operations: Operation[],
  related: Operation[],
  write: WriteOf<'deleteFind' | 'deleteVisit'>,
): Revision {
  const createType = write.type === 'deleteFind' ? 'createFind' : 'createVisit';
  const isLocalOnly = related.some(
    operation => operation.type === createType && !operation.isAttempted,
  );
  return {
    operations: operations.filter(
      operation => !(related.includes(operation) && isModifiable(operation)),
    ),
    write: isLocalOnly ? undefined : write,
  };
}

/** Combines `write` with the queued operations that it amends or supersedes. */
export function foldWrite(operations: Operation[], write: Write): Revision {
  switch (write.type) {
    case 'createFind':
    case 'createVisit':
      return { operations, write };
    case 'updateFind':
      return foldFindUpdate(operations, write);
    case 'updateVisit':
      return foldVisitUpdate(operations, write);
    case 'deleteFind': {
      const related = operations.filter(
        other => other.type !== 'setTheme' && other.findId === write.findId,
      );
      return foldDeletion(operations, related, write);
    }
    case 'deleteVisit': {
      const related = operations
        .filter(isVisitOperation)
        .filter(other => other.visitId === write.visitId);
      return foldDeletion(operations, related, write);
    }
    case 'recordExplored':
      return {
        operations: operations.filter(
          other => other.type !== 'recordExplored' || other.findId !== write.findId,
        ),
        write,
      };
    case 'setTheme':
      return { operations: operations.filter(other => other.type !== 'setTheme'), write };
  }
}
