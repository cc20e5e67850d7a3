import type { DatePickerProps } from '@/services/device/datePicker';

export function createDatePickerProps(): DatePickerProps {
  return {
    label: 'Date',
    value: '1965-06-15',
    locale: 'sv-SE',
    colorScheme: 'dark',
    accentColor: '#91BFFF',
    onSelect: jest.fn(),
    onDismiss: jest.fn(),
  };
}
