import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { datePickerAdapter } from '@/services/device/datePicker';

import { createDatePickerProps } from './datePickerProps';

jest.mock('react-native/Libraries/Utilities/Platform', () =>
  jest.requireActual('react-native/Libraries/Utilities/Platform.android'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { Picker } = datePickerAdapter;
const getDialogOptions = () => DateTimePickerAndroid.open.mock.calls[0][0];

beforeEach(() => jest.clearAllMocks());

it('opens the dialog once, although the parent renders with new callbacks', () => {
  render(<Picker {...createDatePickerProps()} />);

  screen.rerender(<Picker {...createDatePickerProps()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

it('reports the selection to the latest callback', () => {
  const latestProps = createDatePickerProps();
  render(<Picker {...createDatePickerProps()} />);
  screen.rerender(<Picker {...latestProps} />);

  getDialogOptions().onValueChange({}, new Date(2026, 4, 3, 12));

  expect(latestProps.onSelect).toHaveBeenCalledWith('2026-05-03');
});

it.each(['onDismiss', 'onError'])('reports %s as a dismissal', (callbackName) => {
  const props = createDatePickerProps();
  render(<Picker {...props} />);

  getDialogOptions()[callbackName]();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

it('closes the dialog when unmounted', () => {
  render(<Picker {...createDatePickerProps()} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
