import type { errors as source } from '../pt-BR/errors';
import type { Translation } from '../types';

export const errors: Translation<typeof source> = {
  unknown: 'Something went wrong. Try again.',
  network_error: 'Connection needed',
  required: 'Fill in this field.',
  blank: 'Fill in this field.',
  invalid: 'Check this value.',
  max_length: 'This text is too long.',
  min_value: 'This value is too low.',
  max_value: 'This value is too high.',
  not_found: 'This item no longer exists.',
  not_authenticated: 'Sign in again to continue.',
  authentication_failed: 'Sign in again to continue.',
  permission_denied: 'Only the owner can do this.',
  throttled: 'Too many attempts. Wait a moment and try again.',
  invalid_credentials: 'Wrong email or password.',
  queue_empty: 'Nobody waiting',
  invalid_transition: 'This ticket has already moved on.',
  version_conflict: 'Someone else has just changed this ticket.',
  day_blocked: 'No service today',
  outside_opening_hours: 'Outside opening hours.',
  queue_paused: 'The queue is paused.',
  queue_full: 'The queue is full.',
  slot_unavailable: 'This time is no longer free.',
  register_not_open: 'Open the register first.',
  subscription_expired: 'The subscription has ended.',
};
