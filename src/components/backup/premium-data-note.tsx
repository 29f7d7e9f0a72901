import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import type { BackupContents } from '@/domain/backup';
import { useLocalizer } from '@/hooks/use-localizer';
import { useIsPremium } from '@/hooks/use-stores';

export function PremiumDataNote({ contents }: { contents: BackupContents }): ReactNode {
  const { t } = useLocalizer();
  const isPremium = useIsPremium();
  if (isPremium || !contents.hasPremiumData) return null;
  return <Banner tone="primary" icon={Lock} message={t('backup.premiumWaits')} />;
}
