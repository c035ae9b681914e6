import type { ComponentType } from 'react';

/** Dates are calendar days, `YYYY-MM-DD`, with no time zone. */
export interface DatePickerProps {
  /** The accessibility label. */
  label: string;
  value: string;
  maximum: string;
  onChange: (date: string) => void;
}

/** Shows `value`, and opens the system's calendar when pressed. */
export type DatePicker = ComponentType<DatePickerProps>;
