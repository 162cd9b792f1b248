import { Platform } from 'react-native';
import Tts, { type TtsEvent, type TtsEvents } from 'react-native-tts';
import type { Speech } from '../types';

/** iOS has no `tts-error` event, and reports an error to a listener that subscribes to it. */
function getEndEventNames(): TtsEvents[] {
  return Platform.OS === 'android'
    ? ['tts-finish', 'tts-cancel', 'tts-error']
    : ['tts-finish', 'tts-cancel'];
}

export const speech: Speech = {
  async speak(text, languageTag) {
    await Tts.getInitStatus();
    await Tts.setDefaultLanguage(languageTag);

    const subscriptions: { remove(): void }[] = [];
    try {
      await new Promise<void>((resolve, reject) => {
        // `Tts.speak` returns a promise despite its type, and an end event can precede it.
        const pendingUtteranceId = Promise.resolve(Tts.speak(text)).catch(reject);
        for (const eventName of getEndEventNames()) {
          const handleEnd = async ({ utteranceId }: TtsEvent): Promise<void> => {
            if (utteranceId !== (await pendingUtteranceId)) {
              return;
            }
            if (eventName === 'tts-error') {
              reject(new Error(`Speech synthesis failed for languageTag "${languageTag}".`));
            } else {
              resolve();
            }
          };
          subscriptions.push(Tts.addListener(eventName, handleEnd));
        }
      });
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
    }
  },

  async stop() {
    await Tts.getInitStatus();
    await Tts.stop(false);
  },
};
