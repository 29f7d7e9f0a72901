import type { ComponentType } from 'react';

import type { CalendarDate } from '@/domain/calendar-date';

export type DatePickerProps = {
  value: CalendarDate;
  /** BCP 47 tag for month and weekday names. */
  language: string;
  onChange: (date: CalendarDate) => void;
  /** Called when a `dialog` picker closes without a date. */
  onDismiss: () => void;
};

export type DatePicker = {
  /**
   * `dialog`: mounting `Component` opens a system dialog, and `onChange` gives the final date.
   * `inline`: `Component` is a view that reports each change, and the caller adds a Done button.
   */
  presentation: 'dialog' | 'inline';
  Component: ComponentType<DatePickerProps>;
};
