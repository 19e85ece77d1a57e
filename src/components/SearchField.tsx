import clsx from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../theme/shadows';
import { Icon } from './Icon';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends ThemedTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
  /** Draws the field as a pill over a map. */
  isFloating?: boolean;
}

export function SearchField({ isFloating = false, ...inputProps }: SearchFieldProps): ReactElement {
  const hasText = inputProps.value !== '';
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 border bg-surface pl-4',
        isFloating ? 'rounded-pill border-floating-border' : 'rounded-input border-border',
        !hasText && 'pr-3',
      )}
      style={isFloating ? shadows.floating : undefined}
    >
      <Icon icon={Search} color={hasText ? 'text' : 'textSecondary'} />
      <ThemedTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
      />
      {hasText && (
        <Pressable
          role="button"
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          className="h-12 w-12 items-center justify-center active:opacity-60"
        >
          <Icon icon={X} size={18} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}
