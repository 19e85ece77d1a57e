import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { Typography } from '../../../components/Typography';
import { formatFullDate } from '../../../utils/dates';
import { formatCount, joinParts } from '../../../utils/text';
import type { MemberSheetProps } from '../sheetTypes';

interface MemberActionProps {
  onTransfer: () => void;
  onRemove: () => void;
}

export function MemberSheet({
  member,
  isOpen,
  onClose,
  onTransfer,
  onRemove,
}: MemberSheetProps & MemberActionProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={member.displayName}>
      <Typography color="textSecondary">
        {joinParts(
          `Joined ${formatFullDate(member.joinedAt)}`,
          formatCount(member.findCount, 'find'),
        )}
      </Typography>
      <ListGroup>
        <ListRow label="Make owner" icon={Crown} onPress={onTransfer} />
        <ListRow label="Remove from fleet" icon={UserMinus} isDestructive onPress={onRemove} />
      </ListGroup>
    </Sheet>
  );
}
