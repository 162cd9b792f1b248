import type { Schemas } from '../../common/api/types';
import { FakePushSender } from '../fakePush';

/** The near-turn rule. A ticket's id serves as its notify token. */
export class FakeNotices {
  readonly sender = new FakePushSender();
  /** The tickets whose customer has turned notices on. */
  readonly subscribedTicketIds = new Set<string>();
  private readonly sendingTicketIds = new Set<string>();

  constructor(private readonly onSent: (ticketId: string) => void) {}

  /** Starts the due sends, and does not wait for them. The next call retries one that failed. */
  sendDueNotices(tickets: Schemas['Ticket'][], nearTurnThreshold: number): void {
    for (const { id, code, position, nearNotified } of tickets) {
      const isDue = position !== null && position <= nearTurnThreshold && !nearNotified;
      if (isDue && this.subscribedTicketIds.has(id) && !this.sendingTicketIds.has(id)) {
        this.sendingTicketIds.add(id);
        void this.sender
          .send(id, `Sua vez está chegando · ${code}`, 'Fique por perto.')
          .then(
            () => this.onSent(id),
            () => {},
          )
          .finally(() => this.sendingTicketIds.delete(id));
      }
    }
  }
}
