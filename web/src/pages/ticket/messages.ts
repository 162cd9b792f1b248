import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    code: (code: string) => `Senha ${code}`,
    yourTicket: (name: string) => `Sua senha, ${name}`,
    peopleAhead: (count: number): string =>
      count === 1 ? 'pessoa na sua frente' : 'pessoas na sua frente',
    youAreNext: 'Você é o próximo',
    waitMinutes: 'minutos de espera',
    waitHours: 'de espera',
    steps: ['Na fila', 'Quase lá', 'Sua vez'],
    walkAway: 'Pode dar uma volta',
    stayClose: 'Fique por perto',
    nearTurnHint: (count: number) =>
      count === 1
        ? 'Avisamos quando faltar 1 pessoa.'
        : `Avisamos quando faltarem ${count} pessoas.`,
    turnHint: 'Avisamos quando chegar a sua vez.',
    keepOpen: 'Deixe esta página aberta',
    keepOpenHint: 'Com a tela ligada, ela toca um som quando sua vez estiver chegando.',
    testSound: 'Ativar e testar o som',
    callingNow: 'Chamando agora',
    addPerson: 'Adicionar outra pessoa',
    addPersonHint: 'Pegue uma senha para quem está com você',
    leave: 'Sair da fila',
    leaveTitle: 'Sair da fila?',
    leaveText: (code: string) => `Você perde a senha ${code}. Se voltar, entra no fim da fila.`,
    leaveConfirm: 'Sim, sair',
    leaveCancel: 'Continuar na fila',
    yourTurn: 'É a sua vez!',
    goTo: (name: string) => `${name}, vá até`,
    joinAgain: 'Pegar nova senha',
    states: {
      inService: {
        title: 'Em atendimento',
        text: 'Bom atendimento! Você já pode fechar esta página.',
      },
      done: { title: 'Atendimento concluído', text: 'Obrigado pela visita. Volte sempre!' },
      noShow: {
        title: 'Sua vez passou',
        text: 'Chamamos e não encontramos você. Fale com a equipe ou pegue uma nova senha.',
      },
      gaveUp: {
        title: 'Você saiu da fila',
        text: 'Esta senha foi encerrada. Se ainda quiser atendimento, pegue uma nova.',
      },
      cancelled: {
        title: 'Senha cancelada',
        text: 'O horário desta senha foi remarcado ou cancelado.',
      },
    },
  },
  en: {
    code: (code) => `Ticket ${code}`,
    yourTicket: (name) => `Your ticket, ${name}`,
    peopleAhead: (count) => (count === 1 ? 'person ahead of you' : 'people ahead of you'),
    youAreNext: "You're next",
    waitMinutes: 'minutes to wait',
    waitHours: 'to wait',
    steps: ['Waiting', 'Almost', 'Your turn'],
    walkAway: 'Feel free to step out',
    stayClose: 'Stay close',
    nearTurnHint: (count) =>
      `We'll tell you when ${count === 1 ? '1 person is' : `${count} people are`} ahead of you.`,
    turnHint: "We'll tell you when it's your turn.",
    keepOpen: 'Keep this page open',
    keepOpenHint: 'While the screen is on, it plays a sound as your turn gets near.',
    testSound: 'Turn on and test the sound',
    callingNow: 'Now calling',
    addPerson: 'Add another person',
    addPersonHint: 'Get a ticket for someone who is with you',
    leave: 'Leave the queue',
    leaveTitle: 'Leave the queue?',
    leaveText: (code) => `You will lose ticket ${code}. If you come back, you join at the end.`,
    leaveConfirm: 'Yes, leave',
    leaveCancel: 'Stay in the queue',
    yourTurn: "It's your turn!",
    goTo: (name) => `${name}, go to`,
    joinAgain: 'Get a new ticket',
    states: {
      inService: { title: 'In service', text: 'Enjoy your visit! You can close this page now.' },
      done: { title: 'All done', text: 'Thank you for your visit. See you next time!' },
      noShow: {
        title: 'You missed your turn',
        text: "We called and couldn't find you. Ask at the counter, or get a new ticket.",
      },
      gaveUp: {
        title: 'You left the queue',
        text: 'This ticket has ended. If you still need service, get a new one.',
      },
      cancelled: {
        title: 'Ticket cancelled',
        text: "This ticket's booking was moved or cancelled.",
      },
    },
  },
});
