import { lightFormat } from 'date-fns/lightFormat';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Screen } from '@/components/layout/screen';
import { ScreenList } from '@/components/layout/screen-list';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CardSegment, ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader, SectionHint } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { toCalendarDate } from '@/domain/calendar-date';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useAppState, useStores } from '@/hooks/use-stores';
import type { LogEntry } from '@/services/diagnostics/diagnostics-log';

function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const { format } = useLocalizer();
  const time = new Date(entry.time);
  return (
    <ListRow
      title={entry.code}
      description={format.date(toCalendarDate(time))}
      trailing={<Text variant="secondary">{lightFormat(time, 'HH:mm')}</Text>}
    />
  );
}

function ShareLogButton(): ReactNode {
  const { t } = useLocalizer();
  const { diagnosticsStore } = useStores();
  const [hasFailed, setHasFailed] = useState(false);

  async function shareLog(): Promise<void> {
    setHasFailed(!(await diagnosticsStore.getState().shareLog()));
  }

  return (
    <>
      {hasFailed && <Banner isAlert tone="destructive" message={t('diagnostics.shareFailed')} />}
      <Button label={t('common.share')} onPress={() => void shareLog()} />
    </>
  );
}

export function DiagnosticsScreen(): ReactNode {
  const { t } = useLocalizer();
  const { changeSettings } = useActions();
  const isEnabled = useAppState(({ overview }) => overview.data.settings.diagnostics);
  const entries = useStore(useStores().diagnosticsStore, (state) => state.entries);

  return (
    <Screen
      title={t('settings.diagnostics')}
      isScrollable={false}
      footer={entries.length > 0 && <ShareLogButton />}>
      <ScreenList
        data={[...entries].reverse()}
        ListHeaderComponent={
          <>
            <ListCard className="mb-3">
              <SwitchRow
                title={t('diagnostics.toggle')}
                description={t('diagnostics.description')}
                value={isEnabled}
                onChange={(diagnostics) => changeSettings({ diagnostics })}
              />
            </ListCard>
            <SectionHeader title={t('diagnostics.log')} />
          </>
        }
        ListEmptyComponent={
          <SectionHint text={t(isEnabled ? 'diagnostics.empty' : 'diagnostics.off')} />
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <LogRow entry={item} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
