import type { ReactNode } from 'react';

import { ExpiryBadge } from '@/components/expiry/expiry-badge';
import { Text } from '@/components/ui/text';
import type { Item } from '@/domain/schema';

/** An item's note and expiry date, under its name. */
export function ItemDetails({ item }: { item: Item }): ReactNode {
  return (
    <>
      {item.note !== '' && (
        <Text variant="secondary" numberOfLines={2}>
          {item.note}
        </Text>
      )}
      {item.expiry !== null && <ExpiryBadge expiry={item.expiry} />}
    </>
  );
}
