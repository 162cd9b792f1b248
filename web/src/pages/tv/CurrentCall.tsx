import { ArrowRight } from 'lucide-preact';
import { getDestinationScale, getQueueLabel, type TvSnapshot } from '../../../../common/display';
import { joinDetails } from '../../../../common/format';
import styles from './CurrentCall.module.css';
import { messages } from './messages';

export function CurrentCall({ snapshot }: { snapshot: TvSnapshot }) {
  const { currentCall: call, recentEvents } = snapshot;
  if (!call) {
    return (
      <section class={styles.hero} role="status">
        <p class={styles.welcome}>{messages.welcome}</p>
        <p class={styles.welcomeText}>{messages.welcomeText}</p>
      </section>
    );
  }
  const isCalled = call.state === 'called';
  const caption = joinDetails(
    isCalled ? messages.callingNow : messages.inService,
    getQueueLabel(snapshot, call.queueName),
  );
  // A new key restarts the animation, for a repeated call too.
  const animationKey = recentEvents[recentEvents.length - 1]?.sequence;
  return (
    <section class={styles.hero} role="status">
      <p class={styles.caption}>{caption}</p>
      <p key={animationKey} class={isCalled ? `${styles.code} ${styles.pulse}` : styles.code}>
        {call.code}
      </p>
      <p class={styles.destination} style={{ '--scale': getDestinationScale(call) }}>
        {call.name && <span class={styles.name}>{call.name}</span>}
        <ArrowRight class={styles.arrow} />
        <span class={styles.servicePoint}>{call.servicePointName}</span>
      </p>
    </section>
  );
}
