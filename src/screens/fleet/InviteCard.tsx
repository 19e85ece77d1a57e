import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { TextButton } from '../../components/TextButton';
import type { Fleet } from '../../services/apiTypes';
import { InviteCode } from './InviteCode';
import { ShareCodeButton } from './ShareCodeButton';

interface InviteCardProps {
  fleet: Fleet;
  /** Omitted while offline. */
  onReplaceCode?: () => void;
}

export function InviteCard({ fleet, onReplaceCode }: InviteCardProps): ReactElement {
  return (
    <Card className="gap-3 p-4">
      <InviteCode code={fleet.inviteCode} />
      <ShareCodeButton fleet={fleet} />
      {onReplaceCode && (
        <TextButton label="Make a new code" icon={RefreshCw} onPress={onReplaceCode} />
      )}
    </Card>
  );
}
