import { defineArea } from '../scenes';
import { waitForText, type Step } from '../steps';

/** Reloads the page with `script` running before the page's own scripts. */
function reloadWithScript(script: () => void): Step {
  return async (page) => {
    await page.addInitScript(script);
    await page.reload();
  };
}

const denyNotices = [
  reloadWithScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' })),
  waitForText('Avisos bloqueados'),
];
const removePushSupport = [
  reloadWithScript(() => Reflect.deleteProperty(window, 'PushManager')),
  waitForText('Avisos indisponíveis aqui'),
];
/** Stubs the browser's subscription and its storage, so the sample stays unsubscribed. */
const enableNotices: Step[] = [
  (page) => page.route('**/push-subscription', (route) => route.fulfill({ status: 204 })),
  reloadWithScript(() => {
    Notification.requestPermission = async () => 'granted';
    PushManager.prototype.subscribe = async () => ({ toJSON: () => ({}) }) as PushSubscription;
  }),
  'Avisar no meu celular',
  waitForText('Avisos ativados'),
];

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
  'done-ticket': { page: 'doneTicket', samples: ['ended'] },
  'no-show-ticket': { page: 'noShowTicket', samples: ['ended'] },
  'gave-up-ticket': { page: 'gaveUpTicket', samples: ['ended'] },
  'cancelled-ticket': { page: 'cancelledTicket', samples: ['ended'] },
  'ticket-notices-denied': { page: 'waitingTicket', steps: denyNotices },
  'ticket-notices-unsupported': { page: 'waitingTicket', steps: removePushSupport },
  'ticket-notices-on': { page: 'waitingTicket', steps: enableNotices },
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
  'notices-denied': { page: 'notices', steps: denyNotices },
  'notices-unsupported': { page: 'notices', steps: removePushSupport },
  'notices-on': { page: 'notices', steps: enableNotices },
  privacy: { page: '/privacy', device: 'tallPhone', samples: ['anonymous'] },
});
