import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { IconCircle } from '../../components/IconCircle';
import { Typography } from '../../components/Typography';

interface SetupOptionProps {
  icon: LucideIcon;
  title: string;
  description: string;
  onPress: () => void;
}

export function SetupOption({ icon, title, description, onPress }: SetupOptionProps): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} className="active:opacity-70">
      <Card className="flex-row items-center gap-3.5 p-4">
        <IconCircle icon={icon} size={52} />
        <View className="flex-1 gap-0.5">
          <Typography variant="heading">{title}</Typography>
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
        </View>
        <Chevron />
      </Card>
    </Pressable>
  );
}
