import { defineMessages } from '../i18n/language';

export const pushMessages = defineMessages({
  'pt-BR': {
    subscribe: 'Avisar no meu celular',
    subscribed: 'Avisos ativados',
    failed: 'Não foi possível ativar os avisos. Confira sua internet e tente de novo.',
    denied: {
      title: 'Avisos bloqueados',
      text: 'Para recebê-los, libere as notificações deste site no navegador e recarregue a página.',
    },
    needsHomeScreen: {
      title: 'Avisos no iPhone',
      text: 'Toque em Compartilhar, depois em “Adicionar à Tela de Início”, e abra por lá (iOS 16.4 ou mais novo).',
    },
    unsupported: {
      title: 'Avisos indisponíveis aqui',
      text: 'Se você abriu o link dentro de outro app, abra-o no Chrome ou no Safari.',
    },
  },
  en: {
    subscribe: 'Notify me on my phone',
    subscribed: 'Notices are on',
    failed: "Notices couldn't be turned on. Check your connection and try again.",
    denied: {
      title: 'Notices are blocked',
      text: "To get them, allow this site's notifications in your browser and reload the page.",
    },
    needsHomeScreen: {
      title: 'Notices on iPhone',
      text: 'Tap Share, then “Add to Home Screen”, and open it from there (iOS 16.4 or later).',
    },
    unsupported: {
      title: "Notices aren't available here",
      text: 'If you opened the link inside another app, open it in Chrome or Safari.',
    },
  },
});
