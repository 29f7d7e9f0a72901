import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { ListCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/chip';
import { RadioRow } from '@/components/ui/radio-row';
import { SelectField } from '@/components/ui/select-field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { ITEM_CATEGORIES, type ItemCategory } from '@/domain/enums';
import { listUnitKinds, type ItemFormValues } from '@/domain/item-form';
import type { Form } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';

type CategoryFieldsProps = { form: Form<ItemFormValues>; isBuiltIn: boolean };

/** The category and, for custom water or food, whether it counts towards the target. */
export function CategoryFields({ form, isBuiltIn }: CategoryFieldsProps): ReactNode {
  const { t } = useLocalizer();
  const [isChoosing, setIsChoosing] = useState(false);
  const unitKinds = listUnitKinds(form.values.category);

  function selectCategory(category: ItemCategory): void {
    form.setValues({ category, unitKind: isBuiltIn ? 'pcs' : listUnitKinds(category)[0] });
    setIsChoosing(false);
  }

  return (
    <>
      <SelectField
        label={t('item.category')}
        valueLabel={t(`categories.${form.values.category}`)}
        icon={ChevronDown}
        onPress={() => setIsChoosing(true)}
      />
      {!isBuiltIn && unitKinds.length > 1 && (
        <ChoiceChips
          label={t('item.countedIn')}
          options={unitKinds}
          getOptionLabel={(unitKind) => t(`item.unitKinds.${unitKind}`)}
          value={form.values.unitKind}
          onChange={(unitKind) => form.setValues({ unitKind })}
        />
      )}
      {form.values.unitKind === 'kcal' && (
        <Text variant="secondary" className="-mt-2">
          {t('item.energyHint')}
        </Text>
      )}
      {isChoosing && (
        <Sheet title={t('item.category')} onClose={() => setIsChoosing(false)}>
          <ListCard role="radiogroup" aria-label={t('item.category')}>
            {ITEM_CATEGORIES.map((category) => (
              <RadioRow
                key={category}
                isSelected={category === form.values.category}
                onPress={() => selectCategory(category)}>
                <Text>{t(`categories.${category}`)}</Text>
              </RadioRow>
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
