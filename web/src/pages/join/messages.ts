import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    title: 'Entre na fila',
    submit: 'Pegar minha senha',
    displayNote: 'Seu primeiro nome aparece no painel da loja.',
  },
  en: {
    title: 'Join the queue',
    submit: 'Get my ticket',
    displayNote: "Your first name appears on the shop's display.",
  },
});
