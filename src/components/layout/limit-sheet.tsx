import type { ReactNode } from 'react';

import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RECORD_LIMITS } from '@/domain/limits';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

/** Names the limit that refused the last change, on whichever screen that happened. */
export function LimitSheet(): ReactNode {
  const { t } = useLocalizer();
  const exceededLimit = useAppState((state) => state.exceededLimit);
  const reportExceededLimit = useAppState((state) => state.reportExceededLimit);
  if (exceededLimit === null) return null;
  return (
    <Sheet title={t('limits.title')} onClose={() => reportExceededLimit(null)}>
      <Text>{t(`limits.${exceededLimit}`, { limit: RECORD_LIMITS[exceededLimit] })}</Text>
      <Text tone="muted">{t('limits.unchanged')}</Text>
    </Sheet>
  );
}
