import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../i18n';
import { IosDateTimePicker } from './IosDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

function renderPicker(props = {}) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(<IosDateTimePicker mode="date" value="2027-01-11" {...callbacks} {...props} />);
  return callbacks;
}

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, date);
}

test('confirms only the last selection', () => {
  const { onConfirm } = renderPicker();

  selectDate(new Date(2027, 0, 12));
  selectDate(new Date(2027, 0, 13));
  fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));

  expect(onConfirm.mock.calls).toEqual([['2027-01-13']]);
});

test('discards the selection on cancel', () => {
  const { onConfirm, onDismiss } = renderPicker();

  selectDate(new Date(2027, 0, 12));
  fireEvent.press(screen.getByRole('button', { name: 'Cancelar' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

test.each([
  [{ mode: 'time', value: '08:30' }, '08:30'],
  [{ minimumDate: '2027-01-20' }, '2027-01-20'],
  [{ maximumDate: '2027-01-05' }, '2027-01-05'],
])('confirms the displayed initial value for %j', (props, expected) => {
  const { onConfirm } = renderPicker(props);

  fireEvent.press(screen.getByRole('button', { name: 'Confirmar' }));

  expect(onConfirm).toHaveBeenCalledWith(expected);
});
