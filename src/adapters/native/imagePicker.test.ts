import { launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

test('returns the picked image', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'file:///logo.png', base64: 'aGk=' }] });

  expect(await imagePicker.pickImage()).toEqual({
    previewUri: 'file:///logo.png',
    base64Content: 'aGk=',
  });
});

test('returns null when the user cancels', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await imagePicker.pickImage()).toBeNull();
});

test.each([
  [{ errorCode: 'permission' }, 'launchImageLibrary failed: permission.'],
  [{ assets: [{ uri: 'file:///a.png' }] }, 'launchImageLibrary failed: the asset has no content.'],
])('rejects the response %j', async (response, expectedMessage) => {
  launchImageLibrary.mockResolvedValue(response);

  await expect(imagePicker.pickImage()).rejects.toThrow(expectedMessage);
});
