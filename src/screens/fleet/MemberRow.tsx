import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Chevron } from '../../components/Chevron';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectUserId } from '../../store/slices/session';
import { formatCount, joinParts } from '../../utils/text';
import type { FleetMember } from './sheetTypes';

const ROLE_LABELS = { owner: 'Owner', member: 'Member' };

interface MemberRowProps {
  member: FleetMember;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { userId, displayName, role, findCount } = member;
  const isCurrentUser = useAppSelector(selectUserId) === userId;
  const row = (
    <View accessible={!onPress} className="flex-row items-center gap-3 px-4 py-2.5">
      <Avatar userId={userId} displayName={displayName} size={42} />
      <View className="flex-1">
        <Typography variant="label" numberOfLines={2}>
          {displayName}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {joinParts(ROLE_LABELS[role], formatCount(findCount, 'find'))}
        </Typography>
      </View>
      {isCurrentUser && <Badge label="You" tone="primary" />}
      {onPress && <Chevron />}
    </View>
  );
  return onPress ? (
    <Pressable role="button" onPress={onPress} className="active:opacity-60">
      {row}
    </Pressable>
  ) : (
    row
  );
}
