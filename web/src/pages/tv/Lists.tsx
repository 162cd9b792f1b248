import {
  describeRecentCall,
  getQueueLabel,
  getRecentCallLayout,
  isPriorityCode,
  type TvCall,
  type TvQueue,
  type TvSnapshot,
} from '../../../../common/display';
import { formatTime } from '../../../../common/format';
import styles from './Cards.module.css';
import { messages } from './messages';

export function NextTickets({ snapshot, queue }: { snapshot: TvSnapshot; queue?: TvQueue }) {
  const tickets = queue?.nextTickets ?? [];
  const remainingCount = (queue?.waitingCount ?? 0) - tickets.length;
  const queueLabel = queue && getQueueLabel(snapshot, queue.name);
  return (
    <section class={`${styles.card} ${styles.next}`}>
      <h2 class={styles.title}>
        {messages.next}
        {queueLabel && <span class={styles.queueName}> · {queueLabel}</span>}
      </h2>
      <ol class={styles.list} aria-label={messages.next}>
        {tickets.map(({ id, code, name }) => (
          <li key={id} class={styles.row}>
            <b class={isPriorityCode(code) ? styles.priority : undefined}>{code}</b> {name}
          </li>
        ))}
      </ol>
      {tickets.length === 0 ? (
        <p class={styles.empty}>{messages.nobodyWaiting}</p>
      ) : (
        remainingCount > 0 && <p class={styles.hint}>{messages.moreWaiting(remainingCount)}</p>
      )}
    </section>
  );
}

export function Bookings({ snapshot }: { snapshot: TvSnapshot }) {
  return snapshot.bookings.length === 0 ? null : (
    <section class={`${styles.card} ${styles.bookings}`}>
      <h2 class={styles.title}>{messages.bookings}</h2>
      <ol class={styles.list} aria-label={messages.bookings}>
        {snapshot.bookings.map(({ id, start, name, queueName }) => (
          <li key={id} class={styles.row}>
            <b>{formatTime(start, snapshot.business.timezone)}</b> {name ?? queueName}
          </li>
        ))}
      </ol>
    </section>
  );
}

function RecentCall({ snapshot, call }: { snapshot: TvSnapshot; call: TvCall }) {
  const { fontScale, lineCount } = getRecentCallLayout(call, innerWidth > innerHeight);
  return (
    <li class={styles.row}>
      <b>{call.code}</b>{' '}
      <span
        class={lineCount > 1 ? styles.wrappedText : styles.singleLineText}
        style={{ fontSize: `${fontScale}em`, '--line-count': lineCount }}
      >
        {describeRecentCall(snapshot, call)}
      </span>
    </li>
  );
}

export function RecentCalls({ snapshot }: { snapshot: TvSnapshot }) {
  return (
    <section class={`${styles.card} ${styles.recent}`}>
      <h2 class={styles.title}>{messages.recentCalls}</h2>
      <ol class={styles.list} aria-label={messages.recentCalls}>
        {snapshot.recentCalls.map((call) => (
          <RecentCall key={call.id} snapshot={snapshot} call={call} />
        ))}
      </ol>
      {snapshot.recentCalls.length === 0 && <p class={styles.empty}>{messages.noRecentCalls}</p>}
    </section>
  );
}
