import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { z } from 'zod';

import type { DatePicker, DatePickerProps } from '@/services/date-picker/date-picker';

/** A text field that reports each complete `YYYY-MM-DD` date typed into it. */
function DateTextInput({ value, onChange }: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel="YYYY-MM-DD"
      placeholder="YYYY-MM-DD"
      className="h-14 rounded-xl bg-muted text-center text-xl text-foreground"
      style={{ fontFamily: 'Inter-Regular' }}
      defaultValue={value}
      onChangeText={(text) => {
        if (z.iso.date().safeParse(text).success) onChange(text);
      }}
    />
  );
}

export const fakeDatePicker: DatePicker = { presentation: 'inline', Component: DateTextInput };
