import { useMemo } from 'preact/hooks';
import { encode } from 'uqr';
import { getQueueLabel, type TvQueue, type TvSnapshot } from '../../../../common/display';
import { formatTime, formatWaitRange } from '../../../../common/format';
import { formatDayAndTime } from '../../i18n/formatDayAndTime';
import { queueMessages } from '../../queue/messages';
import styles from './Cards.module.css';
import { messages } from './messages';

function QrCode({ text, label }: { text: string; label: string }) {
  const { size, path } = useMemo(() => {
    const qrCode = encode(text, { border: 3 });
    const modules = qrCode.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { size: qrCode.size, path: modules.join('') };
  }, [text]);
  return (
    <svg class={styles.qrCode} viewBox={`0 0 ${size} ${size}`} role="img" aria-label={label}>
      <path d={path} />
    </svg>
  );
}

function describeWait({ serverTime, business }: TvSnapshot, { availability, estimate }: TvQueue) {
  const { status, nextOpeningAt, resumesAt } = availability;
  if (nextOpeningAt) {
    return queueMessages.nextOpening(
      formatDayAndTime(nextOpeningAt, serverTime, business.timezone),
    );
  }
  if (resumesAt) {
    return messages.lunch(formatTime(resumesAt, business.timezone));
  }
  return status === 'open' && estimate && messages.estimate(formatWaitRange(estimate));
}

/** The queue's QR code and wait, or the reason why it takes no tickets. */
export function JoinCard({ snapshot, queue }: { snapshot: TvSnapshot; queue: TvQueue }) {
  const { status } = queue.availability;
  const queueLabel = getQueueLabel(snapshot, queue.name);
  return (
    <section class={`${styles.card} ${styles.join}`}>
      {status === 'open' && <QrCode text={queue.publicUrl} label={messages.qrCode(queue.name)} />}
      <div class={styles.joinText}>
        {queueLabel && <p class={`${styles.title} ${styles.queueName}`}>{queueLabel}</p>}
        <h2 class={styles.joinTitle}>
          {status === 'open' ? messages.join : queueMessages.refusals[status].title}
        </h2>
        <p class={styles.hint}>{describeWait(snapshot, queue)}</p>
      </div>
    </section>
  );
}
