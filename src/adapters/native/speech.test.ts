import { DeviceEventEmitter, Platform } from 'react-native';
import Tts from 'react-native-tts';

import { speech } from './speech';

jest.mock('react-native-tts', () => ({
  getInitStatus: jest.fn(),
  setDefaultLanguage: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
  addListener: (eventName, listener) =>
    require('react-native').DeviceEventEmitter.addListener(eventName, listener),
}));

function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

async function startSpeaking() {
  const onSettled = jest.fn();
  speech.speak('Senha A 14', 'pt-BR').then(() => onSettled('resolved'), onSettled);
  await flushPromises();
  return onSettled;
}

async function emitEvent(eventName, utteranceId) {
  DeviceEventEmitter.emit(eventName, { utteranceId });
  await flushPromises();
}

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.replaceProperty(Platform, 'OS', 'android');
  Tts.getInitStatus.mockResolvedValue('success');
  Tts.speak.mockReset().mockResolvedValue('7');
});

test('speaks the text in the requested language', async () => {
  await startSpeaking();

  expect(Tts.setDefaultLanguage).toHaveBeenLastCalledWith('pt-BR');
  expect(Tts.speak).toHaveBeenCalledWith('Senha A 14');
});

test.each(['tts-finish', 'tts-cancel'])('resolves on %s', async (eventName) => {
  const onSettled = await startSpeaking();

  await emitEvent(eventName, '7');

  expect(onSettled).toHaveBeenCalledWith('resolved');
});

test('ignores the end of another utterance', async () => {
  const onSettled = await startSpeaking();

  await emitEvent('tts-finish', '6');

  expect(onSettled).not.toHaveBeenCalled();
});

test('resolves when the end event precedes the utterance id', async () => {
  let resolveUtteranceId;
  Tts.speak.mockReturnValue(new Promise((resolve) => (resolveUtteranceId = resolve)));
  const onSettled = await startSpeaking();

  await emitEvent('tts-finish', '7');
  resolveUtteranceId('7');
  await flushPromises();

  expect(onSettled).toHaveBeenCalledWith('resolved');
});

test('rejects when synthesis fails', async () => {
  const onSettled = await startSpeaking();

  await emitEvent('tts-error', '7');

  expect(onSettled).toHaveBeenCalledWith(
    new Error('Speech synthesis failed for languageTag "pt-BR".'),
  );
});

test('rejects when the engine refuses the utterance', async () => {
  Tts.speak.mockRejectedValue(new Error('invalid_request'));

  await expect(speech.speak('Senha A 14', 'pt-BR')).rejects.toThrow('invalid_request');
});

test('rejects when the device has no speech engine', async () => {
  Tts.getInitStatus.mockRejectedValue(new Error('no_engine'));

  await expect(speech.speak('Senha A 14', 'pt-BR')).rejects.toThrow('no_engine');
});

test('removes its listeners when the utterance ends', async () => {
  await startSpeaking();

  await emitEvent('tts-finish', '7');

  expect(DeviceEventEmitter.listenerCount('tts-cancel')).toBe(0);
});

test('does not subscribe to tts-error on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await startSpeaking();

  expect(DeviceEventEmitter.listenerCount('tts-error')).toBe(0);
});
