import type { pix as source } from '../pt-BR/pix';
import type { Translation } from '../types';

export const pix: Translation<typeof source> = {
  title: 'PIX key',
  rowHint: 'Charge customers by QR code',
  codeLabel: 'PIX QR code for {{amount}}',
  copy: 'Copy code',
  copied: 'Copied',
  editKey: 'Change key',
  checkPayment: "Check in your bank's app that the PIX arrived.",
  keyTypes: {
    phone: 'Mobile',
    cpf: 'CPF',
    cnpj: 'CNPJ',
    email: 'Email',
    random: 'Random',
  },
  missing: {
    title: 'No PIX key yet',
    ownerMessage: 'Add your key once, and the QR code carries the amount.',
    attendantMessage: 'Ask the owner to add the key in the Register.',
    action: 'Add key',
  },
  form: {
    introduction:
      'The customer scans a QR code with the amount, and the money goes straight to your account. Use a key that your bank already has.',
    keyType: 'Key type',
    key: 'Key',
    merchantName: "Recipient's name",
    merchantNameHint: 'As it is on the bank account.',
    merchantCity: 'City',
    lettersNeeded: 'Use letters from A to Z.',
    saved: 'PIX key saved',
    removed: 'PIX key removed',
    remove: 'Remove key',
    removeTitle: 'Remove the PIX key?',
    removeMessage: 'You can still record PIX payments, but with no QR code.',
  },
};
