import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLongestWordWidth } from '@/hooks/use-longest-word-width';

// In points: the screen's and the card's padding, and the two buttons with the number.
const WIDTH_OUTSIDE_TITLE = 202;
const ICON_WIDTH = 52;

/** The most compact stepper layout in which no word of `titles` breaks. */
export function useStepperLayout(
  titles: readonly string[]
): 'withIcon' | 'withoutIcon' | 'stacked' {
  const isLargeText = useIsLargeText();
  const spareWidth =
    useWindowDimensions().width - WIDTH_OUTSIDE_TITLE - useLongestWordWidth(titles, 'body');
  if (isLargeText || spareWidth < 0) return 'stacked';
  return spareWidth < ICON_WIDTH ? 'withoutIcon' : 'withIcon';
}
