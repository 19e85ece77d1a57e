import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScreenTitle } from './ScreenTitle';
import { Typography } from './Typography';

interface ScreenIntroProps {
  illustration: ReactElement;
  title: string;
  message: string;
}

/** The centred picture, title and sentence that open a screen with a single purpose. */
export function ScreenIntro({ illustration, title, message }: ScreenIntroProps): ReactElement {
  return (
    <View className="items-center gap-2 pb-1">
      <View className="pb-3">{illustration}</View>
      <ScreenTitle className="max-w-full text-center">{title}</ScreenTitle>
      <Typography color="textSecondary" className="max-w-full text-center">
        {message}
      </Typography>
    </View>
  );
}
