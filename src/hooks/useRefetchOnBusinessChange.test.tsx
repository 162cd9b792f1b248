import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createFakeAdapters } from '../../dev/jest/fakeAdapters';
import { advanceTime, startFakeServer } from '../../dev/jest/renderApp';
import { storeSnapshot } from '../api/board';
import { createAppStore } from '../store';
import { useRefetchOnBusinessChange } from './useRefetchOnBusinessChange';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));

async function renderRefetchHook({ isFocused = true } = {}) {
  const { business } = startFakeServer();
  const { secureStorage } = createFakeAdapters();
  const { store } = createAppStore({ secureStorage, serverUrl: 'https://chamae.test' });
  async function receiveVersion(version) {
    act(() => store.dispatch(storeSnapshot({ ...business.buildSnapshot(), version })));
    await advanceTime();
  }
  await receiveVersion(1);

  const refetch = jest.fn();
  useIsFocused.mockReturnValue(isFocused);
  const { rerender } = renderHook(() => useRefetchOnBusinessChange(refetch), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  function focusScreen() {
    useIsFocused.mockReturnValue(true);
    rerender();
  }
  return { refetch, receiveVersion, focusScreen };
}

test('a new business version refetches', async () => {
  const { refetch, receiveVersion } = await renderRefetchHook();

  await receiveVersion(2);

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('a snapshot of the same version does not refetch', async () => {
  const { refetch, receiveVersion } = await renderRefetchHook();

  await receiveVersion(1);

  expect(refetch).not.toHaveBeenCalled();
});

test('an unfocused screen does not refetch', async () => {
  const { refetch, receiveVersion } = await renderRefetchHook({ isFocused: false });

  await receiveVersion(2);

  expect(refetch).not.toHaveBeenCalled();
});

test('a screen that regains focus refetches once for all the versions it missed', async () => {
  const { refetch, receiveVersion, focusScreen } = await renderRefetchHook({ isFocused: false });
  await receiveVersion(2);
  await receiveVersion(3);

  focusScreen();

  expect(refetch).toHaveBeenCalledTimes(1);
});
