import {
  CalendarCheck,
  CalendarClock,
  CalendarOff,
  CalendarX,
  Check,
  Megaphone,
  Tag,
  Ticket,
} from 'lucide-preact';
import { formatDate, formatTime } from '../../../../common/format';
import { API_BASE_PATH } from '../../api/client';
import type { OwnAppointment } from '../../booking/api';
import { LinkButton } from '../../components/Button';
import { LinkCard } from '../../components/Card';
import { IconRow } from '../../components/IconRow';
import { Page } from '../../components/Page';
import { PrivacyFooter } from '../../components/PrivacyFooter';
import { StatusCard, type StatusCardProps } from '../../components/StatusCard';
import { commonMessages } from '../../i18n/commonMessages';
import { language } from '../../i18n/language';
import { CancelButton } from './CancelButton';
import { messages } from './messages';

type Status = keyof typeof messages.statuses;

const APPEARANCES: Record<Status, Pick<StatusCardProps, 'icon' | 'tone'>> = {
  booked: { icon: CalendarCheck, tone: 'success' },
  checkedIn: { icon: Check, tone: 'success' },
  serving: { icon: Megaphone, tone: 'success' },
  done: { icon: Check, tone: 'success' },
  cancelled: { icon: CalendarX, tone: 'neutral' },
  missed: { icon: CalendarX, tone: 'neutral' },
  blocked: { icon: CalendarOff, tone: 'warning' },
};
const ACTIVE_STATUSES: Status[] = ['booked', 'checkedIn', 'serving'];

function getStatus({ state, ticketState, isDayBlocked, isCancellable }: OwnAppointment): Status {
  if (state === 'cancelled' || state === 'done' || ticketState === 'waiting') {
    return state;
  }
  if (ticketState === 'called' || ticketState === 'inService') {
    return 'serving';
  }
  if (ticketState || !isCancellable) {
    return 'missed';
  }
  return isDayBlocked ? 'blocked' : 'booked';
}

interface AppointmentViewProps {
  appointment: OwnAppointment;
  onChange(): void;
}

export function AppointmentView({ appointment, onChange }: AppointmentViewProps) {
  const { business, start, bookingToken, notifyToken, ticketCode } = appointment;
  const status = getStatus(appointment);
  const isActive = ACTIVE_STATUSES.includes(status);
  const text = messages.statuses[status];
  return (
    <Page
      title={text.title}
      business={business}
      subtitle={commonMessages.queueName(appointment.queueName)}
    >
      <StatusCard {...APPEARANCES[status]} {...text} caption={appointment.customerName}>
        <IconRow
          icon={CalendarClock}
          tone="booking"
          title={formatTime(start, business.timezone)}
          hint={formatDate(start, business.timezone, language)}
        />
        <IconRow
          icon={Tag}
          title={appointment.serviceName}
          hint={messages.duration(appointment.durationMin)}
        />
        {status === 'booked' && (
          <LinkButton href={`${API_BASE_PATH}/public/appointments/${bookingToken}/calendar`}>
            {messages.addToCalendar}
          </LinkButton>
        )}
        {!isActive && (
          <LinkButton href={`/q/${appointment.queueSlug}/book`}>{messages.bookAgain}</LinkButton>
        )}
      </StatusCard>
      {isActive && ticketCode && (
        <LinkCard href={`/t/${notifyToken}`}>
          <IconRow icon={Ticket} title={messages.ticket(ticketCode)} hint={messages.ticketHint} />
        </LinkCard>
      )}
      {appointment.isCancellable && status !== 'missed' && (
        <CancelButton bookingToken={bookingToken} onCancelled={onChange} />
      )}
      <PrivacyFooter note={status === 'booked' ? messages.keepLink : undefined} />
    </Page>
  );
}
