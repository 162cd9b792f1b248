import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    title: 'Avisos de agendamento',
    text: 'Saiba na hora quando um cliente marcar pelo link, mesmo com o app fechado.',
    subtitle: 'Para a equipe',
    promptTitle: 'Receber neste celular',
    promptHint: 'O aviso chega por este navegador a cada novo horário marcado.',
    turnOff: 'Desativar em todos os meus aparelhos',
  },
  en: {
    title: 'Booking notices',
    text: 'Know at once when a customer books through the link, even with the app closed.',
    subtitle: 'For staff',
    promptTitle: 'Get them on this phone',
    promptHint: 'This browser shows a notice for each new booking.',
    turnOff: 'Turn off on all my devices',
  },
});
