import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls chips from edge to edge of a parent that has the screen gutter. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
  return (
    <View className="-mx-5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row gap-2 px-5 py-[5px]">{children}</View>
      </ScrollView>
    </View>
  );
}
