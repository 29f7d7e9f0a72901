import Pill from 'lucide-react-native/icons/pill';
import { useState, type ReactNode } from 'react';

import { AddRow } from '@/components/ui/add-row';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { NameForm } from '@/components/ui/name-form';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Treatment } from '@/domain/schema';
import { hasSourceStock } from '@/domain/updates/generated-items';
import { useLocalizer } from '@/hooks/use-localizer';
import { useActions, useOverview } from '@/hooks/use-stores';

import { RemoveSheet } from './remove-sheet';

type OpenSheet =
  | { type: 'edit'; treatment: Treatment | null }
  | { type: 'remove'; treatment: Treatment };

export function TreatmentSection(): ReactNode {
  const { t } = useLocalizer();
  const { data } = useOverview();
  const actions = useActions();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { treatments } = data.household;
  const openTreatment = sheet?.treatment ?? null;
  const closeSheet = (): void => setSheet(null);

  function saveTreatment(name: string): boolean {
    const isSaved = actions.saveTreatment({ id: openTreatment?.id ?? null, name });
    if (isSaved) closeSheet();
    return isSaved;
  }

  function removeTreatment(treatment: Treatment): void {
    actions.removeTreatment(treatment.id);
    closeSheet();
  }

  function requestRemoval(treatment: Treatment): void {
    if (hasSourceStock(data, treatment.id)) setSheet({ type: 'remove', treatment });
    else removeTreatment(treatment);
  }

  return (
    <Section title={t('household.treatments')}>
      <ListCard>
        {treatments.length === 0 && (
          <Text variant="secondary" className="py-3">
            {t('household.treatmentsHint')}
          </Text>
        )}
        {treatments.map((treatment) => (
          <ListRow
            key={treatment.id}
            icon={Pill}
            title={treatment.name}
            onPress={() => setSheet({ type: 'edit', treatment })}
          />
        ))}
        <AddRow
          label={t('household.addTreatment')}
          onPress={() => setSheet({ type: 'edit', treatment: null })}
        />
      </ListCard>
      {sheet?.type === 'edit' && (
        <Sheet
          title={t(openTreatment ? 'household.treatment' : 'household.addTreatment')}
          onClose={closeSheet}>
          <NameForm
            initialName={openTreatment?.name ?? ''}
            placeholder={t('household.treatmentPlaceholder')}
            takenNames={treatments
              .filter(({ id }) => id !== openTreatment?.id)
              .map(({ name }) => name)}
            onSave={saveTreatment}
          />
          {openTreatment && (
            <Button
              variant="destructiveOutline"
              label={t('common.remove')}
              onPress={() => requestRemoval(openTreatment)}
            />
          )}
        </Sheet>
      )}
      {sheet?.type === 'remove' && (
        <RemoveSheet
          name={sheet.treatment.name}
          message={t('household.removeStockMessage')}
          onConfirm={() => removeTreatment(sheet.treatment)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
