import Crown from 'lucide-react-native/icons/crown';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { FleetSheetName } from './sheetTypes';

const ACTIONS = {
  rename: { label: 'Rename fleet', icon: Pencil, isDestructive: false },
  chooseOwner: { label: 'Transfer ownership', icon: Crown, isDestructive: false },
  ownerLeave: { label: 'Leave fleet', icon: DoorOpen, isDestructive: false },
  leave: { label: 'Leave fleet', icon: DoorOpen, isDestructive: true },
  delete: { label: 'Delete fleet', icon: Trash, isDestructive: true },
};

interface FleetActionsProps {
  isOwner: boolean;
  hasOtherMembers: boolean;
  isDisabled: boolean;
  onSelect: (name: FleetSheetName) => void;
}

function listActionNames(isOwner: boolean, hasOtherMembers: boolean): (keyof typeof ACTIONS)[] {
  if (!isOwner) {
    return ['leave'];
  }
  return hasOtherMembers
    ? ['rename', 'chooseOwner', 'ownerLeave', 'delete']
    : ['rename', 'ownerLeave', 'delete'];
}

export function FleetActions({
  isOwner,
  hasOtherMembers,
  isDisabled,
  onSelect,
}: FleetActionsProps): ReactElement {
  return (
    <ListGroup>
      {listActionNames(isOwner, hasOtherMembers).map(name => (
        <ListRow
          key={name}
          {...ACTIONS[name]}
          isDestructive={ACTIONS[name].isDestructive && !isDisabled}
          disabled={isDisabled}
          onPress={() => onSelect(name)}
        />
      ))}
    </ListGroup>
  );
}
