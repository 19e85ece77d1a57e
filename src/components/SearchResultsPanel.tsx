import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomClearance } from '../hooks/useBottomClearance';

/** Scrolls the results of a search over a map, clear of the keyboard and the tab bar. */
export function SearchResultsPanel({ children }: { children: ReactNode }): ReactElement {
  const keyboardHeight = useKeyboardState(keyboard => (keyboard.isVisible ? keyboard.height : 0));
  const paddingBottom = Math.max(useBottomClearance(), keyboardHeight);
  return (
    <View className="flex-1">
      <ScrollView keyboardShouldPersistTaps="handled">
        <View style={{ paddingBottom }}>
          <View className="gap-5 px-5 pb-5 pt-2">{children}</View>
        </View>
      </ScrollView>
    </View>
  );
}
