import type { Language } from '@/domain/languages';

import englishMessages from './locales/en/app.json';
import type englishGuides from './locales/en/guides.json';

export { englishMessages };
export type Guides = typeof englishGuides;

export function loadMessages(_language: Language): object {
  return englishMessages;
}

export function loadGuides(_language: Language): Guides {
  return require('./locales/en/guides.json');
}
