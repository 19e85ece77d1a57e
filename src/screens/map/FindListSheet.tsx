import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FindRow } from '../../components/FindRow';
import { Sheet } from '../../components/Sheet';
import { Typography } from '../../components/Typography';
import type { Find } from '../../services/apiTypes';
import {
  type Coordinates,
  formatDistance,
  getDistanceMeters,
  sortByDistance,
} from '../../utils/geo';
import { formatCount } from '../../utils/text';

/** A longer list is virtualised, which needs a sheet of fixed height. */
const MAX_SHORT_LIST_LENGTH = 6;
const LIST_GUTTER = 20;

function Separator(): ReactElement {
  return <View className="h-px bg-border" />;
}

interface FindListSheetProps {
  /** Null closes the sheet. */
  finds: Find[] | null;
  /** Where distances are measured from. */
  origin: { position: Coordinates; isChef: boolean };
  onClose: () => void;
  onFindPress: (findId: string) => void;
}

export function FindListSheet({
  finds,
  origin,
  onClose,
  onFindPress,
}: FindListSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The content stays as it opened, also while the sheet slides away.
  const [list, setList] = useState({ finds, origin });
  if (finds && finds !== list.finds) {
    setList({ finds, origin });
  }
  const sortedFinds = useMemo(() => sortByDistance(list.finds ?? [], list.origin.position), [list]);
  const isLong = sortedFinds.length > MAX_SHORT_LIST_LENGTH;

  const header = (
    <Typography variant="caption" color="textSecondary" className="pb-1">
      {list.origin.isChef ? 'Nearest to you first' : 'Nearest to the centre of the map first'}
    </Typography>
  );
  const renderFind = (find: Find): ReactElement => (
    <FindRow
      find={find}
      detail={formatDistance(getDistanceMeters(list.origin.position, find))}
      onPress={onFindPress}
    />
  );

  return (
    <Sheet
      key={isLong ? 'long' : 'short'}
      isOpen={finds !== null}
      onClose={onClose}
      title={`${formatCount(sortedFinds.length, 'find')} here`}
      isFullHeight={isLong}
    >
      {isLong ? (
        <FlashList
          data={sortedFinds}
          keyExtractor={find => find.id}
          renderItem={({ item }) => renderFind(item)}
          ListHeaderComponent={header}
          ItemSeparatorComponent={Separator}
          contentContainerStyle={{ paddingHorizontal: LIST_GUTTER, paddingBottom: insets.bottom }}
        />
      ) : (
        <View>
          {header}
          {sortedFinds.map((find, index) => (
            <View key={find.id}>
              {index > 0 && <Separator />}
              {renderFind(find)}
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}
