import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    title: 'Entre na fila',
    waitingCount: (count: number) => (count === 0 ? 'Ninguém esperando' : `${count} esperando`),
    submit: 'Pegar minha senha',
    displayNote: 'Seu primeiro nome aparece no painel da loja.',
  },
  en: {
    title: 'Join the queue',
    waitingCount: (count) => (count === 0 ? 'Nobody waiting' : `${count} waiting`),
    submit: 'Get my ticket',
    displayNote: "Your first name appears on the shop's display.",
  },
});
