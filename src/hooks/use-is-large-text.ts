import { useWindowDimensions } from 'react-native';

// Below this many points of width per unit of font scale, side-by-side text no longer fits.
const MIN_SCALED_WIDTH = 290;

/** True when the system text size is so large for this screen that rows must stack. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
