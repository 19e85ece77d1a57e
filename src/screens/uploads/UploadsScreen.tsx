import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconCircle } from '../../components/IconCircle';
import { ListGroup } from '../../components/ListGroup';
import { MediaHoldRow } from '../../components/MediaHoldRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPendingUploads } from '../../store/selectors/syncStates';
import { selectUnsentWork } from '../../store/selectors/unsentWork';
import { releaseHeldUploads } from '../../store/thunks/unsentWork';
import { formatTotalSize } from './descriptions';
import { UploadsSummary } from './UploadsSummary';
import { useRemoval } from './useRemoval';
import { WorkSection } from './WorkSection';

export function UploadsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const unsentWork = useAppSelector(selectUnsentWork);
  const heldUploads = useAppSelector(selectPendingUploads).filter(
    ({ status }) => status === 'held',
  );
  const { requestRemoval, sheetProps } = useRemoval();

  const footer = heldUploads.length > 0 && (
    <Button
      label={`Send all now · ${formatTotalSize(heldUploads)}`}
      icon={CloudUpload}
      onPress={() => dispatch(releaseHeldUploads(heldUploads))}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Uploads" />} footer={footer}>
      {unsentWork.length > 0 && <UploadsSummary />}
      <OfflineBanner message="New finds are sent when you reconnect." />
      <ListGroup>
        <MediaHoldRow />
      </ListGroup>
      <WorkSection
        title="Needs attention"
        unsentWork={unsentWork.filter(work => work.failure)}
        onRemove={requestRemoval}
      />
      <WorkSection
        title="Waiting"
        unsentWork={unsentWork.filter(work => !work.failure)}
        onRemove={requestRemoval}
      />
      {unsentWork.length === 0 && (
        <View className="grow justify-center pb-16">
          <EmptyState
            illustration={<IconCircle icon={CheckCheck} tone="success" />}
            title="All sent"
            message="Every find, photo and visit from this phone has reached your fleet."
          />
        </View>
      )}
      <ConfirmSheet {...sheetProps} />
    </Screen>
  );
}
