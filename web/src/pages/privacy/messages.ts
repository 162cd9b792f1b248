import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    title: 'Como usamos seus dados',
    back: 'Voltar',
    introduction:
      'O estabelecimento usa o Chamaê para organizar a fila e a agenda, e é o responsável pelos seus dados. Você não precisa de conta, e não há anúncios nem rastreadores.',
    collected: {
      title: 'O que pedimos',
      text: 'Seu nome, para chamar você. O celular é opcional e serve para a equipe falar com você. O motivo da prioridade só é pedido a quem escolhe o atendimento prioritário.',
    },
    visible: {
      title: 'Quem vê',
      text: 'A equipe vê o que você informou. O painel da loja mostra e fala só a senha e o primeiro nome, ou apenas a senha. Sobrenome, celular e motivo da prioridade nunca aparecem no painel nem para outros clientes.',
    },
    retention: {
      title: 'Por quanto tempo',
      text: 'O motivo da prioridade é apagado no fim do dia. Nome e celular são apagados 90 dias depois do atendimento. Ficam só horários e valores, sem identificar você.',
    },
    device: {
      title: 'No seu celular',
      text: 'O navegador guarda o link da sua senha para você voltar a ela. Quem tiver esse link vê a senha e pode tirá-la da fila. Se você ativar os avisos, eles passam criptografados pelo serviço de notificações do seu navegador.',
    },
    rights: {
      title: 'Seus direitos',
      text: 'Pela Lei Geral de Proteção de Dados (LGPD), você pode pedir para ver, corrigir ou apagar seus dados. Fale com o estabelecimento que atendeu você.',
    },
  },
  en: {
    title: 'How we use your data',
    back: 'Back',
    introduction:
      'The business uses Chamaê to run its queue and bookings, and is responsible for your data. You need no account, and there are no ads or trackers.',
    collected: {
      title: 'What we ask for',
      text: 'Your name, to call you. Your phone is optional, and lets the staff reach you. We ask for a priority reason only if you choose priority service.',
    },
    visible: {
      title: 'Who sees it',
      text: "The staff see what you entered. The shop's display shows and speaks only your code and first name, or just the code. Your surname, phone and priority reason never reach the display or other customers.",
    },
    retention: {
      title: 'For how long',
      text: 'The priority reason is erased at the end of the day. Your name and phone are erased 90 days after your visit. Only times and amounts remain, and they do not identify you.',
    },
    device: {
      title: 'On your phone',
      text: "Your browser keeps your ticket's link so that you can return to it. Anyone with that link can see the ticket and take it out of the queue. If you turn notices on, they travel encrypted through your browser's notification service.",
    },
    rights: {
      title: 'Your rights',
      text: "Under Brazil's data protection law (LGPD), you may ask to see, correct or erase your data. Contact the business that served you.",
    },
  },
});
