import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import CircleOff from 'lucide-react-native/icons/circle-off';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScreenFooter } from '../../components/ScreenFooter';
import type { VisitActions } from './useVisitActions';

/** The window width, at the normal font scale, that fits both buttons with their icons. */
const MIN_WIDTH_WITH_ICONS = 360;

const CONFIRM_STYLES = {
  unvisited: { variant: 'primary', icon: BadgeCheck },
  found: { variant: 'success', icon: Check },
  not_found: { variant: 'outline', icon: CircleOff },
} as const;

interface DetailFooterProps {
  findId: string;
  actions: VisitActions;
}

export function DetailFooter({ findId, actions }: DetailFooterProps): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isWideEnoughForIcons = width / fontScale >= MIN_WIDTH_WITH_ICONS;
  return (
    <ScreenFooter>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          label="Substitutes"
          variant="secondary"
          icon={isWideEnoughForIcons ? ArrowLeftRight : undefined}
          onPress={() => navigation.navigate('FindSubstitutes', { findId })}
          className="grow"
        />
        <Button
          label="Confirm visit"
          {...CONFIRM_STYLES[actions.todaysVisit?.outcome ?? 'unvisited']}
          onPress={() => actions.record('found')}
          className="grow"
        />
      </View>
    </ScreenFooter>
  );
}
