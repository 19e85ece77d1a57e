import Sailboat from 'lucide-react-native/icons/sailboat';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TextFormSheet } from '../../components/TextFormSheet';
import { getFailureMessage } from '../../services/failureMessages';
import { useAppDispatch } from '../../store/hooks';
import { createFleet, joinFleet } from '../../store/thunks/fleetActions';
import {
  extractInviteCode,
  FLEET_NAME_FIELD,
  INVITE_CODE_LENGTH,
  validateFleetName,
  validateInviteCode,
} from './fleetInput';
import { SetupOption } from './SetupOption';

const INVITE_CODE_FIELD = {
  label: 'Invite code',
  hint: `${INVITE_CODE_LENGTH} letters and numbers, from the fleet's owner.`,
  autoCapitalize: 'characters',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

/** Text too long to be a code fails validation, which to the chef is one more wrong code. */
const JOIN_MESSAGES = {
  validation_failed: getFailureMessage({ status: 404, code: 'invite_code_not_found' }),
};

export function SetupOptions(): ReactElement {
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'join' | 'create' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View className="gap-3">
      <SetupOption
        icon={Ticket}
        title="Join fleet"
        description="I have an invite code"
        onPress={() => setOpenSheet('join')}
      />
      <SetupOption
        icon={Sailboat}
        title="Create fleet"
        description="Start a map and invite chefs"
        onPress={() => setOpenSheet('create')}
      />
      <TextFormSheet
        isOpen={openSheet === 'join'}
        onClose={closeSheet}
        title="Enter your invite code"
        field={INVITE_CODE_FIELD}
        submitLabel="Join fleet"
        validate={validateInviteCode}
        messageOverrides={JOIN_MESSAGES}
        onSubmit={text => dispatch(joinFleet(extractInviteCode(text)))}
      />
      <TextFormSheet
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
        title="Name your fleet"
        field={{ ...FLEET_NAME_FIELD, hint: 'Your vessel, your company or your circle of chefs.' }}
        submitLabel="Create fleet"
        validate={validateFleetName}
        onSubmit={name => dispatch(createFleet(name))}
      />
    </View>
  );
}
