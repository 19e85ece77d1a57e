import type { ViewStyle } from 'react-native';

export const shadows = {
  raised: { boxShadow: '0 1px 3px rgba(13, 23, 30, 0.14)' },
  floating: { boxShadow: '0 6px 18px rgba(13, 23, 30, 0.14)' },
} satisfies Record<string, ViewStyle>;
