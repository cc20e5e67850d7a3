import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { datePickerAdapter } from '@/services/device/datePicker';

import { createDatePickerProps } from './datePickerProps';

const { Picker } = datePickerAdapter;

it("shows the date at noon, in the app's language and theme", () => {
  render(<Picker {...createDatePickerProps()} />);

  expect(screen.UNSAFE_getByType(DateTimePicker).props).toMatchObject({
    display: 'inline',
    value: new Date(1965, 5, 15, 12),
    locale: 'sv-SE',
    themeVariant: 'dark',
  });
});

it('reports the local calendar date of the selection', () => {
  const props = createDatePickerProps();
  render(<Picker {...props} />);

  screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2026, 0, 1, 0, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2026-01-01');
});
