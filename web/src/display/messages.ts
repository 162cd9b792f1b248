import { defineMessages } from '../i18n/language';

/** Text that the TV and station pages share. */
export const displayMessages = defineMessages({
  'pt-BR': {
    pairingTitles: { tv: 'Conecte este painel', station: 'Conecte este totem' },
    pairingSteps: [
      'Abra o Chamaê no celular do responsável.',
      'No menu, toque em “Painel e totem” e em “Conectar uma tela”.',
      'Digite o código acima.',
    ],
    codeRenews: 'O código se renova sozinho a cada 10 minutos.',
    connecting: 'Conectando…',
    offlineText: 'Confira a internet deste aparelho. A tela volta sozinha.',
    unavailableText: 'Pegue sua senha no balcão.',
  },
  en: {
    pairingTitles: { tv: 'Connect this TV panel', station: 'Connect this station' },
    pairingSteps: [
      "Open Chamaê on the owner's phone.",
      'In the menu, tap “TV and station”, then “Connect a screen”.',
      'Type the code above.',
    ],
    codeRenews: 'The code renews itself every 10 minutes.',
    connecting: 'Connecting…',
    offlineText: "Check this device's internet. The screen comes back by itself.",
    unavailableText: 'Please get your ticket at the counter.',
  },
});
