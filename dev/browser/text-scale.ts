import { Dimensions } from 'react-native';

// react-native-web ignores `maxFontSizeMultiplier`, so the app's limits are repeated by selector.
const SCALE_LIMITS = [
  ['html', 2],
  ['.text-3xl, [data-testid="screen-title"], [role="img"]', 1.3],
  ['[role="tablist"]', 1],
] as const;

/** Imitates the system text size. Chromium applies `text-size-adjust` only under mobile emulation. */
export function applyTextScale(textScale: number): void {
  const style = document.createElement('style');
  style.textContent = SCALE_LIMITS.map(
    ([selector, limit]) =>
      `${selector} { text-size-adjust: ${Math.min(textScale, limit) * 100}% !important; }`
  ).join('\n');
  document.head.append(style);

  // react-native-web resets fontScale to 1 on each resize, before it calls the listeners in order.
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
