import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { fontFamilies } from '../theme/typography';
import { splitByMatches } from '../utils/highlight';

interface HighlightedTextProps {
  text: string;
  /** From `parseSearchWords`. */
  words: string[];
  isSerif?: boolean;
}

/** Marks the matches of `words` in `text`. Place it inside a `Typography`. */
export function HighlightedText({ text, words, isSerif }: HighlightedTextProps): ReactElement {
  const { colors, scheme } = useTheme();
  if (words.length === 0) {
    return <>{text}</>;
  }
  const matchStyle = {
    color: scheme === 'dark' ? colors.warning : colors.text,
    backgroundColor: colors.warningMuted,
    fontFamily: isSerif ? fontFamilies.serifBold : fontFamilies.bold,
  };
  return (
    <>
      {splitByMatches(text, words).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} testID="search-match" style={matchStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}
