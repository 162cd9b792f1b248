import { CalendarOff, CirclePause, Moon, Users, Utensils } from 'lucide-preact';
import { formatTime, type Instant } from '../../../common/format';
import { Banner } from '../components/Banner';
import { StatusCard } from '../components/StatusCard';
import { formatDayAndTime } from '../i18n/formatDayAndTime';
import { queueMessages } from './messages';
import type { PublicQueue } from './useQueueStream';

type QueueAvailability = Pick<PublicQueue, 'availability' | 'business'>;

const REFUSAL_ICONS = {
  day_blocked: CalendarOff,
  outside_opening_hours: Moon,
  queue_paused: CirclePause,
  queue_full: Users,
};

/** Says why the queue takes no ticket, and when it opens. Renders nothing for an open queue. */
export function ClosedQueueCard({ queue, now }: { queue: QueueAvailability; now: Instant }) {
  const { status, nextOpeningAt } = queue.availability;
  if (status === 'open') {
    return null;
  }
  const { title, text } = queueMessages.refusals[status];
  const opening = nextOpeningAt && formatDayAndTime(nextOpeningAt, now, queue.business.timezone);
  return (
    <StatusCard
      icon={REFUSAL_ICONS[status]}
      title={title}
      text={opening ? queueMessages.nextOpening(opening) : text}
    />
  );
}

/** Says when service resumes. Renders nothing outside the lunch break. */
export function LunchBanner({ queue }: { queue: QueueAvailability }) {
  const { resumesAt } = queue.availability;
  return resumesAt ? (
    <Banner tone="warning" icon={Utensils}>
      {queueMessages.lunch(formatTime(resumesAt, queue.business.timezone))}
    </Banner>
  ) : null;
}
