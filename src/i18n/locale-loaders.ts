import type { Language } from '@/domain/languages';

import app from './locales/en/app.json';
import crisis from './locales/en/crisis.json';
import pdfExport from './locales/en/export.json';
import type englishGuides from './locales/en/guides.json';
import plan from './locales/en/plan.json';
import premium from './locales/en/premium.json';
import shopping from './locales/en/shopping.json';
import storage from './locales/en/storage.json';

export const englishMessages = {
  ...app,
  ...crisis,
  ...pdfExport,
  ...plan,
  ...premium,
  ...shopping,
  ...storage,
};

export type Guides = typeof englishGuides;

export function loadMessages(_language: Language): object {
  return englishMessages;
}

export function loadGuides(_language: Language): Guides {
  return require('./locales/en/guides.json');
}
