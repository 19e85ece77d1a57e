import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

const LEAVE_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Back' },
  close: { icon: X, label: 'Close' },
};

interface ScreenHeaderProps {
  title?: string;
  leaveButton?: keyof typeof LEAVE_BUTTONS;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, leaveButton = 'back' }: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center px-3 py-1">
      <IconButton {...LEAVE_BUTTONS[leaveButton]} onPress={() => navigation.goBack()} />
      {title ? (
        <Typography
          role="heading"
          variant="heading"
          numberOfLines={1}
          className="mr-12 flex-1 text-center"
        >
          {title}
        </Typography>
      ) : null}
    </View>
  );
}
