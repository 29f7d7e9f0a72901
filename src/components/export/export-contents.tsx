import Backpack from 'lucide-react-native/icons/backpack';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import IdCard from 'lucide-react-native/icons/id-card';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { describePeople } from '@/i18n/household-labels';
import { sumBy } from '@/lib/collections';

/** The parts of the PDF, in page order. */
export function ExportContents(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { data, kits } = useOverview();
  const itemCount = sumBy(kits, (kit) => kit.entries.length + kit.hiddenEntries.length);

  return (
    <Section title={t('export.included')}>
      <ListCard>
        <ListRow
          icon={Refrigerator}
          title={t('export.summaryTitle')}
          description={t('export.summaryMessage')}
        />
        <ListRow
          icon={Users}
          title={t('household.title')}
          description={describePeople(data.household, data.pets.length, localizer)}
        />
        <ListRow
          icon={Backpack}
          title={t('tabs.kits')}
          description={t('export.itemCount', { count: itemCount })}
        />
        <ListRow
          icon={ClipboardList}
          title={t('tabs.plan')}
          description={t('export.entryCount', { count: data.planEntries.length })}
        />
        <ListRow
          icon={IdCard}
          title={t('photos.section')}
          description={t('export.photoCount', { count: data.docPhotos.length })}
        />
      </ListCard>
    </Section>
  );
}
