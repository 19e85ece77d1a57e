import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { CATEGORY_ICONS } from '../../../components/categoryIcons';
import { Icon } from '../../../components/Icon';
import { Typography } from '../../../components/Typography';
import { useTheme } from '../../../theme/ThemeProvider';
import { CATEGORIES, type Category, CATEGORY_LABELS } from '../../../utils/categories';

/** Window widths, at a font scale of 1, that "Beverage" needs beside and below its icon. */
const MIN_INLINE_WIDTH = 385;
const MIN_THREE_COLUMN_WIDTH = 290;

interface CategoryGridProps {
  selectedCategory: Category | null;
  onSelect: (category: Category) => void;
}

export function CategoryGrid({ selectedCategory, onSelect }: CategoryGridProps): ReactElement {
  const { getCategoryTint } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;

  return (
    <View role="radiogroup" aria-label="Category" className="-m-1 flex-row flex-wrap">
      {CATEGORIES.map(category => {
        const { foreground, background } = getCategoryTint(category);
        const isSelected = category === selectedCategory;
        return (
          <View
            key={category}
            className={clsx('p-1', scaledWidth < MIN_THREE_COLUMN_WIDTH ? 'w-1/2' : 'w-1/3')}
          >
            <Pressable
              role="radio"
              aria-label={CATEGORY_LABELS[category]}
              aria-checked={isSelected}
              onPress={() => onSelect(category)}
              className={clsx(
                'min-h-12 items-center rounded-input border border-border bg-surface active:opacity-70',
                scaledWidth < MIN_INLINE_WIDTH ? 'gap-0.5 py-2' : 'flex-row gap-1.5 pl-2.5',
              )}
              style={
                isSelected && {
                  backgroundColor: background,
                  borderColor: foreground,
                  boxShadow: `inset 0 0 0 1px ${foreground}`,
                }
              }
            >
              <Icon icon={CATEGORY_ICONS[category]} customColor={foreground} />
              <Typography variant="labelSmall" numberOfLines={1} className="shrink">
                {CATEGORY_LABELS[category]}
              </Typography>
            </Pressable>
          </View>
        );
      })}
    </View>
  );
}
