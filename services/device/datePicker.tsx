import DateTimePicker from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import { type CalendarDate, EARLIEST_DATE, toCalendarDate, toLocalDate } from '@/lib/dates';

export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  locale: string;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onSelect(date: CalendarDate): void;
  onDismiss(): void;
}

export interface DatePickerAdapter {
  /** A dialog picker opens by itself when mounted. An inline picker needs a sheet around it. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}

function NativeDatePicker({ label, value, locale, colorScheme, accentColor, onSelect, onDismiss }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      accessibilityLabel={label}
      value={toLocalDate(value)}
      minimumDate={toLocalDate(EARLIEST_DATE)}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}

export const datePickerAdapter: DatePickerAdapter = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Picker: NativeDatePicker,
};
