import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type { VolumeUnit } from '@/domain/enums';
import type { Language } from '@/domain/languages';

import { createFormatter, type Formatter } from './formatter';
import { loadMessages } from './locale-loaders';

export type Localizer = { t: TFunction; format: Formatter; language: Language };

const instancesByLanguage = new Map<Language, I18n>();

/** Returns the i18next instance of `language`. Only that language and English are evaluated. */
export function getI18n(language: Language): I18n {
  const cachedInstance = instancesByLanguage.get(language);
  if (cachedInstance) return cachedInstance;
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: loadMessages('en') },
      [language]: { translation: loadMessages(language) },
    },
    // Native text needs no escaping, and the PDF escapes whole strings itself.
    interpolation: { escapeValue: false },
  });
  instancesByLanguage.set(language, instance);
  return instance;
}

export function createLocalizer(language: Language, unit: VolumeUnit): Localizer {
  const { t } = getI18n(language);
  return { t, format: createFormatter(t, language, unit), language };
}
