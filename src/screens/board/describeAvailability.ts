import { formatDate, formatTime, getDayOffset } from '../../../common/format';
import type { BoardSnapshot } from '../../api/board';
import { i18n } from '../../i18n';

interface AvailabilityContext extends Pick<BoardSnapshot, 'availability' | 'serverTime'> {
  business: { timezone: string };
}

/** Such as "Aberto até 19:00" or "Abre amanhã às 09:00". */
export function describeAvailability({
  availability,
  business,
  serverTime,
}: AvailabilityContext): string {
  const { status, closesAt, resumesAt, nextOpeningAt } = availability;
  const { timezone } = business;

  if (resumesAt) {
    return i18n.t('board.availability.lunch', { time: formatTime(resumesAt, timezone) });
  }
  if (closesAt) {
    return i18n.t('board.availability.openUntil', { time: formatTime(closesAt, timezone) });
  }
  if (!nextOpeningAt) {
    return i18n.t(status === 'open' ? 'board.availability.open' : 'board.availability.closed');
  }
  const time = formatTime(nextOpeningAt, timezone);
  switch (getDayOffset(nextOpeningAt, serverTime, timezone)) {
    case 0:
      return i18n.t('board.availability.opensToday', { time });
    case 1:
      return i18n.t('board.availability.opensTomorrow', { time });
    default: {
      const date = formatDate(nextOpeningAt, timezone, i18n.language, 'short');
      return i18n.t('board.availability.opensLater', { date, time });
    }
  }
}
