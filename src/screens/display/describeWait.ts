import type { StationQueue, StationSnapshot } from '../../../common/display';
import { formatWaitRange } from '../../../common/format';
import { i18n } from '../../i18n';
import { describeAvailability } from '../board/describeAvailability';

/** The next opening or the end of lunch if one applies, or else the wait estimate. */
export function describeWait(
  { business, serverTime }: Pick<StationSnapshot, 'business' | 'serverTime'>,
  { availability, estimate }: StationQueue,
): string | undefined {
  if (availability.nextOpeningAt || availability.resumesAt) {
    return describeAvailability({ availability, business, serverTime });
  }
  return availability.status === 'open' && estimate
    ? i18n.t('display.estimate', { range: formatWaitRange(estimate) })
    : undefined;
}
