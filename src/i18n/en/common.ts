import type { common as source } from '../pt-BR/common';
import type { Translation } from '../types';

export const common: Translation<typeof source> = {
  appName: 'Chamaê',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  delete: 'Delete',
  remove: 'Remove',
  save: 'Save',
  saved: 'Changes saved',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  openMenu: 'Open menu',
  select: 'Choose',
  optionalLabel: '{{label}} (optional)',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signOut: 'Sign out',
  maxLength: 'Use up to {{maxLength}} characters.',
  checkFields: 'Check the fields marked in red.',
  loadFailed: "Couldn't load this",
  roles: {
    owner: 'Owner',
    attendant: 'Attendant',
  },
  discard: {
    title: 'Discard changes?',
    message: "What you typed hasn't been saved.",
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your queue and your entries are safe.',
  },
};
