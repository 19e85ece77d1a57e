import { useNavigation } from '@react-navigation/native';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { describeSyncState } from '../../components/syncStateDisplay';
import { TextButton } from '../../components/TextButton';
import { getFailureMessage } from '../../services/failureMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFind } from '../../store/selectors/finds';
import { selectSyncState } from '../../store/selectors/syncStates';
import { selectUnsentWork } from '../../store/selectors/unsentWork';
import { releaseHeldUploads, retryFailedWork } from '../../store/thunks/unsentWork';

interface UnsentFindBannerProps {
  findId: string;
}

/** A find's pending or failed state. It renders nothing once everything is sent. */
export function UnsentFindBanner({ findId }: UnsentFindBannerProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const syncState = useAppSelector(state => selectSyncState(state, findId));
  const work = useAppSelector(selectUnsentWork).find(other => other.findId === findId);
  const isUnpublished = useAppSelector(
    state => selectFind(state, findId)?.status === 'pending_upload',
  );

  if (!syncState || !work) {
    return isUnpublished ? (
      <Banner
        icon={Smartphone}
        tone="warning"
        title="Waiting for your other phone"
        message="The fleet sees this find once that phone sends its photos and videos, or you remove them."
      />
    ) : null;
  }

  const { label: title, icon, tone } = describeSyncState(syncState);
  const openUploads = (): void => navigation.navigate('Uploads');
  if (work.failure) {
    return (
      <View className="gap-2">
        <Banner
          {...{ icon, tone, title }}
          message={getFailureMessage(work.failure)}
          action={{ label: 'Retry', onPress: () => dispatch(retryFailedWork(work)) }}
        />
        <TextButton label="Open Uploads" onPress={openUploads} />
      </View>
    );
  }
  return (
    <Banner
      {...{ icon, tone, title }}
      message={`Saved on this phone. The fleet sees ${isUnpublished ? 'this find once it is' : 'your changes once they are'} sent.`}
      action={
        syncState.status === 'held'
          ? { label: 'Send now', onPress: () => dispatch(releaseHeldUploads(work.uploads)) }
          : { label: 'View', onPress: openUploads }
      }
    />
  );
}
