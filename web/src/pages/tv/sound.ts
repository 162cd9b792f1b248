import { useEffect, useState } from 'preact/hooks';
import callSoundUrl from '../../../../assets/sounds/call.wav';
import type { AnnouncerOutput } from '../../../../common/display';
import { language } from '../../i18n/language';

// Loaded once, so a later deployment that renames the file doesn't silence a running TV.
const chime = new Audio(callSoundUrl);
/** Many TV browsers have no speech synthesis. They play the chime alone. */
const synthesizer: SpeechSynthesis | undefined = window.speechSynthesis;
// Chromium drops the `end` event of an utterance that has been garbage collected.
let currentUtterance: SpeechSynthesisUtterance;

async function playChime(): Promise<void> {
  chime.currentTime = 0;
  await chime.play();
  await new Promise((resolve) => (chime.onended = resolve));
}

function speakText(text: string): Promise<unknown> {
  return new Promise((resolve) => {
    if (!synthesizer) {
      resolve(undefined);
      return;
    }
    currentUtterance = new SpeechSynthesisUtterance(text);
    currentUtterance.lang = language;
    currentUtterance.onend = currentUtterance.onerror = resolve;
    synthesizer.speak(currentUtterance);
  });
}

function stopPlayback(): void {
  chime.pause();
  synthesizer?.cancel();
}

export const SOUND_OUTPUT: AnnouncerOutput = { playChime, speakText, stopPlayback };

/**
 * Browsers refuse sound until a key press or a tap, unless they run in kiosk mode. Returns true
 * once the chime has really played.
 */
export function useSoundUnlock(): boolean {
  const [isSoundEnabled, setIsSoundEnabled] = useState(false);

  useEffect(() => {
    if (isSoundEnabled) {
      return undefined;
    }
    function unlockSound(): void {
      // Safari unlocks each output separately, and only during the gesture.
      chime.play().catch(() => {});
      speakText('');
      document.documentElement.requestFullscreen?.().catch(() => {});
    }
    chime.onplaying = () => setIsSoundEnabled(true);
    document.addEventListener('keydown', unlockSound);
    document.addEventListener('click', unlockSound);
    return () => {
      document.removeEventListener('keydown', unlockSound);
      document.removeEventListener('click', unlockSound);
    };
  }, [isSoundEnabled]);

  return isSoundEnabled;
}
