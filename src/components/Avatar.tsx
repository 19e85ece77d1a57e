import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { CATEGORIES } from '../utils/categories';
import { getInitials } from '../utils/text';
import { Typography } from './Typography';

const FONT_SIZE_RATIO = 0.38;

interface AvatarProps {
  userId: string;
  displayName: string;
  size: number;
}

/** A chef's initials on a tint that their id selects, so it is the same on every phone. */
export function Avatar({ userId, displayName, size }: AvatarProps): ReactElement {
  const tintIndex = parseInt(userId.slice(-2), 16) % CATEGORIES.length;
  const { foreground, background } = useTheme().getCategoryTint(CATEGORIES[tintIndex] ?? 'other');
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-pill"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Typography
        variant="badge"
        allowFontScaling={false}
        style={{ color: foreground, fontSize: size * FONT_SIZE_RATIO, lineHeight: size / 2 }}
      >
        {getInitials(displayName)}
      </Typography>
    </View>
  );
}
