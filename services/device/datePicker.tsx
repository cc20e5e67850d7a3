import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { setHours } from 'date-fns/setHours';
import { type ComponentType, useEffect, useEffectEvent } from 'react';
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

/** JavaScript and the system can disagree on a past date's UTC offset. At midnight, that would change the day. */
function toLocalNoon(date: CalendarDate): Date {
  return setHours(toLocalDate(date), 12);
}

function InlineDatePicker({ label, value, locale, colorScheme, accentColor, onSelect }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      accessibilityLabel={label}
      value={toLocalNoon(value)}
      minimumDate={toLocalNoon(EARLIEST_DATE)}
      locale={locale}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onSelect(toCalendarDate(date))}
    />
  );
}

/** The library's component reopens the dialog whenever a callback changes, which discards the user's selection. */
function DialogDatePicker({ value, onSelect, onDismiss }: DatePickerProps) {
  const selectDate = useEffectEvent((date: Date) => onSelect(toCalendarDate(date)));
  const dismissPicker = useEffectEvent(() => onDismiss());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      minimumDate: toLocalNoon(EARLIEST_DATE),
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
      // Otherwise the caller would consider the picker open, and could not open it again.
      onError: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [value]);

  return null;
}

export const datePickerAdapter: DatePickerAdapter =
  Platform.OS === 'ios'
    ? { presentation: 'inline', Picker: InlineDatePicker }
    : { presentation: 'dialog', Picker: DialogDatePicker };
