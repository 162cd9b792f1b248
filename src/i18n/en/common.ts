import type { common as source } from '../pt-BR/common';
import type { Translation } from '../types';

export const common: Translation<typeof source> = {
  appName: 'Chamaê',
  add: 'Add',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  confirm: 'Confirm',
  delete: 'Delete',
  edit: 'Edit',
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
  dayCount_zero: '0 days',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  maxLength: 'Use up to {{maxLength}} characters.',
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
