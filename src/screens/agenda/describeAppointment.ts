import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Link from 'lucide-react-native/icons/link';
import Repeat from 'lucide-react-native/icons/repeat';
import UserX from 'lucide-react-native/icons/user-x';

import { formatTime, joinDetails } from '../../../common/format';
import type { Appointment } from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import type { IconComponent } from '../../components';
import { i18n } from '../../i18n';
import type { Tone } from '../../theme';

const STATUS_TONES = {
  done: 'success',
  inService: 'brand',
  called: 'brand',
  checkedIn: 'brand',
  noShow: 'neutral',
  gaveUp: 'neutral',
  link: 'booking',
} satisfies Record<string, Tone>;

type Status = keyof typeof STATUS_TONES;

function getStatus({ state, ticketState, source }: Appointment): Status | undefined {
  if (ticketState && ticketState !== 'waiting' && ticketState !== 'cancelled') {
    return ticketState;
  }
  if (state === 'checkedIn') {
    return state;
  }
  return source === 'link' ? source : undefined;
}

export function getAppearance(appointment: Appointment): { tone: Tone; icon: IconComponent } {
  const status = getStatus(appointment);
  const tone = status ? STATUS_TONES[status] : 'info';
  if (status === 'done') {
    return { tone, icon: Check };
  }
  if (status === 'noShow' || status === 'gaveUp') {
    return { tone, icon: UserX };
  }
  if (appointment.recurrence) {
    return { tone, icon: Repeat };
  }
  return { tone, icon: appointment.source === 'link' ? Link : Clock };
}

export function getCustomerName({ customerName }: Appointment): string {
  return customerName || i18n.t('agenda.erasedName');
}

/** Such as "14:00 · Corte · já chegou". The queue is named when the service doesn't imply it. */
export function describeAppointment(appointment: Appointment, board: BoardSnapshot): string {
  const { start, serviceName, queueName } = appointment;
  const status = getStatus(appointment);
  return joinDetails(
    formatTime(start, board.business.timezone),
    serviceName,
    status && i18n.t(`agenda.statuses.${status}`),
    board.queues.length > 1 && !serviceName.includes(queueName) && queueName,
  );
}

export function describeRecurrence(dayCount: Appointment['recurrence']): string {
  if (!dayCount) {
    return i18n.t('agenda.recurrence.none');
  }
  return dayCount === 7
    ? i18n.t('agenda.recurrence.weekly')
    : i18n.t('agenda.recurrence.interval', { dayCount });
}

/** Whether the customer is at a service point or was served, which fixes the booked time. */
export function hasBeenCalled({ ticketState }: Appointment): boolean {
  return ticketState === 'called' || ticketState === 'inService' || ticketState === 'done';
}
