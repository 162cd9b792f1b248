import type { share as source } from '../pt-BR/share';
import type { Translation } from '../types';

export const share: Translation<typeof source> = {
  title: 'QR code and link',
  queue: 'Queue',
  qrLabel: 'QR code of the queue {{queueName}}',
  instructions: 'Customers point their camera and join, with nothing to install.',
  linkHint: 'For WhatsApp, Instagram or your website',
  booking: {
    label: 'Share booking link',
    hint: 'Customers pick a free time',
    message: '{{businessName}}: book your time on your phone. {{url}}',
  },
  printPoster: 'Print the poster',
  posterFileName: 'poster-queue-{{letter}}.pdf',
};
