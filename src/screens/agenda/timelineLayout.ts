import { HOUR_MS, MINUTE_MS } from '../../../common/durations';
import { formatTime } from '../../../common/format';
import type { AgendaDay, Appointment } from '../../api/appointments';

/** Slots start this often, so a shorter booking has this much room on the timeline. */
const SLOT_MINUTES = 15;
const MIN_BLOCK_HEIGHT = 52;
const MIN_MINUTE_HEIGHT = 1.75;

type Booking = Pick<Appointment, 'start' | 'end' | 'durationMin'>;

export interface Placement<Item> {
  appointment: Item;
  columnIndex: number;
  columnCount: number;
}

export function getBlockMinutes({ durationMin }: Booking): number {
  return Math.max(durationMin, SLOT_MINUTES);
}

/** The height of one minute at which the day's shortest booking still fits its two lines. */
export function getMinuteHeight(appointments: Booking[]): number {
  const heights = appointments.map((booking) => MIN_BLOCK_HEIGHT / getBlockMinutes(booking));
  return Math.max(MIN_MINUTE_HEIGHT, ...heights);
}

/** The start of each hour that the day's opening hours or bookings touch, in epoch milliseconds. */
export function listHourStarts({ hours, appointments }: AgendaDay, timeZone: string): number[] {
  const intervals = hours ? [hours, ...appointments] : appointments;
  const firstTime = Math.min(...intervals.map(({ start }) => Date.parse(start)));
  const lastTime = Math.max(...intervals.map(({ end }) => Date.parse(end)));
  // luxon's named zones are unreliable in React Native, and this agrees with the hour labels.
  const localMinute = Number(formatTime(firstTime, timeZone).slice(-2));
  const firstHour = (Math.floor(firstTime / MINUTE_MS) - localMinute) * MINUTE_MS;
  const hourCount = Math.ceil((lastTime - firstHour) / HOUR_MS);
  return Array.from({ length: hourCount }, (_, index) => firstHour + index * HOUR_MS);
}

/** The start of the current or next booking, in epoch milliseconds. Expects them by start time. */
export function findUpcomingStart(appointments: Booking[], now: number): number | undefined {
  const booking = appointments.find(({ end }) => Date.parse(end) > now);
  return booking && Date.parse(booking.start);
}

/** Puts simultaneous bookings, of different queues, side by side. Expects them by start time. */
export function assignColumns<Item extends Booking>(appointments: Item[]): Placement<Item>[] {
  const placements: Placement<Item>[] = [];
  let cluster: Placement<Item>[] = [];
  let columnEndTimes: number[] = [];

  for (const appointment of appointments) {
    const startTime = Date.parse(appointment.start);
    if (columnEndTimes.every((endTime) => endTime <= startTime)) {
      cluster = [];
      columnEndTimes = [];
    }
    const freeIndex = columnEndTimes.findIndex((endTime) => endTime <= startTime);
    const columnIndex = freeIndex === -1 ? columnEndTimes.length : freeIndex;
    columnEndTimes[columnIndex] = Date.parse(appointment.end);

    const placement = { appointment, columnIndex, columnCount: 0 };
    placements.push(placement);
    cluster.push(placement);
    for (const member of cluster) {
      member.columnCount = columnEndTimes.length;
    }
  }
  return placements;
}
