import { formatWaitBounds, isLongWait } from '../../../../common/format';
import { Card } from '../../components/Card';
import type { OwnTicket } from '../../queue/savedTickets';
import { messages } from './messages';
import styles from './PositionCard.module.css';

export function PositionCard({ ticket, isNear }: { ticket: OwnTicket; isNear: boolean }) {
  const { code, name, position, estimate } = ticket;
  const currentStepIndex = isNear ? 1 : 0;
  return (
    <Card isHero>
      <div class={styles.ticket}>
        <p class={styles.label}>{messages.yourTicket(name)}</p>
        <h1 class={styles.code}>{code}</h1>
      </div>
      <div class={styles.figures}>
        <p aria-live="polite" aria-atomic="true">
          {position ? (
            <>
              <strong class={styles.position}>{position}</strong>{' '}
              <span class={styles.label}>{messages.peopleAhead(position)}</span>
            </>
          ) : (
            <strong class={styles.next}>{messages.youAreNext}</strong>
          )}
        </p>
        {estimate && (
          <p>
            <strong class={styles.estimate}>{formatWaitBounds(estimate)}</strong>{' '}
            <span class={styles.label}>
              {isLongWait(estimate) ? messages.waitHours : messages.waitMinutes}
            </span>
          </p>
        )}
      </div>
      <ol class={styles.steps}>
        {messages.steps.map((step, index) => (
          <li
            key={step}
            class={index <= currentStepIndex ? styles.reached : undefined}
            aria-current={index === currentStepIndex && 'step'}
          >
            {step}
          </li>
        ))}
      </ol>
    </Card>
  );
}
