import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_REGULAR_HEIGHT = 680;

/** Returns whether a small phone or large text leaves too little map for every control. */
export function useIsCompact(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH || height / fontScale < MIN_REGULAR_HEIGHT;
}
