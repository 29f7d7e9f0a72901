import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { SelectField } from '@/components/ui/select-field';
import { addCalendarMonths, type CalendarDate } from '@/domain/calendar-date';
import { useLocalizer } from '@/hooks/use-localizer';
import { useAppState, useServices } from '@/hooks/use-stores';

const SHORTCUTS = [
  { labelKey: 'expiry.sixMonths', monthCount: 6 },
  { labelKey: 'expiry.oneYear', monthCount: 12 },
  { labelKey: 'expiry.twoYears', monthCount: 24 },
] as const;

type ExpiryFieldProps = {
  value: CalendarDate | null;
  onChange: (date: CalendarDate | null) => void;
};

export function ExpiryField({ value, onChange }: ExpiryFieldProps): ReactNode {
  const { t, format, language } = useLocalizer();
  const { datePicker } = useServices();
  const today = useAppState((state) => state.overview.today);
  const [isPicking, setIsPicking] = useState(false);
  const pickerDate = value ?? today;
  const isInline = datePicker.presentation === 'inline';

  function finishPicking(date: CalendarDate | null): void {
    setIsPicking(false);
    onChange(date);
  }

  const picker = (
    <datePicker.Component
      value={pickerDate}
      language={language}
      onChange={isInline ? onChange : finishPicking}
      onDismiss={() => setIsPicking(false)}
    />
  );
  return (
    <View className="gap-2">
      <SelectField
        label={t('expiry.date')}
        valueLabel={value === null ? t('expiry.noDate') : format.date(value)}
        isEmpty={value === null}
        icon={CalendarClock}
        onPress={() => {
          Keyboard.dismiss();
          setIsPicking(!isPicking);
        }}
      />
      {isPicking && !isInline && picker}
      {isPicking && isInline && (
        <Card className="gap-2 p-2">
          {picker}
          <Button
            variant="link"
            label={t('common.done')}
            onPress={() => finishPicking(pickerDate)}
          />
        </Card>
      )}
      <View className="flex-row flex-wrap gap-2">
        {SHORTCUTS.map(({ labelKey, monthCount }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            onPress={() => finishPicking(addCalendarMonths(today, monthCount))}
          />
        ))}
        {value !== null && <Chip label={t('expiry.clear')} onPress={() => finishPicking(null)} />}
      </View>
    </View>
  );
}
