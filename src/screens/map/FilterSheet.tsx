import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CategoryChip } from '../../components/CategoryChip';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { CATEGORIES } from '../../utils/categories';
import { formatCount } from '../../utils/text';
import {
  describeSheetFilter,
  type FindFilter,
  resetSheetFilter,
  toggleCategory,
} from './findFilter';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filter: FindFilter;
  onChange: (filter: FindFilter) => void;
  matchingCount: number;
}

export function FilterSheet({
  filter,
  onChange,
  matchingCount,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  return (
    <Sheet title="Filter finds" {...sheetProps}>
      <SectionLabel>Category</SectionLabel>
      <View className="flex-row flex-wrap gap-2.5 pb-2">
        {CATEGORIES.map(category => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={filter.categories.includes(category)}
            onPress={() => onChange(toggleCategory(filter, category))}
          />
        ))}
      </View>
      <Card>
        <SwitchRow
          icon={User}
          label="Mine only"
          isOn={filter.isMineOnly}
          onChange={isMineOnly => onChange({ ...filter, isMineOnly })}
        />
      </Card>
      <View className="flex-row gap-2.5 pt-2">
        <Button
          label="Reset"
          variant="outline"
          className="flex-1"
          isDisabled={describeSheetFilter(filter) === null}
          onPress={() => onChange(resetSheetFilter(filter))}
        />
        <Button
          label={
            matchingCount > 0 ? `Show ${formatCount(matchingCount, 'find')}` : 'No finds match'
          }
          className="flex-[2]"
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
