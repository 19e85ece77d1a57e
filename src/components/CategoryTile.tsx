import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import type { Category } from '../utils/categories';
import { CATEGORY_ICONS } from './categoryIcons';
import { Icon } from './Icon';

interface CategoryTileProps {
  category: Category;
  iconSize: number;
  /** Sets the tile's size and corner radius. */
  className: string;
}

/** A category's icon on its tint. */
export function CategoryTile({ category, iconSize, className }: CategoryTileProps): ReactElement {
  const { foreground, background } = useTheme().getCategoryTint(category);
  return (
    <View
      testID={`category-icon-${category}`}
      className={clsx('items-center justify-center', className)}
      style={{ backgroundColor: background }}
    >
      <Icon icon={CATEGORY_ICONS[category]} size={iconSize} customColor={foreground} />
    </View>
  );
}
