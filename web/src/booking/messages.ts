import { defineMessages } from '../i18n/language';

/** Text about bookings that several pages show. */
export const bookingMessages = defineMessages({
  'pt-BR': {
    invitation: 'Prefere marcar horário?',
    nextSlot: (dayAndTime: string) => `Próximo livre: ${dayAndTime}`,
    savedBooking: 'Horário marcado neste celular',
    closedTitle: 'Agendamento indisponível',
    closedText: 'Este estabelecimento não está marcando horários pela internet agora.',
    joinQueue: 'Ver a fila',
  },
  en: {
    invitation: 'Rather book a time?',
    nextSlot: (dayAndTime) => `Next free: ${dayAndTime}`,
    savedBooking: 'Booking on this phone',
    closedTitle: 'Booking unavailable',
    closedText: "This business isn't taking online bookings right now.",
    joinQueue: 'See the queue',
  },
});
