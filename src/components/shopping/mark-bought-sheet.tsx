import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { StepperField } from '@/components/ui/stepper-field';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { createIntegerField, validateField, type FieldError } from '@/domain/form-fields';
import { MAX_HELD_COUNT } from '@/domain/limits';
import {
  changeSharePackCount,
  countLinePacks,
  type KitShare,
  type ShoppingLine,
} from '@/domain/shopping-list';
import { useLocalizer } from '@/hooks/use-localizer';
import { getEntryName } from '@/i18n/item-labels';
import { joinLabels } from '@/i18n/join-labels';

import { describeFoodPack, describeOutcome, describeTotal } from './shopping-labels';

type ShareField = {
  share: KitShare;
  text: string;
  maxCount: number;
  packCount: number;
  error?: FieldError;
};

function parseShareField(share: KitShare, text: string = String(share.packCount)): ShareField {
  const maxCount = Math.max(MAX_HELD_COUNT, share.packCount);
  const result = validateField(createIntegerField(0, maxCount), text);
  const outcome = 'output' in result ? { packCount: result.output } : { packCount: 0, ...result };
  return { share, text, maxCount, ...outcome };
}

type ShareRowProps = { field: ShareField; onChangeText: (text: string) => void };

function ShareRow({ field, onChangeText }: ShareRowProps): ReactNode {
  const { t, format } = useLocalizer();
  const { target, missingAmount } = field.share.entry;
  const title = t(`kits.names.${field.share.summary.kit.type}`);
  if (!target) {
    return (
      <SwitchRow
        title={title}
        value={field.packCount > 0}
        onChange={(isBought) => onChangeText(String(isBought ? field.share.packCount : 0))}
      />
    );
  }
  return (
    <StepperField
      title={title}
      description={t('kits.amountMissing', {
        amount: format.shortfall(missingAmount, target.measure),
      })}
      min={0}
      max={field.maxCount}
      value={field.text}
      error={field.error}
      onChangeText={onChangeText}
    />
  );
}

type MarkBoughtFormProps = { line: ShoppingLine; onMarkBought: (line: ShoppingLine) => void };

function MarkBoughtForm({ line, onMarkBought }: MarkBoughtFormProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const [textsByItemId, setTextsByItemId] = useState<Record<string, string>>({});
  // The form stays on screen while the sheet closes, where a second tap would buy twice.
  const [isSubmitted, setIsSubmitted] = useState(false);
  const fields = line.shares.map((share) =>
    parseShareField(share, textsByItemId[share.entry.item.id])
  );
  const editedLine = fields.reduce(
    (result, { share, packCount }) => changeSharePackCount(result, share.entry.item.id, packCount),
    line
  );
  const isValid = countLinePacks(editedLine) > 0 && fields.every(({ error }) => !error);

  return (
    <View className="gap-3">
      <Text tone="muted">
        {t(line.packItem ? 'shopping.amountQuestion' : 'shopping.kitQuestion')}
      </Text>
      <ListCard>
        {fields.map((field) => {
          const itemId = field.share.entry.item.id;
          const setText = (text: string): void =>
            setTextsByItemId({ ...textsByItemId, [itemId]: text });
          return <ShareRow key={itemId} field={field} onChangeText={setText} />;
        })}
      </ListCard>
      {line.packItem && (
        <Banner
          tone="primary"
          title={joinLabels([
            describeTotal(editedLine, localizer),
            describeFoodPack(line, localizer),
          ])}
          message={describeOutcome(editedLine, localizer) ?? undefined}
        />
      )}
      <Button
        label={t('shopping.markBought')}
        isDisabled={!isValid || isSubmitted}
        onPress={() => {
          setIsSubmitted(true);
          onMarkBought(editedLine);
        }}
      />
    </View>
  );
}

/** Marks one line as bought, with the user's own amount for each kit. */
export function MarkBoughtSheet({
  onClose,
  ...formProps
}: MarkBoughtFormProps & { onClose: () => void }): ReactNode {
  const localizer = useLocalizer();
  return (
    <Sheet title={getEntryName(formProps.line.entry, localizer)} onClose={onClose}>
      <MarkBoughtForm {...formProps} />
    </Sheet>
  );
}
