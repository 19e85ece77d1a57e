import clsx from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator, Image, Pressable, StyleSheet } from 'react-native';
import appleMark from '../../../assets/images/apple-mark.png';
import googleMark from '../../../assets/images/google-mark.png';
import type { SocialProvider } from '../../adapters/system';
import { Typography } from '../../components/Typography';
import { useTheme } from '../../theme/ThemeProvider';

/** The providers' guidelines ask for Apple's mark in the label's colour and Google's in its own. */
const PROVIDERS = {
  apple: {
    label: 'Continue with Apple',
    mark: appleMark,
    isMarkTinted: true,
    className: 'bg-text',
    color: 'background',
  },
  google: {
    label: 'Continue with Google',
    mark: googleMark,
    isMarkTinted: false,
    className: 'border border-border bg-surface',
    color: 'text',
  },
} as const;

interface SocialButtonProps {
  provider: SocialProvider;
  isLoading: boolean;
  onPress: () => void;
}

export function SocialButton({ provider, isLoading, onPress }: SocialButtonProps): ReactElement {
  const { label, mark, isMarkTinted, className, color } = PROVIDERS[provider];
  const labelColor = useTheme().colors[color];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      onPress={onPress}
      className={clsx(
        'min-h-[54px] flex-row items-center justify-center gap-2.5 rounded-pill px-3 py-2 active:opacity-70',
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={labelColor} />
      ) : (
        <Image
          aria-hidden
          source={mark}
          tintColor={isMarkTinted ? labelColor : undefined}
          style={styles.mark}
        />
      )}
      <Typography variant="button" color={color} className="shrink text-center">
        {label}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({ mark: { width: 20, height: 20 } });
