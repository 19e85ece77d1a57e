import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Typography } from '../../components/Typography';
import type { Fleet } from '../../services/apiTypes';

const AVATAR_SIZE = 32;
const MAX_AVATAR_COUNT = 2;
const RING_CLASS_NAME = '-ml-2 rounded-pill bg-surface p-0.5';

interface AvatarStackProps {
  members: Fleet['members'];
}

export function AvatarStack({ members }: AvatarStackProps): ReactElement {
  const hiddenCount = members.length - MAX_AVATAR_COUNT;
  return (
    <View aria-hidden className="flex-row pl-2">
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
        <View key={userId} className={RING_CLASS_NAME}>
          <Avatar userId={userId} displayName={displayName} size={AVATAR_SIZE} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className={RING_CLASS_NAME}>
          <View className="h-8 min-w-8 items-center justify-center rounded-pill bg-surface-muted px-1">
            <Typography variant="badge" color="textSecondary" allowFontScaling={false}>
              +{hiddenCount}
            </Typography>
          </View>
        </View>
      )}
    </View>
  );
}
