import Backpack from 'lucide-react-native/icons/backpack';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { BackupContents } from '@/domain/backup';
import { useLocalizer } from '@/hooks/use-localizer';

export function BackupContentsSection({ contents }: { contents: BackupContents }): ReactNode {
  const { t, format } = useLocalizer();
  const rows = [
    { key: 'people', icon: Users, count: contents.personCount, isPremium: false },
    { key: 'heldItems', icon: Backpack, count: contents.heldItemCount, isPremium: false },
    { key: 'planEntries', icon: ClipboardList, count: contents.planEntryCount, isPremium: true },
    { key: 'photos', icon: Camera, count: contents.photoCount, isPremium: true },
  ] as const;

  return (
    <Section title={t('backup.contents.title')}>
      <ListCard>
        {rows
          .filter(({ count, isPremium }) => count > 0 || !isPremium)
          .map(({ key, icon, count }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`backup.contents.${key}`)}
              trailing={<Text weight="semibold">{format.number(count)}</Text>}
            />
          ))}
      </ListCard>
    </Section>
  );
}
