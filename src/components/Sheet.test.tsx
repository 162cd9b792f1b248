import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';

import '../i18n';
import { Sheet } from './Sheet';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  act(() => jest.advanceTimersByTime(1000));
}

function renderSheet(props) {
  const onClose = jest.fn();
  render(<Sheet title="Sangria" onClose={onClose} {...props} />);
  return onClose;
}

beforeEach(() => jest.useFakeTimers());

test('an error is shown inside the sheet', () => {
  renderSheet({ error: 'Precisa de conexão' });

  expect(screen.getByRole('alert')).toHaveTextContent('Precisa de conexão');
});

test('an untouched sheet closes at once', () => {
  const onClose = renderSheet();

  pressButton('Fechar');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet with typed text closes only after the discard is confirmed', () => {
  const onClose = renderSheet({ isDirty: true });

  pressButton('Fechar');
  expect(onClose).not.toHaveBeenCalled();
  pressButton('Descartar');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderSheet();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet that replaces another opens after a delay', () => {
  render(<Sheet key="first" title="Sangria" onClose={jest.fn()} />, { wrapper: View });

  screen.rerender(<Sheet key="second" title="Vale" onClose={jest.fn()} />);
  expect(screen.queryByText('Vale')).toBeNull();
  act(() => jest.advanceTimersByTime(100));

  expect(screen.getByText('Vale')).toBeOnTheScreen();
});
