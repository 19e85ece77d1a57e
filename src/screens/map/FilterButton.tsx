import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';

interface FilterButtonProps {
  isActive: boolean;
  onPress: () => void;
}

export function FilterButton({ isActive, onPress }: FilterButtonProps): ReactElement {
  return (
    <View>
      <IconButton
        icon={SlidersHorizontal}
        label={isActive ? 'Filter, active' : 'Filter'}
        variant="floating"
        onPress={onPress}
      />
      {isActive && (
        <View className="absolute right-0 top-0 h-4 w-4 rounded-pill border-2 border-surface bg-primary" />
      )}
    </View>
  );
}
