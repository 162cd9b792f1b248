import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

function renderRow(props) {
  const onChange = jest.fn();
  render(<SwitchRow label="Voz" value={false} onChange={onChange} {...props} />);
  return onChange;
}

test('pressing the label toggles the switch', () => {
  const onChange = renderRow();

  fireEvent.press(screen.getByText('Voz'));

  expect(onChange.mock.calls).toEqual([[true]]);
});

test('pressing the label of a disabled row changes nothing', () => {
  const onChange = renderRow({ isDisabled: true });

  fireEvent.press(screen.getByText('Voz'));

  expect(onChange).not.toHaveBeenCalled();
});

test('a screen reader finds the switch and no button', () => {
  renderRow();

  expect(screen.getByRole('switch', { name: 'Voz' })).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
