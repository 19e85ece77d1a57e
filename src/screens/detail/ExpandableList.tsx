import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../components/TextButton';
import { formatCount } from '../../utils/text';

const INITIAL_ITEM_COUNT = 4;
const PAGE_SIZE = 20;

interface ExpandableListProps<Item> {
  items: Item[];
  /** Names one item in the button, such as "visit". */
  noun: string;
  renderItem: (item: Item) => ReactElement;
}

/** Shows the first few items, and a page more at each tap, since it is not virtualised. */
export function ExpandableList<Item>({
  items,
  noun,
  renderItem,
}: ExpandableListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  const nextCount = Math.min(items.length - visibleCount, PAGE_SIZE);
  return (
    <View>
      {items.slice(0, visibleCount).map(renderItem)}
      {nextCount > 0 && (
        <View className="items-start pt-1">
          <TextButton
            label={`Show ${formatCount(nextCount, `more ${noun}`)}`}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        </View>
      )}
    </View>
  );
}
