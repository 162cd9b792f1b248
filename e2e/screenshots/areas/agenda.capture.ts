import { agenda } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea, MAIN_STATES } from '../scenes';
import { openDrawerItem } from '../steps';

const openAgenda = openDrawerItem(agenda.title);
const openBooking = [...openAgenda, LONG_NAMES.bookedCustomers[0]!];
const openBlockedDays = [...openAgenda, agenda.settings.title];

defineArea('agenda', {
  day: {
    ...MAIN_STATES,
    samples: [...MAIN_STATES.samples, 'blocked'],
    steps: openAgenda,
    dataUrl: /\/agenda$/,
  },
  week: {
    steps: [...openAgenda, (page) => page.getByText(agenda.views.week, { exact: true }).click()],
  },
  'booking-sheet': { hasOfflineState: true, steps: openBooking },
  'cancel-booking': { steps: [...openBooking, agenda.details.cancel] },
  'new-booking': {
    device: 'tallPhone',
    hasOfflineState: true,
    steps: [...openAgenda, agenda.newBooking],
    dataUrl: /\/services$/,
  },
  'edit-booking': { device: 'tallPhone', steps: [...openBooking, agenda.details.edit] },
  'blocked-days': {
    samples: ['filled', 'empty'],
    hasOfflineState: true,
    steps: openBlockedDays,
    dataUrl: /blocked-days/,
  },
  'block-day': { steps: [...openBlockedDays, agenda.blocked.block] },
});
