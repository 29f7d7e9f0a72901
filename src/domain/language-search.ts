import { LANGUAGE_NAMES, LANGUAGES, type Language } from './languages';
import { foldText } from './text';

// Lets someone find a language whose script their keyboard cannot type.
const SEARCH_ALIASES: Record<Language, string> = {
  be: 'Belarusian',
  bg: 'Bulgarian',
  bs: 'Bosnian',
  ca: 'Catalan',
  cs: 'Czech',
  da: 'Danish',
  de: 'German',
  el: 'Greek',
  en: 'English',
  es: 'Spanish',
  et: 'Estonian',
  eu: 'Basque',
  fi: 'Finnish',
  fr: 'French',
  ga: 'Irish',
  gl: 'Galician',
  hr: 'Croatian',
  hu: 'Hungarian',
  hy: 'Armenian',
  is: 'Icelandic',
  it: 'Italian',
  ka: 'Georgian',
  lb: 'Luxembourgish',
  lt: 'Lithuanian',
  lv: 'Latvian',
  mk: 'Macedonian',
  mt: 'Maltese',
  nb: 'Norwegian',
  nl: 'Dutch',
  pl: 'Polish',
  'pt-PT': 'Portuguese',
  ro: 'Romanian',
  ru: 'Russian',
  sk: 'Slovak',
  sl: 'Slovenian Slovene',
  sq: 'Albanian',
  sr: 'Serbian Srpski',
  sv: 'Swedish',
  tr: 'Turkish',
  uk: 'Ukrainian',
};

/** Languages whose own name, English name or tag matches `query`, ignoring case and accents. */
export function searchLanguages(query: string): Language[] {
  const foldedQuery = foldText(query.trim());
  return LANGUAGES.filter((language) =>
    foldText(`${LANGUAGE_NAMES[language]} ${SEARCH_ALIASES[language]} ${language}`).includes(
      foldedQuery
    )
  );
}
