import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SHORT_SPRING } from '../theme/motion';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'label' | 'icon' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that toggles wherever it is tapped. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SHORT_SPRING) }],
  }));
  const track = (
    <View className={clsx('w-[50px] rounded-pill p-[3px]', isOn ? 'bg-primary' : 'bg-border')}>
      <Animated.View style={thumbStyle}>
        <View className={clsx('h-6 w-6 rounded-pill', isOn ? 'bg-on-primary' : 'bg-white')} />
      </Animated.View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={track}
      {...rowProps}
    />
  );
}
