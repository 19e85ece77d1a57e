import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useAdapters } from '../../adapters/DeviceAdapters';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/Toast';
import { useFailureToast } from '../../hooks/useFailureToast';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import type { Find } from '../../services/apiTypes';
import { STORAGE_FAILURE_MESSAGE } from '../../services/failureMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import { deleteFind } from '../../store/thunks/writes';
import { formatShareText } from './shareText';

interface FindActionsSheetProps {
  find: Find;
  isOpen: boolean;
  onClose: () => void;
}

export function FindActionsSheet({ find, isOpen, onClose }: FindActionsSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  const { openEdit } = useOpenEditor();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const isAuthor = useAppSelector(selectUserId) === find.authorId;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const shareFind = (): void =>
    reportFailure(sharing.shareText(formatShareText(find)), "Couldn't share this find.");
  const showOnMap = (): void =>
    navigation.navigate('Tabs', { screen: 'Map', params: { focusFindId: find.id } }, { pop: true });
  const reportFind = (): void =>
    navigation.navigate('Report', { topic: 'content', subjectId: find.id });
  const deleteAndLeave = async (): Promise<void> => {
    setIsConfirmingDeletion(false);
    navigation.goBack();
    await dispatch(deleteFind(find.id));
    showToast({ message: 'Find deleted', icon: Trash });
  };

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title={find.ingredient}>
        <ListGroup>
          <ListRow label="Share" icon={Share} onPress={closeAndRun(shareFind)} />
          <ListRow label="Show on the map" icon={MapPin} onPress={closeAndRun(showOnMap)} />
          {isAuthor && (
            <ListRow label="Edit" icon={Pencil} onPress={closeAndRun(() => openEdit(find.id))} />
          )}
          {isAuthor ? (
            <ListRow
              label="Delete"
              icon={Trash}
              isDestructive
              onPress={closeAndRun(() => setIsConfirmingDeletion(true))}
            />
          ) : (
            <ListRow label="Report" icon={Flag} onPress={closeAndRun(reportFind)} />
          )}
        </ListGroup>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        title="Delete this find?"
        message="It will be removed for the whole fleet, with its photos and visits. This can't be undone."
        actions={[
          {
            label: 'Delete find',
            variant: 'danger',
            onPress: () => reportFailure(deleteAndLeave(), STORAGE_FAILURE_MESSAGE),
          },
        ]}
      />
    </>
  );
}
