import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectFindOperations } from '../store/selectors/finds';
import { selectIsOffline } from '../store/slices/connection';
import { isVisitOperation } from '../store/sync/operations';
import type { RootState } from '../store/types';
import { Badge } from './Badge';
import { describeSyncState } from './syncStateDisplay';

/** Online, a visit is queued only for a moment, and a badge would flicker. */
function selectVisitStatus(state: RootState, visitId: string): 'queued' | 'failed' | null {
  const operations = selectFindOperations(state)
    .filter(isVisitOperation)
    .filter(operation => operation.visitId === visitId);
  if (operations.some(operation => operation.rejection)) {
    return 'failed';
  }
  return operations.length > 0 && selectIsOffline(state) ? 'queued' : null;
}

/** Renders nothing for a visit that the server has. */
export function VisitSyncBadge({ visitId }: { visitId: string }): ReactElement | null {
  const status = useAppSelector(state => selectVisitStatus(state, visitId));
  return (
    status && (
      <View className="flex-row">
        <Badge {...describeSyncState({ status })} />
      </View>
    )
  );
}
