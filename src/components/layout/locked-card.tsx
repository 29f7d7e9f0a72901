import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useLocalizer } from '@/hooks/use-localizer';
import { openPaywall } from '@/lib/navigation';

/** Takes the place of premium controls on a free screen. */
export function LockedCard({
  title,
  description,
}: {
  title?: string;
  description: string;
}): ReactNode {
  const { t } = useLocalizer();
  return (
    <ListCard>
      <ListRow
        icon={Lock}
        iconTone="muted"
        title={title ?? t('locked.unlock')}
        description={description}
        onPress={openPaywall}
      />
    </ListCard>
  );
}
