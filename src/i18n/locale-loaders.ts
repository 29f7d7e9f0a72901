import type { Language } from '@/domain/languages';

import type englishGuides from './locales/en/guides.json';

export type Guides = typeof englishGuides;

// Metro needs a literal path in each `require`. The functions defer evaluation until first use.
const MESSAGE_LOADERS: Record<Language, () => object> = {
  be: () => require('./locales/be/app.json'),
  bg: () => require('./locales/bg/app.json'),
  bs: () => require('./locales/bs/app.json'),
  ca: () => require('./locales/ca/app.json'),
  cs: () => require('./locales/cs/app.json'),
  da: () => require('./locales/da/app.json'),
  de: () => require('./locales/de/app.json'),
  el: () => require('./locales/el/app.json'),
  en: () => require('./locales/en/app.json'),
  es: () => require('./locales/es/app.json'),
  et: () => require('./locales/et/app.json'),
  eu: () => require('./locales/eu/app.json'),
  fi: () => require('./locales/fi/app.json'),
  fr: () => require('./locales/fr/app.json'),
  ga: () => require('./locales/ga/app.json'),
  gl: () => require('./locales/gl/app.json'),
  hr: () => require('./locales/hr/app.json'),
  hu: () => require('./locales/hu/app.json'),
  hy: () => require('./locales/hy/app.json'),
  is: () => require('./locales/is/app.json'),
  it: () => require('./locales/it/app.json'),
  ka: () => require('./locales/ka/app.json'),
  lb: () => require('./locales/lb/app.json'),
  lt: () => require('./locales/lt/app.json'),
  lv: () => require('./locales/lv/app.json'),
  mk: () => require('./locales/mk/app.json'),
  mt: () => require('./locales/mt/app.json'),
  nb: () => require('./locales/nb/app.json'),
  nl: () => require('./locales/nl/app.json'),
  pl: () => require('./locales/pl/app.json'),
  'pt-PT': () => require('./locales/pt-PT/app.json'),
  ro: () => require('./locales/ro/app.json'),
  ru: () => require('./locales/ru/app.json'),
  sk: () => require('./locales/sk/app.json'),
  sl: () => require('./locales/sl/app.json'),
  sq: () => require('./locales/sq/app.json'),
  sr: () => require('./locales/sr/app.json'),
  sv: () => require('./locales/sv/app.json'),
  tr: () => require('./locales/tr/app.json'),
  uk: () => require('./locales/uk/app.json'),
};

const GUIDE_LOADERS: Record<Language, () => Guides> = {
  be: () => require('./locales/be/guides.json'),
  bg: () => require('./locales/bg/guides.json'),
  bs: () => require('./locales/bs/guides.json'),
  ca: () => require('./locales/ca/guides.json'),
  cs: () => require('./locales/cs/guides.json'),
  da: () => require('./locales/da/guides.json'),
  de: () => require('./locales/de/guides.json'),
  el: () => require('./locales/el/guides.json'),
  en: () => require('./locales/en/guides.json'),
  es: () => require('./locales/es/guides.json'),
  et: () => require('./locales/et/guides.json'),
  eu: () => require('./locales/eu/guides.json'),
  fi: () => require('./locales/fi/guides.json'),
  fr: () => require('./locales/fr/guides.json'),
  ga: () => require('./locales/ga/guides.json'),
  gl: () => require('./locales/gl/guides.json'),
  hr: () => require('./locales/hr/guides.json'),
  hu: () => require('./locales/hu/guides.json'),
  hy: () => require('./locales/hy/guides.json'),
  is: () => require('./locales/is/guides.json'),
  it: () => require('./locales/it/guides.json'),
  ka: () => require('./locales/ka/guides.json'),
  lb: () => require('./locales/lb/guides.json'),
  lt: () => require('./locales/lt/guides.json'),
  lv: () => require('./locales/lv/guides.json'),
  mk: () => require('./locales/mk/guides.json'),
  mt: () => require('./locales/mt/guides.json'),
  nb: () => require('./locales/nb/guides.json'),
  nl: () => require('./locales/nl/guides.json'),
  pl: () => require('./locales/pl/guides.json'),
  'pt-PT': () => require('./locales/pt-PT/guides.json'),
  ro: () => require('./locales/ro/guides.json'),
  ru: () => require('./locales/ru/guides.json'),
  sk: () => require('./locales/sk/guides.json'),
  sl: () => require('./locales/sl/guides.json'),
  sq: () => require('./locales/sq/guides.json'),
  sr: () => require('./locales/sr/guides.json'),
  sv: () => require('./locales/sv/guides.json'),
  tr: () => require('./locales/tr/guides.json'),
  uk: () => require('./locales/uk/guides.json'),
};

export function loadMessages(language: Language): object {
  return MESSAGE_LOADERS[language]();
}

export function loadGuides(language: Language): Guides {
  return GUIDE_LOADERS[language]();
}
