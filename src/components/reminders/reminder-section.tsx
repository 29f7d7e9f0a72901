import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactNode } from 'react';

import { LockedCard } from '@/components/layout/locked-card';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { getKitCheckDueDate } from '@/domain/expiry';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useAppState, useIsPremium } from '@/hooks/use-stores';

import { ReminderPermissionNotice } from './reminder-permission-notice';

function ReminderSettings(): ReactNode {
  const { t, format } = useLocalizer();
  const { changeSettings } = useActions();
  const isEnabled = useAppState((state) => state.overview.data.settings.notifications);
  const dueDate = useAppState((state) => getKitCheckDueDate(state.overview.data));
  return (
    <>
      <ListCard>
        <SwitchRow
          icon={Bell}
          title={t('reminders.toggle')}
          description={t('reminders.description')}
          value={isEnabled}
          onChange={(notifications) => changeSettings({ notifications })}
        />
        <ListRow
          icon={CalendarCheck}
          title={t('kitCheck.title')}
          description={
            dueDate ? t('reminders.checkDue', { date: format.date(dueDate) }) : undefined
          }
          onPress={() => router.navigate('/kit-check')}
        />
      </ListCard>
      {isEnabled && <ReminderPermissionNotice />}
    </>
  );
}

export function ReminderSection(): ReactNode {
  const { t } = useLocalizer();
  const isPremium = useIsPremium();
  return (
    <Section title={t('reminders.title')}>
      {isPremium ? (
        <ReminderSettings />
      ) : (
        <LockedCard title={t('reminders.toggle')} description={t('locked.expiry')} />
      )}
    </Section>
  );
}
