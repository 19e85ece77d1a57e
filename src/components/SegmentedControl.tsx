import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../theme/shadows';
import { MAX_COMPACT_FONT_SCALE } from '../theme/typography';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  label: string;
  /** `tab` switches the content below. `radio` picks a setting. */
  role: 'tab' | 'radio';
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  role,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-pill bg-surface-muted p-1"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            className={clsx(
              'min-h-10 flex-row items-center justify-center gap-1 rounded-pill active:opacity-70',
              // Equal widths would cut a label off beside a long count on a narrow screen.
              option.count === undefined ? 'flex-1' : 'flex-auto',
              isSelected ? 'bg-surface-raised' : 'bg-surface-muted',
            )}
            style={isSelected ? shadows.raised : undefined}
          >
            <Typography
              variant="labelSmall"
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              className="shrink"
            >
              {option.label}
            </Typography>
            {option.count !== undefined && (
              <Typography
                variant="labelSmall"
                color={option.count > 0 ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {option.count}
              </Typography>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}
