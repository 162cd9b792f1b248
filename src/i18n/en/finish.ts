import type { finish as source } from '../pt-BR/finish';
import type { Translation } from '../types';

export const finish: Translation<typeof source> = {
  title: 'Finish service',
  subtitle: '{{name}} · {{minuteCount}} min · {{servicePointName}}',
  services: 'Services',
  noServices: {
    ownerMessage: 'Add your services and prices to record payments in the register.',
    attendantMessage: 'There are no services yet. Ask the owner to add them.',
    action: 'Add services',
  },
  payment: 'Payment',
  split: 'Split',
  undoSplit: "Don't split",
  splitHint: 'Choose two or more payment methods.',
  part: 'Part in {{method}}',
  remainder: 'Remainder in {{method}}: {{amount}}',
  total: 'Total',
  editTotal: 'Total {{amount}}. Change',
  showPixCode: 'PIX QR',
  pixTitle: 'Pay with PIX',
  submit: 'Finish',
  submitPaid: 'Paid, finish',
  skipCharge: 'No charge',
  noChargeMessage: 'The service ends with no entry in the register.',
  submitWithoutCharge: 'Finish with no charge',
  openFirst: "Open today's register",
  openAndGoOn: 'Open and continue',
  done: 'Finished: {{summary}}',
  errors: {
    noService: 'Choose at least one service.',
    noMethod: 'Choose the payment method.',
    partTooLarge: 'This part leaves nothing for the last method.',
  },
};
