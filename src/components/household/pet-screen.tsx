import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/layout/form-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PremiumGate } from '@/components/layout/premium-gate';
import { ChoiceChips } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { PET_SPECIES } from '@/domain/enums';
import { petFormSchema } from '@/domain/household-forms';
import type { Pet } from '@/domain/schema';
import { useForm } from '@/hooks/use-form';
import { useFormExit } from '@/hooks/use-form-exit';
import { useLastDefined } from '@/hooks/use-last-defined';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';

import { RemoveButton } from './remove-button';

function PetForm({ pet }: { pet: Pet | null }): ReactNode {
  const { t, format } = useLocalizer();
  const actions = useActions();
  const form = useForm({
    name: pet?.name ?? '',
    species: pet?.species ?? 'dog',
    weightKg: pet ? format.input(pet.weightKg) : '',
  });
  const exit = useFormExit(form.isDirty);

  function savePet(): void {
    const fields = form.validate(petFormSchema);
    if (fields) exit.commitAndClose(() => actions.savePet({ ...fields, id: pet?.id ?? null }));
  }

  return (
    <FormScreen
      title={pet?.name ?? t('household.addPet')}
      exit={exit}
      hasErrors={form.hasErrors}
      onSave={savePet}>
      <TextField
        label={t('common.personName')}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      <ChoiceChips
        label={t('household.species')}
        options={PET_SPECIES}
        getOptionLabel={(species) => t(`household.speciesNames.${species}`)}
        value={form.values.species}
        onChange={(species) => form.setValues({ species })}
      />
      <TextField
        label={t('household.petWeight')}
        hint={t('household.petsHint')}
        suffix={format.symbol('kilograms')}
        keyboardType="decimal-pad"
        {...form.getFieldProps('weightKg')}
      />
      {pet && (
        <RemoveButton
          label={t('household.removePet')}
          name={pet.name}
          message={t('household.removeStockMessage')}
          onRemove={() => exit.commitAndClose(() => actions.removePet(pet.id))}
        />
      )}
    </FormScreen>
  );
}

export function PetScreen(): ReactNode {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = useLastDefined(useOverview().data.pets.find((record) => record.id === id));
  return (
    <PremiumGate title={t('household.pets')} description={t('locked.household')}>
      {pet || id === 'new' ? <PetForm key={id} pet={pet} /> : <NotFoundScreen />}
    </PremiumGate>
  );
}
