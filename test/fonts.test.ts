import { openSync } from 'fontkit';

import { getFontFamily } from '@/constants/fonts';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/languages';
import { createLocalizer } from '@/i18n/localizer';

import appConfig from '../app.config';
import { readAllStrings } from './locale-files';

// What the code adds around translated text.
const SYMBOLS = '0123456789×÷=+·—•…():,';

const [, { android }] = appConfig.plugins.find(([name]) => name === 'expo-font');
const fontsByFamily = new Map(
  android.fonts.map(({ fontFamily, fontDefinitions }) => [
    fontFamily,
    openSync(fontDefinitions[0].path),
  ])
);

describe.each(['regular', 'semibold'])('the bundled %s font', (weight) => {
  test.each(LANGUAGES)('covers every character of %s', (language) => {
    const font = fontsByFamily.get(getFontFamily(language, weight));
    const formattedNumber = createLocalizer(language, 'L').format.number(16_500.5);
    const texts = [
      ...readAllStrings(language).values(),
      LANGUAGE_NAMES[language],
      formattedNumber,
      SYMBOLS,
    ];
    const characters = [...new Set(texts.join('').replaceAll('\n', ''))];
    expect(
      characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)))
    ).toEqual([]);
  });
});
