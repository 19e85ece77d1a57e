import clsx from 'clsx';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/Field';
import { ThemedTextInput } from '../../components/ThemedTextInput';
import { Typography } from '../../components/Typography';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/typography';
import { CODE_LENGTH } from './signInInput';

const LABEL = `${CODE_LENGTH}-digit code`;

interface CodeFieldProps {
  code: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
}

/** One invisible input lies over the cells, so that paste and autofill work as in any field. */
export function CodeField({ code, onChangeText, error }: CodeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = error ? 'border border-danger' : 'border border-border';
  const activeBorder = error ? 'border-2 border-danger' : 'border-2 border-primary';

  return (
    <Field label={LABEL} error={error} hint="It works for 10 minutes. Check your spam folder too.">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={clsx(
                'h-[60px] flex-1 items-center justify-center rounded-input bg-surface',
                isFocused && index === code.length ? activeBorder : restingBorder,
              )}
            >
              <Typography variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
                {code[index]}
              </Typography>
            </View>
          ))}
        </View>
        <ThemedTextInput
          aria-label={LABEL}
          value={code}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

// iOS sends no touches to a view whose opacity is 0.01 or less.
const styles = StyleSheet.create({ input: { opacity: 0.02, color: 'transparent' } });
