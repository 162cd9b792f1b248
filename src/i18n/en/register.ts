import type { register as source } from '../pt-BR/register';
import type { Translation } from '../types';

export const register: Translation<typeof source> = {
  title: 'Register',
  more: 'More options',
  states: {
    open: 'Open',
    closed: 'Closed',
  },
  expected: {
    open: 'Expected in the drawer',
    closed: 'Expected at closing',
  },
  formula: {
    float: 'Float\u00a0{{amount}}',
    cash: '+ cash\u00a0{{amount}}',
    withdrawals: '− withdrawals\u00a0{{amount}}',
    advances: '− advances\u00a0{{amount}}',
  },
  takings: 'Takings',
  counted: 'Counted',
  difference: {
    label: 'Difference',
    none: 'The drawer matches',
    short: '{{amount}} short',
    over: '{{amount}} over',
  },
  editedAfterClosing: 'Edited after closing',
  pendingChanges_one: "The totals don't include {{count}} entry that waits to be sent.",
  pendingChanges_other: "The totals don't include {{count}} entries that wait to be sent.",
  unclosed: 'The register of {{date}} was left open. Tap to count and close it.',
  sections: {
    movements: 'Movements',
    edits: 'Changes',
  },
  badges: {
    edited: 'edited',
    pending: 'to be sent',
  },
  subjects: {
    openingFloat: 'Opening float',
    countedAmount: 'Counted amount',
    cashMove: 'Cash move',
    withdrawal: 'Withdrawal',
    advance: 'Advance',
  },
  empty: {
    title: "Today's register isn't open",
    message: 'Open it with the float to follow what comes in and what the drawer should hold.',
  },
  opening: {
    action: 'Open register',
    another: 'Open a new register',
    submit: 'Open with this float',
    message: 'How much cash is in the drawer to start with?',
    hint: 'No float? Enter 0.',
    alreadyOpen: 'The register was already open, with a float of {{amount}}',
  },
  closing: {
    action: 'Close register',
    expected: 'The drawer should hold {{amount}}',
    hint: 'Count only the notes and coins in the drawer.',
    submit: 'Confirm closing',
    blocked: 'Closing needs a connection, and every entry sent.',
    done: 'Register closed',
  },
  cashMove: {
    type: 'Type',
    member: 'Who receives it',
    note: 'Note',
    recipient: 'for {{name}}',
    hints: {
      withdrawal: 'Cash taken out of the drawer',
      advance: 'Cash paid to the team ahead of wages',
    },
  },
  serviceRecord: {
    title: 'Edit payment',
    service: 'Service',
    servedBy: 'served by {{name}}',
  },
  deletion: {
    message: 'The totals will be recomputed, and the deletion is logged.',
    confirm: 'Delete entry',
  },
  changes: {
    added: 'New entry: {{name}} · {{amount}}',
    edited: 'Change: {{name}} · {{amount}}',
    deleted: 'Deletion: {{name}} · {{amount}}',
  },
  edits: {
    added: '{{authorName}} added {{name}}',
    edited: '{{authorName}} changed {{name}}',
    deleted: '{{authorName}} deleted {{name}}',
  },
  history: {
    title: 'Past registers',
    subtitle: 'The takings of each one',
    loadMore: 'Show more',
    empty: {
      title: 'No registers yet',
      message: 'Every register that you open is kept here.',
    },
  },
};
