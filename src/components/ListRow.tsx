import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled'> {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  description?: string;
  /** Shown at the end of the row. It must not be a control of its own. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  label,
  icon,
  description,
  accessory,
  isDestructive = false,
  ...pressableProps
}: ListRowProps): ReactElement {
  const labelColor = pressableProps.disabled ? 'textSecondary' : 'text';
  const color = isDestructive ? 'danger' : labelColor;
  return (
    <Pressable
      role="button"
      className="min-h-[54px] flex-row items-center gap-3 px-4 py-2.5 active:opacity-60"
      {...pressableProps}
    >
      {icon && <Icon icon={icon} color={color} />}
      <View className="flex-1">
        <Typography variant="label" color={color}>
          {label}
        </Typography>
        {description ? (
          <Typography variant="caption" color="textSecondary">
            {description}
          </Typography>
        ) : null}
      </View>
      {accessory}
    </Pressable>
  );
}
