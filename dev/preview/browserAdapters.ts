import bookingSoundUrl from '../../assets/sounds/booking.wav';
import callSoundUrl from '../../assets/sounds/call.wav';
import joinSoundUrl from '../../assets/sounds/join.wav';
import type { Adapters, PickedImage, SharedFile, SoundName } from '../../src/adapters/types';
import { showToast } from '../../src/components';
import { createFakeBilling } from '../fakeBilling';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserGradient } from './BrowserGradient';

const SOUND_URLS: Record<SoundName, string> = {
  join: joinSoundUrl,
  booking: bookingSoundUrl,
  call: callSoundUrl,
};

function speakText(text: string, languageTag: string): Promise<void> {
  return new Promise((resolve) => {
    const utterance = new SpeechSynthesisUtterance(text);
    utterance.lang = languageTag;
    utterance.onend = utterance.onerror = () => resolve();
    speechSynthesis.speak(utterance);
  });
}

function playSound(soundName: SoundName): Promise<void> {
  return new Promise((resolve, reject) => {
    const audio = new Audio(SOUND_URLS[soundName]);
    audio.onended = () => resolve();
    audio.play().catch(reject);
  });
}

async function downloadFile({ fileName, mimeType, base64Content }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:${mimeType};base64,${base64Content}`;
  link.download = fileName;
  link.click();
}

function readImage(file: File): Promise<PickedImage> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onerror = () => reject(reader.error);
    reader.onload = () => {
      const previewUri = String(reader.result);
      resolve({ previewUri, base64Content: previewUri.slice(previewUri.indexOf(',') + 1) });
    };
    reader.readAsDataURL(file);
  });
}

function pickImage(): Promise<PickedImage | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files?.[0] ? readImage(input.files[0]) : null);
    input.click();
  });
}

/** Open the preview with `?billing=active` or `?billing=expired` to start at that status. */
function getInitialBillingStatus() {
  const status = new URLSearchParams(location.search).get('billing');
  return status === 'active' || status === 'expired' ? status : 'trial';
}

export const browserAdapters: Adapters = {
  speech: { speak: speakText, stop: async () => speechSynthesis.cancel() },
  soundPlayer: { play: playSound },
  sharing: {
    shareText: async (text) => showToast({ title: 'Share sheet', message: text, tone: 'info' }),
    shareFile: downloadFile,
  },
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  imagePicker: { pickImage },
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
  },
  billing: createFakeBilling(getInitialBillingStatus()),
  keepAwake: { activate() {}, deactivate() {} },
  splashScreen: { async hide() {} },
  Gradient: BrowserGradient,
  DateTimePicker: BrowserDateTimePicker,
};
