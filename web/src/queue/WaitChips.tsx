import { Clock, Users } from 'lucide-preact';
import { formatWaitRange } from '../../../common/format';
import { queueMessages } from './messages';
import type { PublicQueue } from './useQueueStream';
import styles from './WaitChips.module.css';

/** How many people wait, and the estimate for somebody who joins now. */
export function WaitChips({ queue }: { queue: Pick<PublicQueue, 'waitingCount' | 'estimate'> }) {
  return (
    <>
      <span class={styles.chip}>
        <Users size={14} /> {queueMessages.waitingCount(queue.waitingCount)}
      </span>
      {queue.estimate && (
        <span class={styles.chip}>
          <Clock size={14} /> {formatWaitRange(queue.estimate)}
        </span>
      )}
    </>
  );
}
