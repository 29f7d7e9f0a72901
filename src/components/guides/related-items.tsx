import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { getItemIcon } from '@/constants/item-icons';
import type { TemplateKey } from '@/domain/item-templates';
import { listRelatedEntries, type RelatedEntry } from '@/domain/related-entries';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { getEntryName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';

function RelatedItemRow({ entry, kit, locations }: RelatedEntry): ReactNode {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { item, target, heldAmount, isSatisfied } = entry;
  const isAbsent = !isSatisfied && heldAmount === 0;
  const isKitNamed = kit.type !== 'home' || locations.length === 0;
  const locationLabel = joinLabels([isKitNamed ? t(`kits.names.${kit.type}`) : null, ...locations]);
  return (
    <ListRow
      icon={getItemIcon(item)}
      iconTone={isAbsent ? 'muted' : 'primary'}
      title={getEntryName(entry, localizer)}
      description={isAbsent ? undefined : locationLabel}
      onPress={() => router.navigate(`/item/${item.id}`)}>
      {!isSatisfied && (
        <Text variant="secondary" tone="warning" weight="semibold">
          {target && !isAbsent ? format.progress(heldAmount, target) : t('common.missing')}
        </Text>
      )}
    </ListRow>
  );
}

/** Renders nothing before onboarding, or when the stored data could not be read. */
export function RelatedItems({
  templateKeys,
}: {
  templateKeys: readonly TemplateKey[];
}): ReactNode {
  const { t } = useLocalizer();
  const { kits, today } = useOverview();
  const relatedEntries = listRelatedEntries(kits, templateKeys, today);
  if (relatedEntries.length === 0) return null;
  return (
    <Section title={t('guides.relatedItems')}>
      <ListCard>
        {relatedEntries.map((related) => (
          <RelatedItemRow key={related.entry.item.id} {...related} />
        ))}
      </ListCard>
    </Section>
  );
}
