// JSON escapes control characters and lone surrogates to six bytes each, which would let the
// largest document exceed Android's 2 MB value limit. The pattern avoids \p{Cs}, which Babel
// compiles to one that also consumes the preceding character.
const SURROGATE_PAIR_OR_UNSTORABLE =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[^\n -~\u00A0-\uD7FF\uE000-\uFFFF]/g;

function removeUnstorableCharacters(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, '$1');
}

export function isStorableText(text: string): boolean {
  return removeUnstorableCharacters(text) === text;
}

/** Trims `text` and removes control characters. Line breaks are kept, as "\n". */
export function normalizeParagraphs(text: string): string {
  const spacedText = text.replace(/\r\n?/g, '\n').replace(/\t/g, ' ');
  return removeUnstorableCharacters(spacedText).normalize('NFC').trim();
}

/** Like `normalizeParagraphs`, with every run of white space reduced to one space. */
export function normalizeLine(text: string): string {
  return normalizeParagraphs(text).replace(/\s+/g, ' ');
}

/** Key under which two typed names count as the same name. */
export function getComparisonKey(text: string): string {
  return text.toLowerCase();
}

// Letters that Unicode does not decompose into a base letter and a combining mark.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '’': "'",
};

/** Removes case and accents from `text`, for search. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðħıłς’]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}
