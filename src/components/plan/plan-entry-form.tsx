import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';

import { FormScreen } from '@/components/layout/form-screen';
import { Button } from '@/components/ui/button';
import type { PlanEntryKind } from '@/domain/enums';
import { createPlanFormSchema, createPlanFormValues } from '@/domain/plan-form';
import type { PlanEntry } from '@/domain/schema';
import { useForm } from '@/hooks/use-form';
import { useFormExit } from '@/hooks/use-form-exit';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions } from '@/hooks/use-stores';
import { getPlanEntryLabel } from '@/i18n/plan-labels';

import { PlanEntryFields } from './plan-entry-fields';

type PlanEntryFormProps = {
  kind: PlanEntryKind;
  /** Omitted for a new entry. */
  entry?: PlanEntry;
};

export function PlanEntryForm({ kind, entry }: PlanEntryFormProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const actions = useActions();
  const form = useForm(createPlanFormValues(kind, entry));
  const exit = useFormExit(form.isDirty);
  const title = entry ? getPlanEntryLabel(entry, localizer) : t(`plan.add.${kind}`);

  function saveEntry(): void {
    const fields = form.validate(createPlanFormSchema(kind));
    if (!fields) return;
    exit.commitAndClose(() => actions.savePlanEntry({ ...fields, kind, id: entry?.id ?? null }));
  }

  function deleteEntry(entryId: string): void {
    const undoMessage = t('common.deleted', { name: title });
    exit.commitAndClose(() => actions.deletePlanEntry(entryId, { undoMessage }));
  }

  return (
    <FormScreen title={title} exit={exit} hasErrors={form.hasErrors} onSave={saveEntry}>
      <PlanEntryFields kind={kind} form={form} />
      {entry && (
        <Button
          variant="destructiveOutline"
          icon={Trash2}
          label={t('common.delete')}
          onPress={() => deleteEntry(entry.id)}
        />
      )}
    </FormScreen>
  );
}
