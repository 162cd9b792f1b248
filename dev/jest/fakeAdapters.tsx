import { View } from 'react-native';

import type { Adapters, GradientProps, SecureStorage } from '../../src/adapters/types';

function createMemoryStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => {
      values.set(key, value);
    },
    removeItem: async (key) => {
      values.delete(key);
    },
  };
}

function Gradient({ style, children }: GradientProps) {
  return <View style={style}>{children}</View>;
}

/** Every method is a Jest mock that succeeds at once. */
export function createFakeAdapters(overrides: Partial<Adapters> = {}): Adapters {
  const mockResolved = (value?: unknown) => jest.fn().mockResolvedValue(value);
  return {
    speech: { speak: mockResolved(), stop: mockResolved() },
    soundPlayer: { play: mockResolved() },
    sharing: { shareText: mockResolved(), shareFile: mockResolved() },
    clipboard: { copyText: jest.fn() },
    imagePicker: { pickImage: mockResolved(null) },
    secureStorage: createMemoryStorage(),
    billing: {
      getStatus: mockResolved({ status: 'trial' }),
      purchase: mockResolved({ status: 'unavailable' }),
      restore: mockResolved({ status: 'unavailable' }),
    },
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
    splashScreen: { hide: mockResolved() },
    Gradient,
    DateTimePicker: jest.fn(() => null),
    ...overrides,
  };
}
