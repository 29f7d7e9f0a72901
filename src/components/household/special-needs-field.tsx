import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { AddRow } from '@/components/ui/add-row';
import { IconButton } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { NameForm } from '@/components/ui/name-form';
import { Sheet } from '@/components/ui/sheet';
import { RECORD_LIMITS } from '@/domain/limits';
import { hasSourceStock } from '@/domain/updates/generated-items';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState, useOverview } from '@/hooks/use-stores';

import { RemoveSheet } from './remove-sheet';

type SpecialNeedsFieldProps = {
  /** Null for a member who is not saved yet. */
  memberId: string | null;
  needs: readonly string[];
  onChange: (needs: string[]) => void;
};

export function SpecialNeedsField({
  memberId,
  needs,
  onChange,
}: SpecialNeedsFieldProps): ReactNode {
  const { t } = useLocalizer();
  const { data } = useOverview();
  const reportExceededLimit = useAppState((state) => state.reportExceededLimit);
  const [isAdding, setIsAdding] = useState(false);
  const [needToRemove, setNeedToRemove] = useState<string | null>(null);

  function startAdding(): void {
    if (needs.length < RECORD_LIMITS.specialNeeds) setIsAdding(true);
    else reportExceededLimit('specialNeeds');
  }

  function addNeed(need: string): boolean {
    onChange([...needs, need]);
    setIsAdding(false);
    return true;
  }

  function removeNeed(need: string): void {
    onChange(needs.filter((otherNeed) => otherNeed !== need));
    setNeedToRemove(null);
  }

  function requestRemoval(need: string): void {
    if (memberId !== null && hasSourceStock(data, memberId, need)) setNeedToRemove(need);
    else removeNeed(need);
  }

  return (
    <Field label={t('household.specialNeeds')} hint={t('household.specialNeedsHint')}>
      <ListCard>
        {needs.map((need) => (
          <ListRow
            key={need}
            title={need}
            className="py-1"
            trailing={
              <IconButton
                icon={X}
                tone="muted"
                accessibilityLabel={t('household.removeNeed', { name: need })}
                onPress={() => requestRemoval(need)}
                className="-mr-3"
              />
            }
          />
        ))}
        <AddRow label={t('household.addNeed')} onPress={startAdding} />
      </ListCard>
      {isAdding && (
        <Sheet title={t('household.addNeed')} onClose={() => setIsAdding(false)}>
          <NameForm
            initialName=""
            placeholder={t('household.specialNeedPlaceholder')}
            takenNames={needs}
            onSave={addNeed}
          />
        </Sheet>
      )}
      {needToRemove !== null && (
        <RemoveSheet
          name={needToRemove}
          message={t('household.removeStockMessage')}
          onConfirm={() => removeNeed(needToRemove)}
          onClose={() => setNeedToRemove(null)}
        />
      )}
    </Field>
  );
}
