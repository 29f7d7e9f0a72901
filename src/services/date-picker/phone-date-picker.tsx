import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { toCalendarDate, toLocalTime } from '@/domain/calendar-date';

import type { DatePicker, DatePickerProps } from './date-picker';

function AndroidDateDialog({ value, onChange, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalTime(value),
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
      onDismiss,
      onError: onDismiss,
    });
  });

  // Opens once per mount: opening again on a re-render would reset the user's selection.
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** Wheels rather than a calendar, because expiry dates are often years away. */
function IosDateWheels({ value, language, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale={language}
      value={toLocalTime(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
    />
  );
}

export const phoneDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Component: AndroidDateDialog }
    : { presentation: 'inline', Component: IosDateWheels };
