import Toast from 'react-native-toast-message';

import type { Tone } from '../theme';
import type { IconComponent } from './Icon';

export interface ToastOptions {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
}

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

export function showToast(options: ToastOptions): void {
  Toast.show({
    type: 'themed',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}
