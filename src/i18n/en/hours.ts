import type { hours as source } from '../pt-BR/hours';
import type { Translation } from '../types';

export const hours: Translation<typeof source> = {
  title: 'Opening hours',
  empty: {
    title: 'Open at any time',
    message: 'Set your hours so that the queue opens and closes by itself, and to take bookings.',
    action: 'Set hours',
  },
  days: 'Days',
  open: 'Opens',
  close: 'Closes',
  lunch: 'Lunch break',
  lunchStart: 'Starts',
  lunchEnd: 'Ends',
  overnight: 'Closes at {{close}} on the next day.',
  newShift: 'New hours',
  addShift: 'Add a day with other hours',
  removeShift: 'Remove these hours',
  closedOn: 'Closed: {{weekdays}}',
  weekdays: {
    short: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    long: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
  },
  errors: {
    noWeekday: 'Choose a day, or remove these hours.',
    lunchStart: 'Start after {{open}} and before {{close}}.',
    lunchEnd: 'End after {{lunchStart}} and before {{close}}.',
    overlap: 'Close by {{open}}, when the next day opens.',
  },
};
