import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { getFailureMessage } from '../../services/failureMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { PendingUpload } from '../../store/selectors/syncStates';
import { uploadRequested } from '../../store/slices/localMedia';
import { selectActiveUpload } from '../../store/slices/transfers';
import { removeUpload } from '../../store/thunks/unsentWork';
import { formatByteSize, formatDuration } from '../../utils/media';
import { joinParts } from '../../utils/text';
import { getUploadTitle } from './descriptions';
import { ProgressBar } from './ProgressBar';
import type { Removal } from './useRemoval';
import { LEADING_SIZE, WorkRow } from './WorkRow';

const STATUS_LABELS = { queued: 'Waiting', ready: 'Waiting', held: 'On hold', failed: null };
const SEND_ACTIONS = {
  queued: null,
  ready: null,
  held: { label: 'Send now', icon: CloudUpload },
  failed: { label: 'Retry', icon: RotateCw },
};

interface UploadRowProps {
  upload: PendingUpload;
  onRemove: (removal: Removal) => void;
}

export function UploadRow({ upload, onRemove }: UploadRowProps): ReactElement {
  const { find, item, file, status } = upload;
  const dispatch = useAppDispatch();
  const sentByteCount = useAppSelector(state => {
    const activeUpload = selectActiveUpload(state);
    return activeUpload?.mediaId === item.id ? activeUpload.sentByteCount : null;
  });
  const title = getUploadTitle(upload);
  const size = formatByteSize(file.byteSize);
  const sendAction = SEND_ACTIONS[status];

  const requestRemoval = (): void =>
    onRemove({
      title: `Remove this ${item.kind}?`,
      message: `It is deleted, and “${find.ingredient}” goes to your fleet without it.`,
      actionLabel: `Remove ${item.kind}`,
      action: removeUpload(upload),
    });

  const thumbnail = (
    <View
      className="items-center justify-center overflow-hidden rounded-xl bg-surface-muted"
      style={{ width: LEADING_SIZE, height: LEADING_SIZE }}
    >
      <Icon icon={item.kind === 'photo' ? ImageIcon : Play} color="textSecondary" />
      {item.kind === 'photo' && <MediaImage mediaId={item.id} variant="thumbnail" />}
    </View>
  );

  return (
    <WorkRow
      leading={thumbnail}
      title={title}
      findName={find.ingredient}
      status={
        sentByteCount === null
          ? joinParts(
              STATUS_LABELS[status],
              size,
              item.durationSec !== null && formatDuration(item.durationSec),
            )
          : `Sending · ${formatByteSize(sentByteCount)} of ${size}`
      }
      failureMessage={file.failure && getFailureMessage(file.failure)}
      actions={
        sendAction ? [{ ...sendAction, onPress: () => dispatch(uploadRequested(item.id)) }] : []
      }
      removeAction={{ label: 'Remove', onPress: requestRemoval }}
    >
      {sentByteCount !== null && (
        <ProgressBar label={`Sending ${title}`} fraction={sentByteCount / file.byteSize} />
      )}
    </WorkRow>
  );
}
