import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/formErrors';
import {
  getTicketReference,
  transitionTicketWrite,
  useCallNextMutation,
  useCallTicketMutation,
  useRecallTicketMutation,
  type Ticket,
  type TicketTransition,
} from '../../api/tickets';
import { showToast } from '../../components';
import { useIsOffline, useServerClock } from '../../features/connection';
import { useOutboxWrite, usePendingEntries } from '../../features/outbox';

export type TicketAction = TicketTransition | 'call' | 'recall';

/** A transition that took a ticket off the screen or to the end of its list. */
export interface Dismissal {
  transition: 'noshow' | 'gaveup' | 'skip';
  /** The ticket after the transition, whose version an undo must send. */
  ticket: Ticket;
  occurredAt: number;
}

export interface TicketActions {
  lastDismissal: Dismissal | null;
  /** True offline, and while an earlier action on the ticket waits in the outbox. */
  isLocked(ticket: Ticket): boolean;
  callNext(queueId: string): Promise<void>;
  runAction(action: TicketAction, ticket: Ticket): Promise<void>;
}

async function reportFailure(request: Promise<unknown>): Promise<void> {
  try {
    await request;
  } catch (error) {
    showToast({ tone: 'warning', title: getErrorMessage(error) });
  }
}

/**
 * The actions never reject: they show a failure in a toast. Calls need `servicePointId`.
 * With `requestPayment`, Finish calls it and leaves the ticket in service.
 */
export function useTicketActions(
  servicePointId: string | undefined,
  requestPayment?: (ticketId: string) => void,
): TicketActions {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const getServerTime = useServerClock();
  const [callNext] = useCallNextMutation();
  const [callTicket] = useCallTicketMutation();
  const [recallTicket] = useRecallTicketMutation();
  const submitTransition = useOutboxWrite(transitionTicketWrite);
  const pendingTransitions = usePendingEntries(transitionTicketWrite);
  const [lastDismissal, setLastDismissal] = useState<Dismissal | null>(null);

  async function applyTransition(transition: TicketTransition, ticket: Ticket): Promise<void> {
    const title = `${t(`board.actions.${transition}`)} · ${ticket.code} ${ticket.name}`;
    const outcome = await submitTransition({ ...getTicketReference(ticket), transition }, title);
    const isDismissal = transition === 'noshow' || transition === 'gaveup' || transition === 'skip';
    if (isDismissal && outcome.status === 'sent') {
      setLastDismissal({ transition, ticket: outcome.data, occurredAt: getServerTime() });
    }
  }

  async function sendAction(action: TicketAction, ticket: Ticket): Promise<void> {
    setLastDismissal((dismissal) => (dismissal?.ticket.id === ticket.id ? null : dismissal));
    if (action === 'recall') {
      await recallTicket(getTicketReference(ticket)).unwrap();
    } else if (action === 'finish' && requestPayment) {
      requestPayment(ticket.id);
    } else if (action !== 'call') {
      await applyTransition(action, ticket);
    } else if (servicePointId) {
      await callTicket({ ...getTicketReference(ticket), servicePointId }).unwrap();
    }
  }

  return {
    lastDismissal,
    isLocked: (ticket) =>
      isOffline || pendingTransitions.some(({ args }) => args.ticketId === ticket.id),
    async callNext(queueId) {
      if (servicePointId) {
        await reportFailure(callNext({ queueId, servicePointId }).unwrap());
      }
    },
    runAction: (action, ticket) => reportFailure(sendAction(action, ticket)),
  };
}
