import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { isPhoneKind, isPhoneNumber } from '@/domain/plan-form';
import type { PlanEntry } from '@/domain/schema';
import { useLocalizer } from '@/hooks/use-localizer';
import { useServices } from '@/hooks/use-stores';
import { getPlanEntryLabel } from '@/i18n/plan-labels';

import { getPlanEntryIcon } from './plan-icons';

type PlanEntryRowProps = {
  entry: PlanEntry;
  /** Opens the editor. Without it the row is read-only. */
  onPress?: () => void;
};

/** A row for a `ListCard`, with the entry's whole text and a call button for a phone number. */
export function PlanEntryRow({ entry, onPress }: PlanEntryRowProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { device } = useServices();
  const [isDiallerMissing, setIsDiallerMissing] = useState(false);
  const label = getPlanEntryLabel(entry, localizer);
  const canDial = isPhoneKind(entry.kind) && isPhoneNumber(entry.value);

  async function dialNumber(): Promise<void> {
    setIsDiallerMissing(!(await device.openDialler(entry.value)));
  }

  return (
    <View>
      <View className="flex-row items-center">
        <ListRow
          icon={getPlanEntryIcon(entry)}
          title={label}
          isTitleStrong
          onPress={onPress}
          // False removes the chevron, whose position the call button takes.
          trailing={canDial ? false : undefined}
          className="flex-1">
          {entry.value ? (
            <Text variant="secondary" tone="default">
              {entry.value}
            </Text>
          ) : null}
          {entry.detail ? <Text variant="secondary">{entry.detail}</Text> : null}
        </ListRow>
        {canDial && (
          <IconButton
            icon={Phone}
            tone="primary"
            accessibilityLabel={t('plan.call', { name: label })}
            onPress={() => void dialNumber()}
            className="my-2 ml-3 bg-primary-subtle"
          />
        )}
      </View>
      {isDiallerMissing && (
        <Banner
          isAlert
          tone="warning"
          icon={PhoneOff}
          message={t('plan.noDialler', { number: entry.value })}
          className="mb-3"
        />
      )}
    </View>
  );
}
