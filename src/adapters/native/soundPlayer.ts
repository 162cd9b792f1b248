import Sound from 'react-native-sound';
import type { SoundPlayer } from '../types';

/** Loads a file from `res/raw` on Android, or from the main bundle on iOS. */
function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, (error: unknown) => {
      if (error) {
        reject(new Error(`Could not load ${fileName}: ${JSON.stringify(error)}`));
      } else {
        resolve(sound);
      }
    });
  });
}

export const soundPlayer: SoundPlayer = {
  async play(soundName) {
    const fileName = `${soundName}.wav`;
    const sound = await loadSound(fileName);
    const hasSucceeded = await new Promise<boolean>((resolve) => sound.play(resolve));
    sound.release();
    if (!hasSucceeded) {
      throw new Error(`Could not play ${fileName}.`);
    }
  },
};
