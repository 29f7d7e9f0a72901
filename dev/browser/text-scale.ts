import { Dimensions } from 'react-native';

/**
 * Imitates the system text size. Chromium applies `text-size-adjust` only under mobile emulation,
 * and it ignores a text's `maxFontSizeMultiplier`.
 */
export function applyTextScale(textScale: number): void {
  document.documentElement.style.setProperty('text-size-adjust', `${textScale * 100}%`);

  // react-native-web resets fontScale to 1 on each resize, before it calls the listeners in order.
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
