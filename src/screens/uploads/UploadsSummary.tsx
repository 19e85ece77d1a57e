import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectPendingUploads, selectUnsentCount } from '../../store/selectors/syncStates';
import { selectLastSyncedAt } from '../../store/slices/findCache';
import { formatMoment } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { formatTotalSize } from './descriptions';

export function UploadsSummary(): ReactElement {
  const unsentCount = useAppSelector(selectUnsentCount);
  const uploads = useAppSelector(selectPendingUploads);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  return (
    <View className="gap-0.5">
      <Typography variant="title">{formatCount(unsentCount, 'item')} to send</Typography>
      <Typography variant="caption" color="textSecondary">
        {joinParts(
          uploads.length > 0 && formatTotalSize(uploads),
          lastSyncedAt ? `Last synced ${formatMoment(lastSyncedAt)}` : 'Not synced yet',
        )}
      </Typography>
    </View>
  );
}
