import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';

import { openGuide, type Guide } from './use-guides';

type GuideRowProps = { guide: Guide; description?: string };

export function GuideRow({ guide, description = guide.summary }: GuideRowProps): ReactNode {
  return (
    <ListRow
      icon={guide.icon}
      iconTone={guide.tone}
      title={guide.title}
      description={description}
      onPress={() => openGuide(guide)}
    />
  );
}
