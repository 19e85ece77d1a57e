import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { MAX_FONT_SCALE, textStyles } from '../theme/typography';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
  // A line height on a single-line input pushes its text off centre on iOS.
  singleLine: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
  multiline: {
    flex: 1,
    minHeight: 74,
    // Keeps the error below a long note on screen.
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    paddingHorizontal: 0,
    textAlignVertical: 'top',
    ...textStyles.body,
  },
});

/** An unframed input with the theme's type and colours. */
export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        inputProps.multiline ? styles.multiline : styles.singleLine,
        { color: colors.text },
        style,
      ]}
      {...inputProps}
    />
  );
}
