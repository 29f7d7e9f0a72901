import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AddRow } from '@/components/ui/add-row';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { PET_ICONS } from '@/constants/icons';
import { useLocalizer } from '@/hooks/use-localizer';
import { useOverview } from '@/hooks/use-stores';
import { describePet } from '@/i18n/household-labels';

export function PetSection(): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { pets } = useOverview().data;
  return (
    <Section title={t('household.pets')}>
      <ListCard>
        {pets.length === 0 && (
          <Text variant="secondary" className="py-3">
            {t('household.petsHint')}
          </Text>
        )}
        {pets.map((pet) => (
          <ListRow
            key={pet.id}
            icon={PET_ICONS[pet.species]}
            title={pet.name}
            description={describePet(pet, localizer)}
            onPress={() => router.navigate(`/pet/${pet.id}`)}
          />
        ))}
        <AddRow label={t('household.addPet')} onPress={() => router.navigate('/pet/new')} />
      </ListCard>
    </Section>
  );
}
