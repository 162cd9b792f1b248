import type { statistics as source } from '../pt-BR/statistics';
import type { Translation } from '../types';

export const statistics: Translation<typeof source> = {
  today: 'Today',
  pickDate: 'Pick the day: {{date}}',
  served: 'Served',
  averageWait: 'Average wait',
  noShows: 'No-shows',
  gaveUps: 'Gave up',
  change: '{{difference}} vs. previous {{weekday}}',
  unchanged: 'Same as a week before',
  share: '{{percent}}% of tickets',
  empty: {
    title: 'No tickets on this day',
    message: 'The numbers appear as soon as somebody joins a queue.',
  },
  byHour: {
    title: 'Traffic by hour',
    peak: 'peak at {{hour}}:00',
    bar_zero: '{{hour}}:00: no arrivals',
    bar_one: '{{hour}}:00: {{count}} arrival',
    bar_other: '{{hour}}:00: {{count}} arrivals',
  },
  byService: {
    title: 'By service',
    empty: 'No service was recorded on this day.',
    registerOff:
      'With the register off, only bookings say which service was done. Turn the register on to count them all.',
  },
  byAttendant: { title: 'By attendant', empty: 'No service was finished on this day.' },
  history: {
    title: 'Earlier days',
    served_zero: 'Nobody served',
    served_one: '{{count}} served',
    served_other: '{{count}} served',
    wait: 'average wait {{wait}}',
    load: 'Load earlier days',
  },
};
