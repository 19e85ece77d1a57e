import type { ReactElement } from 'react';
import { CategoryChip } from '../../components/CategoryChip';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { CATEGORIES, type Category } from '../../utils/categories';

interface CategoryFilterProps {
  value: Category | null;
  onChange: (category: Category | null) => void;
}

export function CategoryFilter({ value, onChange }: CategoryFilterProps): ReactElement {
  return (
    <ChipRow>
      <Chip label="All" isSelected={value === null} onPress={() => onChange(null)} />
      {CATEGORIES.map(category => (
        <CategoryChip
          key={category}
          category={category}
          isSelected={category === value}
          onPress={() => onChange(category === value ? null : category)}
        />
      ))}
    </ChipRow>
  );
}
