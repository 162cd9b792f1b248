import AsyncStorage from '@react-native-async-storage/async-storage';

import { FakeXmlHttpRequest } from '../fakeServer/FakeXmlHttpRequest';

// axios looks for XMLHttpRequest when it is first imported.
Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => AsyncStorage.clear());
