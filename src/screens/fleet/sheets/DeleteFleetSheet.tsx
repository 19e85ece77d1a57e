import type { ReactElement } from 'react';
import { ExportLogbookButton } from '../../../components/ExportLogbookButton';
import { TextFormSheet } from '../../../components/TextFormSheet';
import { useToast } from '../../../components/Toast';
import { Typography } from '../../../components/Typography';
import { useAppDispatch } from '../../../store/hooks';
import { deleteFleet } from '../../../store/thunks/fleetActions';
import type { FleetSheetProps } from '../sheetTypes';
import { UnsentWorkWarning } from './UnsentWorkWarning';

const CONFIRMATION_WORD = 'DELETE';
const CONFIRMATION_FIELD = {
  label: `Type ${CONFIRMATION_WORD} to confirm`,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

function validateConfirmation(text: string): string | undefined {
  return text.toUpperCase() === CONFIRMATION_WORD
    ? undefined
    : `Type the word ${CONFIRMATION_WORD} to delete the fleet.`;
}

/** Asks for a typed word, because this destroys other chefs' work. */
export function DeleteFleetSheet({ fleet, ...sheetProps }: FleetSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();

  const confirmDeletion = async (): Promise<void> => {
    await dispatch(deleteFleet(fleet.id));
    showToast({ message: `${fleet.name} was deleted` });
  };

  return (
    <TextFormSheet
      {...sheetProps}
      title={`Delete ${fleet.name}?`}
      field={CONFIRMATION_FIELD}
      submitLabel="Delete fleet"
      submitVariant="danger"
      validate={validateConfirmation}
      onSubmit={confirmDeletion}
    >
      <Typography color="textSecondary">
        Every chef's finds, photos, videos and visits in this fleet are deleted for good. Everyone
        keeps their account.
      </Typography>
      <UnsentWorkWarning />
      <ExportLogbookButton />
    </TextFormSheet>
  );
}
