import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CategoryTile } from './CategoryTile';

/** Three overlapping category tiles that illustrate an empty state. */
export function CategoryFan(): ReactElement {
  return (
    <View className="flex-row">
      <CategoryTile
        category="seafood"
        iconSize={26}
        className="-mr-1.5 mt-2.5 h-[60px] w-[60px] -rotate-12 rounded-2xl"
      />
      <CategoryTile category="produce" iconSize={26} className="h-[60px] w-[60px] rounded-2xl" />
      <CategoryTile
        category="bakery"
        iconSize={26}
        className="-ml-1.5 mt-2.5 h-[60px] w-[60px] rotate-12 rounded-2xl"
      />
    </View>
  );
}
