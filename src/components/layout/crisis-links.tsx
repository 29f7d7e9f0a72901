import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useLocalizer } from '@/hooks/use-localizer';

/** Buttons to the two screens that need no stored data. Every error screen shows them. */
export function CrisisLinks(): ReactNode {
  const { t } = useLocalizer();
  return (
    <>
      <Button
        variant="destructiveSubtle"
        icon={Siren}
        label={t('common.emergency')}
        onPress={() => router.navigate('/emergency')}
      />
      <Button
        variant="outline"
        icon={BookOpen}
        label={t('tabs.guides')}
        onPress={() => router.navigate('/guide-library')}
      />
    </>
  );
}
