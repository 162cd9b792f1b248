import { defineMessages } from '../../i18n/language';

export const messages = defineMessages({
  'pt-BR': {
    statuses: {
      booked: {
        title: 'Horário marcado',
        text: 'Chegue uns minutos antes. No seu horário, você passa à frente da fila.',
      },
      checkedIn: { title: 'Você já chegou', text: 'É só esperar: vamos chamar a sua senha.' },
      serving: { title: 'É a sua vez', text: 'Sua senha já foi chamada.' },
      done: { title: 'Atendimento concluído', text: 'Obrigado pela visita. Até a próxima!' },
      cancelled: { title: 'Horário cancelado', text: 'Você pode marcar outro quando quiser.' },
      missed: { title: 'Este horário passou', text: 'Você pode marcar outro quando quiser.' },
      blocked: {
        title: 'Sem atendimento neste dia',
        text: 'O estabelecimento não vai abrir nesta data. Marque outro horário.',
      },
    },
    duration: (minutes: number) => `Cerca de ${minutes} min`,
    ticket: (code: string) => `Sua senha é ${code}`,
    ticketHint: 'Acompanhe a sua vez ao vivo',
    addToCalendar: 'Adicionar à minha agenda',
    bookAgain: 'Marcar outro horário',
    keepLink: 'Guarde este link: é por ele que você confere ou cancela o horário.',
    cancel: 'Cancelar horário',
    cancelTitle: 'Cancelar este horário?',
    cancelText: 'O horário fica livre para outra pessoa.',
    cancelConfirm: 'Sim, cancelar',
    cancelDismiss: 'Manter horário',
    tooLate: 'Não dá mais para cancelar por aqui. Fale com a equipe.',
  },
  en: {
    statuses: {
      booked: {
        title: "You're booked",
        text: 'Arrive a few minutes early. At your time, you go to the front of the queue.',
      },
      checkedIn: { title: "You're checked in", text: "Just wait: we'll call your ticket." },
      serving: { title: "It's your turn", text: 'Your ticket has been called.' },
      done: { title: 'All done', text: 'Thanks for coming. See you next time!' },
      cancelled: { title: 'Booking cancelled', text: 'You can book another whenever you like.' },
      missed: { title: 'This time has passed', text: 'You can book another whenever you like.' },
      blocked: {
        title: 'No service on this day',
        text: "The business won't open on this date. Please book another time.",
      },
    },
    duration: (minutes) => `About ${minutes} min`,
    ticket: (code) => `Your ticket is ${code}`,
    ticketHint: 'Follow your turn live',
    addToCalendar: 'Add to my calendar',
    bookAgain: 'Book another time',
    keepLink: 'Keep this link: it lets you check or cancel your booking.',
    cancel: 'Cancel booking',
    cancelTitle: 'Cancel this booking?',
    cancelText: 'The time becomes free for somebody else.',
    cancelConfirm: 'Yes, cancel',
    cancelDismiss: 'Keep booking',
    tooLate: "It's too late to cancel here. Please ask at the counter.",
  },
});
