import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    title: 'Pegue sua senha',
    queue: 'Fila',
    queueRequired: 'Escolha a fila.',
    submit: 'Pegar minha senha',
    displayNote: 'Seu primeiro nome aparece no painel da loja.',
    yourTicket: 'Sua senha',
    position: (count: number) =>
      ['Você é o próximo', '1 pessoa na sua frente'][count] ?? `${count} pessoas na sua frente`,
    estimate: (range: string) => `Espera: ${range}`,
    instruction: 'Guarde o número e aguarde a chamada.',
    done: 'Pronto',
  },
  en: {
    title: 'Get your ticket',
    queue: 'Queue',
    queueRequired: 'Choose the queue.',
    submit: 'Get my ticket',
    displayNote: "Your first name appears on the shop's display.",
    yourTicket: 'Your ticket',
    position: (count) =>
      ["You're next", '1 person ahead of you'][count] ?? `${count} people ahead of you`,
    estimate: (range) => `Wait: ${range}`,
    instruction: 'Remember the number and wait to be called.',
    done: 'Done',
  },
});
