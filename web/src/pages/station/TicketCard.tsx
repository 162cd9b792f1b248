import { useEffect } from 'preact/hooks';
import { type IssuedTicket, STATION_TICKET_TIMEOUT_MS } from '../../../../common/display';
import { formatWaitRange } from '../../../../common/format';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { messages } from './messages';
import styles from './Station.module.css';

/** Shows the new code, and calls `onDone` on a tap or after a timeout. Memoize `onDone`. */
export function TicketCard({ ticket, onDone }: { ticket: IssuedTicket; onDone(): void }) {
  useEffect(() => {
    const timer = setTimeout(onDone, STATION_TICKET_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onDone]);

  return (
    <Card isHero>
      <div class={styles.ticket} role="alert">
        <h1 class={styles.caption}>
          {messages.yourTicket} · {ticket.queueName}
        </h1>
        <p class={styles.code}>{ticket.code}</p>
        {ticket.position !== null && (
          <p class={styles.position}>{messages.position(ticket.position)}</p>
        )}
        {ticket.estimate && <p>{messages.estimate(formatWaitRange(ticket.estimate))}</p>}
      </div>
      <p class={styles.note}>{messages.instruction}</p>
      <div
        class={styles.countdown}
        style={{ animationDuration: `${STATION_TICKET_TIMEOUT_MS}ms` }}
      />
      <Button onClick={onDone}>{messages.done}</Button>
    </Card>
  );
}
