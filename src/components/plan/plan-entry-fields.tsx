import type { ReactNode } from 'react';

import { ChoiceChips } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { UTILITY_KINDS, type PlanEntryKind } from '@/domain/enums';
import { isLabelRequired, isPhoneKind, type PlanFormValues } from '@/domain/plan-form';
import type { Form } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';

type PlanEntryFieldsProps = { kind: PlanEntryKind; form: Form<PlanFormValues> };

export function PlanEntryFields({ kind, form }: PlanEntryFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const { utilityKind, label } = form.values;
  const meetingPlaceholder = kind === 'meeting' ? t('plan.meetingPlaceholder') : undefined;

  return (
    <>
      {kind === 'utility' && (
        <ChoiceChips
          label={t('plan.utilityKind')}
          options={UTILITY_KINDS}
          getOptionLabel={(option) => t(`plan.utilityKinds.${option}`)}
          value={utilityKind}
          // Setting `label` as well clears its error, which depends on the kind.
          onChange={(option) => form.setValues({ utilityKind: option, label })}
        />
      )}
      <TextField
        label={t(kind === 'contact' ? 'common.personName' : 'common.name')}
        placeholder={isLabelRequired(utilityKind) ? meetingPlaceholder : t('common.optional')}
        autoCapitalize={kind === 'contact' ? 'words' : 'sentences'}
        {...form.getFieldProps('label')}
      />
      <TextField
        label={t(isPhoneKind(kind) ? 'plan.phoneNumber' : 'plan.place')}
        inputMode={isPhoneKind(kind) ? 'tel' : 'text'}
        {...form.getFieldProps('value')}
      />
      <TextField
        multiline
        label={t(kind === 'utility' ? 'plan.instructions' : 'item.note')}
        placeholder={t('common.optional')}
        {...form.getFieldProps('detail')}
      />
    </>
  );
}
