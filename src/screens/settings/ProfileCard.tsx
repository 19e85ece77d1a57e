import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DISPLAY_NAME_FIELD, validateDisplayName } from '../../components/displayNameField';
import { TextButton } from '../../components/TextButton';
import { TextFormSheet } from '../../components/TextFormSheet';
import { Typography } from '../../components/Typography';
import type { User } from '../../services/apiTypes';
import { useAppDispatch } from '../../store/hooks';
import { saveDisplayName } from '../../store/thunks/profile';

interface ProfileCardProps {
  user: User;
}

export function ProfileCard({ user }: ProfileCardProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);

  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <Avatar userId={user.id} displayName={user.displayName} size={52} />
      <View className="flex-1">
        <Typography variant="heading" numberOfLines={2}>
          {user.displayName}
        </Typography>
        {user.email ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Typography>
        ) : null}
      </View>
      <TextButton label="Edit" accessibilityLabel="Edit name" onPress={() => setIsEditing(true)} />
      <TextFormSheet
        isOpen={isEditing}
        onClose={closeSheet}
        title="Edit name"
        field={{ ...DISPLAY_NAME_FIELD, hint: 'Your fleet sees it on your finds and visits.' }}
        initialValue={user.displayName}
        submitLabel="Save"
        validate={validateDisplayName}
        onSubmit={displayName => dispatch(saveDisplayName(displayName)).then(closeSheet)}
      />
    </Card>
  );
}
