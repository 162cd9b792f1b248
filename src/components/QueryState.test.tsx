import { fireEvent, render, screen } from '@testing-library/react-native';

import { QueryState } from './QueryState';
import { Text } from './Text';

const error = { code: 'network_error' };

function renderQueryState(query) {
  render(
    <QueryState query={{ isFetching: false, ...query }}>
      {(name) => <Text>{name}</Text>}
    </QueryState>,
  );
}

test('a first load shows the skeleton', () => {
  renderQueryState({ isFetching: true });

  expect(screen.getByRole('progressbar', { name: 'Carregando' })).toBeOnTheScreen();
});

test('a failed first load offers a retry', () => {
  const refetch = jest.fn();
  renderQueryState({ error, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Tentar de novo' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a failed refetch keeps the cached data', () => {
  renderQueryState({ error, currentData: 'Corte' });

  expect(screen.getByText('Corte')).toBeOnTheScreen();
});
