import type { ReactElement } from 'react';
import { useTheme } from '../theme/ThemeProvider';
import { type Category, CATEGORY_LABELS } from '../utils/categories';
import { CATEGORY_ICONS } from './categoryIcons';
import { Chip } from './Chip';

interface CategoryChipProps {
  category: Category;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps): ReactElement {
  const { foreground } = useTheme().getCategoryTint(category);
  return (
    <Chip
      label={CATEGORY_LABELS[category]}
      icon={CATEGORY_ICONS[category]}
      iconColor={foreground}
      {...chipProps}
    />
  );
}
