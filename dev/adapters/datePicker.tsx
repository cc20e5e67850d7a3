import { EARLIEST_DATE } from '@/lib/dates';
import type { DatePickerAdapter, DatePickerProps } from '@/services/device/datePicker';
import { COLORS, FONTS } from '@/theme';

function BrowserDatePicker({ label, value, colorScheme, onSelect }: DatePickerProps) {
  const colors = COLORS[colorScheme];
  return (
    <input
      type="date"
      aria-label={label}
      defaultValue={value}
      min={EARLIEST_DATE}
      onChange={(event) => event.target.value && onSelect(event.target.value)}
      style={{
        colorScheme,
        color: colors.text,
        background: colors.surface,
        border: 0,
        padding: 10,
        font: `20px ${FONTS.semibold}`,
      }}
    />
  );
}

export const devDatePickerAdapter: DatePickerAdapter = { presentation: 'inline', Picker: BrowserDatePicker };
