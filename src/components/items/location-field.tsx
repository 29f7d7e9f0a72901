import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { TextField } from '@/components/ui/text-field';
import { listUsedLocations } from '@/domain/locations';
import { foldText } from '@/domain/text';
import type { FieldProps } from '@/hooks/use-form';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState } from '@/hooks/use-stores';

const MAX_SUGGESTIONS = 4;

/** Suggests the locations already in use: those that match the text, or else the most used. */
export function LocationField(field: FieldProps): ReactNode {
  const { t } = useLocalizer();
  const items = useAppState((state) => state.overview.data.items);
  const query = foldText(field.value.trim());
  const otherLocations = listUsedLocations(items).filter(
    (location) => foldText(location) !== query
  );
  const matches = otherLocations.filter((location) => foldText(location).includes(query));
  const suggestions = (matches.length > 0 ? matches : otherLocations).slice(0, MAX_SUGGESTIONS);
  return (
    <View className="gap-2">
      <TextField
        label={t('item.location')}
        placeholder={t('item.locationPlaceholder')}
        {...field}
      />
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((location) => (
            <Chip key={location} label={location} onPress={() => field.onChangeText(location)} />
          ))}
        </View>
      )}
    </View>
  );
}
