import { board, common, finish, money, outbox } from '../../../src/i18n/pt-BR';
import { LONG_NAMES } from '../sampleData';
import { defineArea } from '../scenes';
import { disconnectNetwork, fillField, waitForText } from '../steps';

const addOfflineTicket = [
  board.form.addTitle,
  disconnectNetwork,
  fillField(board.form.name, LONG_NAMES.priorityCustomer),
  board.form.addSubmit,
];
const chooseService = [board.actions.finish, LONG_NAMES.services[0]!];

defineArea('board', {
  board: {
    samples: ['filled', 'empty', 'pale', 'blocked', 'expired', 'attendant'],
    hasOfflineState: true,
    dataUrl: /business\/(board|events)/,
  },
  drawer: { samples: ['filled', 'pale', 'attendant'], steps: [common.openMenu] },
  'service-point-sheet': { steps: [board.servicePoint] },
  'queue-sheet': { samples: ['filled', 'expired'], steps: [board.queue.open] },
  'waiting-ticket-menu': { steps: [LONG_NAMES.priorityCustomer] },
  'called-ticket-menu': { samples: ['pale'], steps: ['Opções da senha'] },
  'undo-bar': {
    samples: ['ended'],
    steps: ['Opções da senha', board.actions.skip, waitForText(common.undo)],
  },
  'add-ticket': {
    samples: ['filled', 'pale'],
    hasOfflineState: true,
    steps: [board.form.addTitle],
  },
  'add-ticket-errors': { steps: [board.form.addTitle, board.form.addSubmit] },
  'discard-sheet': { steps: [board.form.addTitle, fillField(board.form.name, 'Ana'), common.back] },
  'edit-ticket': { steps: [LONG_NAMES.priorityCustomer, board.form.editAction] },
  'pending-ticket': { samples: ['empty'], steps: addOfflineTicket },
  outbox: { samples: ['empty'], steps: [...addOfflineTicket, outbox.offline] },
  'finish-sheet': { hasOfflineState: true, steps: chooseService },
  'finish-split': { steps: [...chooseService, finish.split] },
  'finish-pix': { steps: [...chooseService, money.methods.pix, finish.showPixCode] },
});
