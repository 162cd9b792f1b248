import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function createPicker(props = {}) {
  return (
    <AndroidDateTimePicker
      mode="date"
      value="2027-01-11"
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('opens on the same calendar date in the time zone of the device', () => {
  render(createPicker());

  expect(getDialogOptions().value).toEqual(new Date(2027, 0, 11));
});

test('includes the whole of the maximum date', () => {
  render(createPicker({ maximumDate: '2027-01-31' }));

  expect(getDialogOptions().maximumDate).toEqual(new Date(2027, 0, 31, 23, 59, 59, 999));
});

test.each([
  ['date', '2027-01-11', '2027-02-03'],
  ['time', '08:00', '23:05'],
])('confirms a wall-clock value in %s mode', (mode, value, expected) => {
  const onConfirm = jest.fn();
  render(createPicker({ mode, value, onConfirm }));

  getDialogOptions().onValueChange({}, new Date(2027, 1, 3, 23, 5));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});

test('calls the latest callback without reopening the dialog', () => {
  const onDismiss = jest.fn();
  const { rerender } = render(createPicker());

  rerender(createPicker({ onDismiss }));
  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  const { unmount } = render(createPicker());

  unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
