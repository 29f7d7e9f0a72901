import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { FormScreen } from '@/components/layout/form-screen';
import { NotFoundScreen } from '@/components/layout/not-found-screen';
import { PremiumGate } from '@/components/layout/premium-gate';
import { ChoiceChips } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { PERSON_CATEGORIES } from '@/domain/enums';
import { memberFormSchema } from '@/domain/household-forms';
import { isLastAdult, numberMembers } from '@/domain/people';
import type { Member } from '@/domain/schema';
import { useForm } from '@/hooks/use-form';
import { useFormExit } from '@/hooks/use-form-exit';
import { useLastDefined } from '@/hooks/use-last-defined';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';
import { getMemberName } from '@/i18n/household-labels';

import { RemoveButton } from './remove-button';
import { SpecialNeedsField } from './special-needs-field';

function MemberForm({ member }: { member: Member | null }): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const actions = useActions();
  const currentMembers = useOverview().data.members;
  // Read once, so that the screen does not change while it closes after a save or a removal.
  const [members] = useState(currentMembers);
  const form = useForm({
    name: member?.name ?? '',
    category: member?.category ?? 'adult',
    specialNeeds: member?.specialNeeds ?? [],
    healthNote: member?.healthNote ?? '',
  });
  const exit = useFormExit(form.isDirty);
  const id = member?.id ?? null;
  const numberedMember = numberMembers(members).find((candidate) => candidate.id === id);
  const title = numberedMember
    ? getMemberName(numberedMember, localizer)
    : t('household.addMember');
  const mustStayAdult = id !== null && isLastAdult(members, id);

  function saveMember(): void {
    const fields = form.validate(memberFormSchema);
    if (fields) exit.commitAndClose(() => actions.saveMember({ ...fields, id }));
  }

  return (
    <FormScreen title={title} exit={exit} hasErrors={form.hasErrors} onSave={saveMember}>
      <TextField
        label={t('common.personName')}
        placeholder={t('common.optional')}
        autoCapitalize="words"
        {...form.getFieldProps('name')}
      />
      {!mustStayAdult && (
        <ChoiceChips
          label={t('household.ageGroup')}
          options={PERSON_CATEGORIES}
          getOptionLabel={(category) => t(`people.${category}`)}
          value={form.values.category}
          onChange={(category) => form.setValues({ category })}
        />
      )}
      <SpecialNeedsField
        memberId={id}
        needs={form.values.specialNeeds}
        onChange={(specialNeeds) => form.setValues({ specialNeeds })}
      />
      <TextField
        label={t('household.healthNote')}
        hint={t('household.healthNoteHint')}
        placeholder={t('common.optional')}
        multiline
        {...form.getFieldProps('healthNote')}
      />
      {mustStayAdult && <Text variant="secondary">{t('household.lastAdult')}</Text>}
      {id !== null && !mustStayAdult && (
        <RemoveButton
          label={t('household.removeMember')}
          name={title}
          message={t('household.removeMemberMessage')}
          onRemove={() => exit.commitAndClose(() => actions.removeMember(id))}
        />
      )}
    </FormScreen>
  );
}

export function MemberScreen(): ReactNode {
  const { t } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const member = useLastDefined(useOverview().data.members.find((record) => record.id === id));
  return (
    <PremiumGate title={t('household.title')} description={t('locked.household')}>
      {member || id === 'new' ? <MemberForm key={id} member={member} /> : <NotFoundScreen />}
    </PremiumGate>
  );
}
