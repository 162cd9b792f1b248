import Sound from 'react-native-sound';

import { soundPlayer } from './soundPlayer';

jest.mock('react-native-sound', () => Object.assign(jest.fn(), { MAIN_BUNDLE: '/bundle' }));

function mockSound({ loadError = null, hasSucceeded = true } = {}) {
  const sound = { play: jest.fn((onEnd) => onEnd(hasSucceeded)), release: jest.fn() };
  Sound.mockImplementation((_fileName, _basePath, onLoad) => {
    Promise.resolve().then(() => onLoad(loadError));
    return sound;
  });
  return sound;
}

test('plays the bundled file of the sound', async () => {
  const sound = mockSound();

  await soundPlayer.play('booking');

  expect(Sound).toHaveBeenLastCalledWith('booking.wav', '/bundle', expect.any(Function));
  expect(sound.play).toHaveBeenCalledTimes(1);
});

test('rejects when the file does not load', async () => {
  mockSound({ loadError: { message: 'resource not found' } });

  await expect(soundPlayer.play('join')).rejects.toThrow('Could not load join.wav');
});

test('releases the player when playback fails', async () => {
  const sound = mockSound({ hasSucceeded: false });

  await expect(soundPlayer.play('call')).rejects.toThrow('Could not play call.wav.');
  expect(sound.release).toHaveBeenCalledTimes(1);
});
