import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { Sheet } from '../../../components/Sheet';
import type { FleetMember, FleetSheetProps } from '../sheetTypes';
import { MemberRow } from '../MemberRow';

interface ChooseOwnerSheetProps extends FleetSheetProps {
  onChoose: (member: FleetMember) => void;
}

export function ChooseOwnerSheet({
  fleet,
  onChoose,
  ...sheetProps
}: ChooseOwnerSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Choose the new owner">
      <ListGroup>
        {fleet.members
          .filter(member => member.role === 'member')
          .map(member => (
            <MemberRow key={member.userId} member={member} onPress={() => onChoose(member)} />
          ))}
      </ListGroup>
    </Sheet>
  );
}
