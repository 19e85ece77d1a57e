import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { LocationSummary } from './LocationSummary';
import type { GpsStatus } from './useGps';
import type { Submission } from './useSubmission';

interface EditorFooterProps {
  isEdit: boolean;
  isDeleted: boolean;
  isImporting: boolean;
  gpsStatus: GpsStatus;
  submission: Submission;
}

export function EditorFooter({
  isEdit,
  isDeleted,
  isImporting,
  gpsStatus,
  submission,
}: EditorFooterProps): ReactElement {
  const action = isDeleted
    ? { label: 'Keep as a new find', onPress: submission.convertToNewFind }
    : { label: isEdit ? 'Save changes' : 'Log find', onPress: submission.submit };
  return (
    <>
      {submission.hasFailed && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="Couldn't save this find"
          message="Everything is still here. Free up some space on your phone and try again."
        />
      )}
      <LocationSummary gpsStatus={gpsStatus} />
      <Button {...action} isDisabled={isImporting} />
    </>
  );
}
