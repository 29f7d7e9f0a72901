import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/fonts';

/** The factor by which a box around text must grow to follow the system text size. */
export function useTextScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}
