import type { ComponentType, PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Speech {
  /** Resolves when the utterance ends. `languageTag` is a BCP 47 tag such as `pt-BR`. */
  speak(text: string, languageTag: string): Promise<void>;
  stop(): Promise<void>;
}

export type SoundName = 'join' | 'booking' | 'call';

export interface SoundPlayer {
  /** Resolves when playback ends. */
  play(soundName: SoundName): Promise<void>;
}

export interface SharedFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  base64Content: string;
}

/** Both methods resolve normally when the user dismisses the share sheet. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface PickedImage {
  previewUri: string;
  base64Content: string;
}

export interface ImagePicker {
  /** Resolves to null when the user cancels. */
  pickImage(): Promise<PickedImage | null>;
}

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type BillingStatus =
  | { status: 'unavailable' }
  | { status: 'trial' }
  | { status: 'active'; expiresAt: string }
  | { status: 'expired'; expiresAt?: string };

export interface Billing {
  getStatus(): Promise<BillingStatus>;
  purchase(): Promise<BillingStatus>;
  restore(): Promise<BillingStatus>;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

/** A gradient from the top left corner to the bottom right one. */
export type GradientProps = PropsWithChildren<{
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
}>;

/**
 * Mounting the picker opens it. Values are wall-clock strings with no time zone:
 * `YYYY-MM-DD` in date mode and `HH:mm` in time mode.
 */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onConfirm(value: string): void;
  onDismiss(): void;
}

/** The device capabilities that an entry point passes to `App`. */
export interface Adapters {
  speech: Speech;
  soundPlayer: SoundPlayer;
  sharing: Sharing;
  clipboard: Clipboard;
  imagePicker: ImagePicker;
  secureStorage: SecureStorage;
  billing: Billing;
  keepAwake: KeepAwake;
  splashScreen: SplashScreen;
  Gradient: ComponentType<GradientProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
