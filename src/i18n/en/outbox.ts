import type { outbox as source } from '../pt-BR/outbox';
import type { Translation } from '../types';

export const outbox: Translation<typeof source> = {
  title: 'Pending entries',
  offline: 'Offline',
  pendingCount_one: '{{count}} entry waiting to be sent',
  pendingCount_other: '{{count}} entries waiting to be sent',
  failedCount_one: '{{count}} entry not sent',
  failedCount_other: '{{count}} entries not sent',
  pending: 'Waiting to be sent',
  failed: 'Not sent',
  queued: {
    title: 'Saved on this device',
    message: 'It will be sent as soon as there is a connection.',
  },
  empty: {
    title: 'Everything is sent',
    message: 'What you enter with no connection stays here until it is sent.',
  },
  discard: {
    title: 'Discard this entry?',
    message: '"{{title}}" will be deleted from this device and never sent.',
    action: 'Discard',
    confirm: 'Discard entry',
  },
};
