import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';

import { Screen } from '@/components/layout/screen';
import { PremiumSection } from '@/components/premium/premium-section';
import { ReminderSection } from '@/components/reminders/reminder-section';
import { DataSection } from '@/components/storage/data-section';
import { ListCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { THEMES } from '@/domain/enums';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useAppState, useServices } from '@/hooks/use-stores';

import { WaterSettings } from './water-settings';

export function SettingsScreen(): ReactNode {
  const { t } = useLocalizer();
  const { device } = useServices();
  const settings = useAppState((state) => state.overview.data.settings);
  const { changeSettings } = useActions();
  return (
    <Screen kind="tab" title={t('settings.title')}>
      <ListCard>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          description={LANGUAGE_NAMES[settings.language]}
          onPress={() => router.navigate('/language')}
        />
      </ListCard>
      <ChoiceChips
        label={t('settings.theme')}
        options={THEMES}
        getOptionLabel={(theme) => t(`settings.themeNames.${theme}`)}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <WaterSettings />
      <PremiumSection />
      <ReminderSection />
      <Section title={t('export.section')}>
        <ListCard>
          <ListRow
            icon={Printer}
            title={t('export.title')}
            description={t('paywall.features.pdf.description')}
            onPress={() => router.navigate('/export')}
          />
        </ListCard>
      </Section>
      <DataSection />
      <Section title={t('settings.app')}>
        <ListCard>
          <ListRow
            icon={Activity}
            title={t('settings.diagnostics')}
            description={t(settings.diagnostics ? 'settings.on' : 'settings.off')}
            onPress={() => router.navigate('/diagnostics')}
          />
          <ListRow
            icon={Info}
            title={t('about.title')}
            description={t('about.version', { version: device.appVersion })}
            onPress={() => router.navigate('/about')}
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
