import { defineArea } from '../scenes';
import { waitForText } from '../steps';

defineArea('customer', {
  join: {
    page: 'join',
    samples: ['filled', 'empty', 'pale', 'blocked', 'expired'],
    hasOfflineState: true,
    dataUrl: /\/(public\/queues|queues\/.+\/events)/,
  },
  'join-errors': { page: 'join', steps: ['Pegar minha senha', waitForText(/Digite|Informe/)] },
  'not-found': { page: '/q/unknown', samples: ['anonymous'] },
  'waiting-ticket': {
    page: 'waitingTicket',
    samples: ['filled', 'pale'],
    hasOfflineState: true,
    dataUrl: /\/(public\/tickets|queues\/.+\/events)/,
  },
  'near-ticket': { page: 'nearTicket' },
  'called-ticket': { page: 'calledTicket', samples: ['pale'] },
  'in-service-ticket': { page: 'calledTicket' },
  'leave-sheet': { page: 'waitingTicket', steps: ['Sair da fila'] },
  book: {
    page: 'book',
    device: 'tallPhone',
    samples: ['filled', 'empty', 'pale', 'expired'],
    dataUrl: /public\/queues/,
  },
  appointment: {
    page: 'appointment',
    samples: ['filled', 'pale'],
    dataUrl: /public\/appointments/,
  },
  'cancel-sheet': { page: 'appointment', steps: ['Cancelar horário'] },
  notices: { page: 'notices', dataUrl: /public\/members/ },
  privacy: { page: '/privacy', device: 'tallPhone', samples: ['anonymous'] },
});
