import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Typography } from './Typography';

/** A longer title, such as one with a fleet's name in it, would fill a small screen. */
const DISPLAY_TITLE_MAX_LENGTH = 32;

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
      <Typography
        role="heading"
        variant={title.length > DISPLAY_TITLE_MAX_LENGTH ? 'title' : 'display'}
        className="max-w-full text-center"
      >
        {title}
      </Typography>
      <Typography color="textSecondary" className="max-w-full text-center">
        {message}
      </Typography>
    </View>
  );
}
