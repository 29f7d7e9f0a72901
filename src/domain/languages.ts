/** Every app language by BCP 47 tag, with its name in that language. */
export const LANGUAGE_NAMES = {
  bs: 'Bosanski',
  ca: 'Català',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  et: 'Eesti',
  en: 'English',
  es: 'Español',
  eu: 'Euskara',
  fr: 'Français',
  ga: 'Gaeilge',
  gl: 'Galego',
  hr: 'Hrvatski',
  is: 'Íslenska',
  it: 'Italiano',
  lv: 'Latviešu',
  lb: 'Lëtzebuergesch',
  lt: 'Lietuvių',
  hu: 'Magyar',
  mt: 'Malti',
  nl: 'Nederlands',
  nb: 'Norsk bokmål',
  pl: 'Polski',
  'pt-PT': 'Português',
  ro: 'Română',
  sq: 'Shqip',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  fi: 'Suomi',
  sv: 'Svenska',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  be: 'Беларуская',
  bg: 'Български',
  mk: 'Македонски',
  ru: 'Русский',
  sr: 'Српски',
  uk: 'Українська',
  hy: 'Հայերեն',
  ka: 'ქართული',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;

function isLanguage(tag: string): tag is Language {
  return Object.hasOwn(LANGUAGE_NAMES, tag);
}

export const LANGUAGES: Language[] = Object.keys(LANGUAGE_NAMES).filter(isLanguage);

const LANGUAGE_ALIASES = new Map<string, Language>([
  ['no', 'nb'],
  ['nn', 'nb'],
  ['pt', 'pt-PT'],
  ['mo', 'ro'],
  ['gsw', 'de'],
  ['sh', 'sr'],
  ['cnr', 'sr'],
]);

/** Returns the first supported language in the device's preference order, or English. */
export function matchLanguage(deviceTags: readonly string[]): Language {
  for (const tag of deviceTags) {
    const [subtag = ''] = tag.toLowerCase().split(/[-_]/);
    const baseLanguage = LANGUAGE_ALIASES.get(subtag) ?? subtag;
    if (isLanguage(baseLanguage)) return baseLanguage;
  }
  return 'en';
}
