import type { catalog as source } from '../pt-BR/catalog';
import type { Translation } from '../types';

export const catalog: Translation<typeof source> = {
  title: 'Queues & Services',
  name: 'Name',
  deleteTitle: 'Delete {{name}}?',
  queues: {
    tab: 'Queues',
    create: 'New queue',
    edit: 'Edit queue',
    delete: 'Delete queue',
    empty: 'No queues yet',
    placeholder: 'E.g. Haircut',
    description:
      'Each queue has its own letter and QR code. Tap a queue to rename it: both stay the same.',
    deleteMessage: "This queue's link and posters stop working. Its history is kept.",
    codes: 'Tickets {{letter}}001, {{letter}}002…',
    moveUp: 'Move {{name}} up',
    moveDown: 'Move {{name}} down',
  },
  services: {
    tab: 'Services',
    create: 'New service',
    edit: 'Edit service',
    delete: 'Delete service',
    empty: 'No services yet',
    placeholder: 'E.g. Haircut and beard',
    description:
      'List what you offer: the price goes to the register, and the duration to bookings and the wait estimate.',
    deleteMessage: 'It leaves the list. Payments and bookings already recorded stay as they are.',
    price: 'Price',
    duration: 'Duration in minutes',
    invalidDuration: 'Type the minutes, from 1 to {{max}}.',
  },
  servicePoints: {
    tab: 'Points',
    create: 'New service point',
    edit: 'Edit service point',
    delete: 'Delete service point',
    empty: 'No service points',
    placeholder: 'E.g. Chair 2',
    description:
      'The chair, desk or room where a called customer goes. Each attendant picks theirs at the top of the queue board.',
    deleteMessage: 'Nobody will be able to call from this point. Its history is kept.',
  },
};
