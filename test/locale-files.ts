import type { Language } from '@/domain/languages';
import { loadGuides, loadMessages } from '@/i18n/locale-loaders';

/** Every string of a nested object, by its dotted path. */
function flattenStrings(value: object, prefix = ''): [string, string][] {
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === 'string'
      ? [[`${prefix}${key}`, child]]
      : flattenStrings(child, `${prefix}${key}.`)
  );
}

export function readMessages(language: Language) {
  return new Map(flattenStrings(loadMessages(language)));
}

export function readGuides(language: Language) {
  return new Map(flattenStrings(loadGuides(language), 'guide.'));
}

export function readAllStrings(language: Language) {
  return new Map([...readMessages(language), ...readGuides(language)]);
}
