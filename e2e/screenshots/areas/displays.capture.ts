import { display } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea, MAIN_STATES } from '../scenes';
import { fillField, openDrawerItem, pressExactButton, waitForText } from '../steps';

const openDisplays = openDrawerItem(display.title);

const startMode = (kind: 'tv' | 'station') => [
  ...openDisplays,
  display.thisDevice[kind],
  fillField(display.pin.label, '1234'),
  pressExactButton(display.thisDevice.open),
  waitForText(kind === 'tv' ? display.tv.next : display.station.submit),
];
const takeTicket = [
  fillField(display.station.name, LONG_NAMES.priorityCustomer),
  display.station.submit,
  waitForText(display.station.instruction),
];

defineArea('display-pages', {
  tv: {
    page: '/tv',
    device: 'tv',
    samples: ['filled', 'pale', 'idle', 'blocked', 'expired', 'anonymous'],
    hasOfflineState: true,
    dataUrl: /\/events$/,
  },
  station: {
    page: '/station',
    device: 'tablet',
    samples: ['filled', 'pale', 'blocked', 'expired', 'anonymous'],
    hasOfflineState: true,
    dataUrl: /\/events$/,
  },
  'station-phone': { page: '/station', steps: [waitForText(display.station.submit)] },
});

// The station scenes add tickets to the `idle` sample, so they run last.
defineArea('displays', {
  displays: {
    ...MAIN_STATES,
    samples: [...MAIN_STATES.samples, 'expired'],
    steps: openDisplays,
    dataUrl: /\/displays$/,
  },
  'pairing-sheet': { steps: [...openDisplays, display.pairing.title] },
  'revoke-sheet': { steps: [...openDisplays, `${display.paired.revoke} ${LONG_NAMES.display}`] },
  'pin-sheet': { steps: [...openDisplays, display.thisDevice.tv] },
  'tv-mode': {
    samples: ['pale', 'idle'],
    device: 'tablet',
    hasOfflineState: true,
    steps: startMode('tv'),
  },
  'tv-mode-phone': { steps: startMode('tv') },
  'station-mode': { device: 'tablet', hasOfflineState: true, steps: startMode('station') },
  'station-mode-ticket': {
    samples: ['idle'],
    device: 'tablet',
    steps: [...startMode('station'), ...takeTicket],
  },
  'station-ticket': { page: '/station', device: 'tablet', samples: ['idle'], steps: takeTicket },
  'station-ticket-phone': { page: '/station', samples: ['idle'], steps: takeTicket },
  'exit-sheet': { steps: [...startMode('station'), display.exit.title] },
});
