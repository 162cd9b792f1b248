import type { TFunction } from 'i18next';

import type { Ticket } from '../../api/tickets';

/** Such as "Pessoa idosa · Balcão" or "Avisado no celular". */
export function describeTicket(ticket: Ticket, t: TFunction): string {
  if (ticket.state === 'waiting' && ticket.checkedInAt) {
    return t('board.checkedIn');
  }
  const origin = ticket.nearNotified ? t('board.notified') : t(`board.sources.${ticket.source}`);
  return ticket.priorityReason
    ? `${t(`board.priorityReasons.${ticket.priorityReason}`)} · ${origin}`
    : origin;
}
