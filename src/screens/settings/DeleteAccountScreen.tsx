import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import { type ReactElement, useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmRequestSheet } from '../../components/ConfirmRequestSheet';
import { ExportLogbookButton } from '../../components/ExportLogbookButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsOffline } from '../../store/slices/connection';
import { selectFleet } from '../../store/slices/fleet';
import { selectUserId } from '../../store/slices/session';
import { deleteAccount, refreshAccount } from '../../store/thunks/session';
import { DeletionSummary } from './DeletionSummary';

export function DeleteAccountScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const userId = useAppSelector(selectUserId);
  const fleet = useAppSelector(selectFleet);
  const [isConfirming, setIsConfirming] = useState(false);
  const ownedFleet = fleet?.ownerId === userId ? fleet : undefined;
  const mustTransfer = ownedFleet !== undefined && ownedFleet.members.length > 1;

  // What the deletion does to the fleet depends on who is in it now.
  useEffect(() => void dispatch(refreshAccount()), [dispatch]);

  const footer = mustTransfer ? (
    <Button label="Open fleet settings" onPress={() => navigation.navigate('FleetSettings')} />
  ) : (
    <Button
      label="Delete my account"
      variant="danger"
      isDisabled={isOffline}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Delete account" />} footer={footer}>
      <OfflineBanner message="Deleting your account needs a connection." />
      {mustTransfer && (
        <Banner
          icon={Crown}
          tone="warning"
          title={`You own ${ownedFleet.name}`}
          message="Other chefs rely on it. Transfer ownership or delete the fleet first."
        />
      )}
      <DeletionSummary deletedFleetName={mustTransfer ? undefined : ownedFleet?.name} />
      {fleet && <ExportLogbookButton />}
      <ConfirmRequestSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message="Your account and everything you have logged will be gone for good. This can't be undone."
        confirmLabel="Delete for good"
        confirmVariant="danger"
        onConfirm={() => dispatch(deleteAccount())}
      />
    </Screen>
  );
}
