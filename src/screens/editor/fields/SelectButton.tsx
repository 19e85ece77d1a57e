import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';

interface SelectButtonProps {
  accessibilityLabel: string;
  onPress: () => void;
  children: ReactNode;
}

/** Looks like an input, shows the current choice and opens the others. */
export function SelectButton({
  accessibilityLabel,
  onPress,
  children,
}: SelectButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-2.5 rounded-input border border-border bg-surface pl-2.5 pr-3.5 active:opacity-70"
    >
      {children}
      <Icon icon={ChevronDown} />
    </Pressable>
  );
}
