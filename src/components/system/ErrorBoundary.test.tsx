import { fireEvent, render, screen } from '@testing-library/react-native';

import '../../i18n';
import { Text } from '../Text';
import { ErrorBoundary } from './ErrorBoundary';

test('a tree that threw is mounted again on retry', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) {
      throw new Error('Render failure.');
    }
    return <Text>Corte</Text>;
  }
  render(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Tentar de novo' }));

  expect(screen.getByText('Corte')).toBeOnTheScreen();
  consoleError.mockRestore();
});
