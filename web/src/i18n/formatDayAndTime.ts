import { formatDate, formatTime, getDayOffset, type Instant } from '../../../common/format';
import { commonMessages } from './commonMessages';
import { language } from './language';

/** Returns text such as "amanhã, às 09:00" or "segunda-feira, 11 de janeiro, às 09:00". */
export function formatDayAndTime(instant: Instant, now: Instant, timeZone: string): string {
  const relativeDays = [commonMessages.today, commonMessages.tomorrow];
  const day =
    relativeDays[getDayOffset(instant, now, timeZone)] ?? formatDate(instant, timeZone, language);
  return commonMessages.dayAndTime(day, formatTime(instant, timeZone));
}
