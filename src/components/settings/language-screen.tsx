import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { RadioRow } from '@/components/ui/radio-row';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { searchLanguages } from '@/domain/language-search';
import { LANGUAGE_NAMES, type Language } from '@/domain/languages';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions } from '@/hooks/use-stores';
import { goBack } from '@/lib/navigation';

export function LanguageScreen(): ReactNode {
  const { t, language: activeLanguage } = useLocalizer();
  const { changeSettings } = useActions();
  const [query, setQuery] = useState('');
  const languages = searchLanguages(query);

  function selectLanguage(language: Language): void {
    changeSettings({ language });
    goBack();
  }

  return (
    <Screen title={t('settings.language')}>
      <SearchField label={t('settings.searchLanguages')} value={query} onChangeText={setQuery} />
      {languages.length === 0 ? (
        <EmptyState icon={SearchX} tone="muted" title={t('settings.noLanguages')} />
      ) : (
        <ListCard role="radiogroup" aria-label={t('settings.language')}>
          {languages.map((language) => (
            <RadioRow
              key={language}
              isSelected={language === activeLanguage}
              onPress={() => selectLanguage(language)}>
              <Text language={language}>{LANGUAGE_NAMES[language]}</Text>
            </RadioRow>
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
