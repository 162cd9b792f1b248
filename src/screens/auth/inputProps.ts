import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Ticket from 'lucide-react-native/icons/ticket';

import type { TextFieldProps } from '../../components';

type InputProps = Omit<TextFieldProps, 'label'>;

export const EMAIL_INPUT_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const PASSWORD_INPUT_PROPS = {
  icon: Lock,
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies InputProps;

export const INVITE_CODE_INPUT_PROPS = {
  icon: Ticket,
  autoComplete: 'off',
  autoCapitalize: 'characters',
  autoCorrect: false,
} satisfies InputProps;
