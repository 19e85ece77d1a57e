import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ThemedTextInput, type ThemedTextInputProps } from './ThemedTextInput';
import { Typography } from './Typography';

const COUNTER_THRESHOLD_RATIO = 0.8;

interface TextFieldProps extends Omit<FieldProps, 'children'>, ThemedTextInputProps {
  value: string;
  icon?: LucideIcon;
  /** Shown beside the input's frame. */
  accessory?: ReactNode;
  /** Shows a counter near this length. Unlike `maxLength`, it never cuts pasted text. */
  lengthLimit?: number;
}

export function TextField({
  label,
  labelAccessory,
  hint,
  error,
  icon,
  accessory,
  lengthLimit = Infinity,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { length } = inputProps.value.trim();
  const restingBorder = isFocused ? 'border-primary' : 'border-border';
  const counter = length >= lengthLimit * COUNTER_THRESHOLD_RATIO && (
    <Typography variant="caption" color={length > lengthLimit ? 'danger' : 'textSecondary'}>
      {length} / {lengthLimit}
    </Typography>
  );

  return (
    <Field label={label} labelAccessory={labelAccessory || counter} hint={hint} error={error}>
      <View className="flex-row gap-2">
        <View
          className={clsx(
            'flex-1 flex-row items-center gap-2.5 rounded-input border bg-surface px-4',
            error ? 'border-danger' : restingBorder,
          )}
        >
          {icon && <Icon icon={icon} color="textSecondary" />}
          <ThemedTextInput
            aria-label={label}
            onFocus={event => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={event => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
        </View>
        {accessory}
      </View>
    </Field>
  );
}
