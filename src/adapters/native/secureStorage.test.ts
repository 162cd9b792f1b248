import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('returns the value that is stored under the key', async () => {
  getGenericPassword.mockImplementation(
    async ({ service }) => service === 'token' && { username: 'token', password: 'abc' },
  );

  expect(await secureStorage.getItem('token')).toBe('abc');
});

test('returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.getItem('token')).toBeNull();
});

test('rejects when the keychain refuses a write', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.setItem('token', 'abc')).rejects.toThrow(
    'The keychain did not store key "token".',
  );
});
