import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Typography } from '../../components/Typography';
import { useAppSelector } from '../../store/hooks';
import { selectFleet } from '../../store/slices/fleet';
import { formatCount, joinParts } from '../../utils/text';
import { AvatarStack } from './AvatarStack';

interface FleetCardProps {
  userId: string;
}

export function FleetCard({ userId }: FleetCardProps): ReactElement {
  const navigation = useNavigation();
  const fleet = useAppSelector(selectFleet);
  const summary = fleet
    ? joinParts(
        formatCount(fleet.members.length, 'chef'),
        fleet.ownerId === userId && 'you are the owner',
      )
    : 'Not downloaded yet';

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('FleetSettings')}
      className="active:opacity-70"
    >
      <Card className="flex-row items-center gap-2 py-3.5 pl-4 pr-3">
        <View className="flex-1">
          <Typography variant="heading" numberOfLines={2}>
            {fleet?.name ?? 'Your fleet'}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {summary}
          </Typography>
        </View>
        {fleet && (
          <AvatarStack members={fleet.members.filter(member => member.userId !== userId)} />
        )}
        <Chevron />
      </Card>
    </Pressable>
  );
}
