import { Platform } from 'react-native';
import type { Adapters } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { billing } from './billing';
import { clipboard } from './clipboard';
import { Gradient } from './Gradient';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { keepAwake } from './keepAwake';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { soundPlayer } from './soundPlayer';
import { speech } from './speech';
import { splashScreen } from './splashScreen';

export const nativeAdapters: Adapters = {
  speech,
  soundPlayer,
  sharing,
  clipboard,
  imagePicker,
  secureStorage,
  billing,
  keepAwake,
  splashScreen,
  Gradient,
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
};
