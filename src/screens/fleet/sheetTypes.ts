import type { Fleet, Schemas } from '../../services/apiTypes';

export type FleetMember = Schemas['FleetMember'];

export type FleetSheetName =
  | 'rename'
  | 'newCode'
  | 'member'
  | 'removeMember'
  | 'chooseOwner'
  | 'transfer'
  | 'ownerLeave'
  | 'leave'
  | 'delete';

export interface FleetSheetProps {
  fleet: Fleet;
  isOpen: boolean;
  onClose: () => void;
}

export interface MemberSheetProps extends FleetSheetProps {
  member: FleetMember;
}
