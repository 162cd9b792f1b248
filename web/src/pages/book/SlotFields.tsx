import { CalendarOff } from 'lucide-preact';
import { formatTime } from '../../../../common/format';
import { formatMoney } from '../../../../common/money';
import type { BookingDay } from '../../booking/api';
import { Banner } from '../../components/Banner';
import { ChoiceField } from '../../components/Fields';
import { commonMessages } from '../../i18n/commonMessages';
import { describeError } from '../../i18n/describeError';
import { language } from '../../i18n/language';
import { messages } from './messages';
import styles from './SlotFields.module.css';
import type { SlotChoice } from './useSlotChoice';

function DayLabel({ day, isToday }: { day: BookingDay; isToday: boolean }) {
  const formatPart = (options: Intl.DateTimeFormatOptions) =>
    new Date(day.date)
      .toLocaleDateString(language, { ...options, timeZone: 'UTC' })
      .replace('.', '');
  return (
    <span class={styles.day}>
      <small>{isToday ? commonMessages.today : formatPart({ weekday: 'short' })}</small>{' '}
      <strong>{formatPart({ day: 'numeric' })}</strong>{' '}
      <small>{formatPart({ month: 'short' })}</small>
    </span>
  );
}

interface SlotFieldsProps {
  choice: SlotChoice;
  timeZone: string;
  timeError?: string;
}

function TimeField({ choice, timeZone, timeError }: SlotFieldsProps) {
  const { starts, loadError, date } = choice;
  if (!starts) {
    return loadError ? (
      <Banner tone="danger">{describeError(loadError)}</Banner>
    ) : (
      <div class={styles.skeleton} role="status" aria-label={commonMessages.loading} />
    );
  }
  if (starts.length === 0) {
    return (
      <Banner tone="warning" icon={CalendarOff}>
        {date ? messages.noSlots : messages.noDays}
      </Banner>
    );
  }
  const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const now = Date.now();
  const isOtherZone = formatTime(now, timeZone) !== formatTime(now, deviceTimeZone);
  return (
    <ChoiceField
      label={messages.time}
      layoutClass={styles.times}
      options={starts.map((start) => ({ value: start, label: formatTime(start, timeZone) }))}
      value={choice.start}
      onChange={choice.chooseStart}
      hint={isOtherZone ? messages.localTime : undefined}
      error={timeError}
    />
  );
}

export function SlotFields(props: SlotFieldsProps) {
  const { choice } = props;
  return (
    <>
      <ChoiceField
        label={messages.service}
        layoutClass={styles.services}
        options={choice.services.map(({ id, name, durationMin, priceCents }) => ({
          value: id,
          label: (
            <span class={styles.service}>
              <span>
                {name} <small>{durationMin} min</small>
              </span>
              {priceCents > 0 && <span>{formatMoney(priceCents)}</span>}
            </span>
          ),
        }))}
        value={choice.serviceId}
        onChange={choice.chooseService}
      />
      <ChoiceField
        label={messages.day}
        layoutClass={styles.days}
        options={choice.days.map((day, index) => ({
          value: day.date,
          label: <DayLabel day={day} isToday={index === 0} />,
          isDisabled: day.status !== 'available',
        }))}
        value={choice.date}
        onChange={choice.chooseDate}
      />
      <TimeField {...props} />
    </>
  );
}
