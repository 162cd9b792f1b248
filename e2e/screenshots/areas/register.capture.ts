import { pix, register } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea, MAIN_STATES } from '../scenes';
import { openDrawerItem, pressExactButton, waitForText } from '../steps';

const openRegister = openDrawerItem(register.title);
const openMenu = [...openRegister, register.more];
const openHistory = [...openMenu, register.history.title];

defineArea('register', {
  register: { ...MAIN_STATES, steps: openRegister, dataUrl: /\/register$/ },
  menu: { steps: openMenu },
  'open-sheet': { samples: ['empty'], steps: [...openRegister, register.opening.action] },
  'close-sheet': { hasOfflineState: true, steps: [...openRegister, register.closing.action] },
  'withdrawal-sheet': { steps: [...openRegister, pressExactButton(register.subjects.withdrawal)] },
  'advance-sheet': { steps: [...openRegister, pressExactButton(register.subjects.advance)] },
  'payment-sheet': { steps: [...openRegister, LONG_NAMES.services[0]!] },
  'cash-move-sheet': { steps: [...openRegister, LONG_NAMES.note] },
  'float-sheet': { steps: [...openRegister, register.subjects.openingFloat] },
  history: {
    hasOfflineState: true,
    steps: openHistory,
    dataUrl: /register\/history/,
  },
  'past-register': {
    steps: [...openHistory, waitForText(register.history.subtitle), 'R$'],
    dataUrl: /register\/[\da-f-]{36}$/,
  },
  // With no register open, these rows are on the screen instead of in its menu.
  'no-history': { samples: ['empty'], steps: [...openRegister, register.history.title] },
  'new-pix-account': { samples: ['empty'], steps: [...openRegister, pix.title] },
  'pix-account': { steps: [...openMenu, pix.title] },
});
