import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { describeSyncState } from '../../components/syncStateDisplay';
import { useAppSelector } from '../../store/hooks';
import { selectHasFailedWork, selectUnsentCount } from '../../store/selectors/syncStates';

function UploadsBadge(): ReactElement {
  const unsentCount = useAppSelector(selectUnsentCount);
  const hasFailedWork = useAppSelector(selectHasFailedWork);
  if (hasFailedWork) {
    return <Badge {...describeSyncState({ status: 'failed' })} />;
  }
  return unsentCount > 0 ? (
    <Badge {...describeSyncState({ status: 'queued' })} label={`${unsentCount} to send`} />
  ) : (
    <Badge label="All sent" icon={Check} tone="success" />
  );
}

export function UploadsRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      label="Uploads"
      icon={CloudUpload}
      accessory={<UploadsBadge />}
      onPress={() => navigation.navigate('Uploads')}
    />
  );
}
