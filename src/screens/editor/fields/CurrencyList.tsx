import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { searchCurrencies } from '../../../utils/currencies';
import { joinParts } from '../../../utils/text';

/** Suppliers to yachts quote in these wherever they are. */
const COMMON_CODES = ['EUR', 'USD', 'GBP'];

interface CurrencyListProps {
  selectedCode: string | null;
  localCode: string | null;
  onSelect: (code: string) => void;
}

export function CurrencyList({
  selectedCode,
  localCode,
  onSelect,
}: CurrencyListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  const preferredCodes = [localCode, selectedCode, ...COMMON_CODES].filter(code => code !== null);

  return (
    <>
      <View className="px-5 pb-2">
        <SearchField placeholder="Currency or country" value={query} onChangeText={setQuery} />
      </View>
      <FlatList
        data={searchCurrencies(query, preferredCodes)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 4, paddingBottom: insets.bottom }}
        renderItem={({ item: { code, name } }) => (
          <ListRow
            role="radio"
            aria-checked={code === selectedCode}
            label={joinParts(code, name)}
            description={code === localCode ? 'Local currency' : undefined}
            accessory={code === selectedCode && <Icon icon={Check} color="primary" />}
            onPress={() => {
              Keyboard.dismiss();
              onSelect(code);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconCircle icon={SearchX} tone="neutral" />}
            title="No currency found"
            message="Try its three-letter code, or the name of the country."
          />
        }
      />
    </>
  );
}
