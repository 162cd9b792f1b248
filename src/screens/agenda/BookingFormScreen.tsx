import CalendarX from 'lucide-react-native/icons/calendar-x';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, formatDateTitle, formatTime } from '../../../common/format';
import type { Appointment } from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import { useGetServicesQuery } from '../../api/services';
import {
  Button,
  EmptyState,
  Header,
  QueryState,
  Row,
  RowGroup,
  screenStyles,
  ScrollScreen,
  showToast,
  SkeletonFields,
  Text,
} from '../../components';
import type { StackScreenProps } from '../../navigation/routes';
import { BoardGate } from './BoardGate';
import { BookingForm } from './BookingForm';
import { buildAgendaRoute } from './calendarDates';
import { MissingHours } from './MissingHours';

type ScreenProps = StackScreenProps<'BookingForm'>;

function SkippedDates({ dates, onDone }: { dates: string[]; onDone(): void }) {
  const { t, i18n } = useTranslation();
  return (
    <ScrollScreen
      header={<Header leading="none" title={t('agenda.form.booked')} />}
      footer={
        <Button
          label={t('agenda.skipped.done')}
          size="large"
          style={screenStyles.mainAction}
          onPress={onDone}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('agenda.skipped.title')}
      </Text>
      <Text color="textSecondary">{t('agenda.skipped.message')}</Text>
      <RowGroup>
        {dates.map((date) => (
          <Row
            key={date}
            icon={CalendarX}
            tone="warning"
            label={formatDateTitle(date, i18n.language)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

function BookingFlow({
  board,
  title,
  route,
  navigation,
}: ScreenProps & { board: BoardSnapshot; title: string }) {
  const { t, i18n } = useTranslation();
  const servicesQuery = useGetServicesQuery();
  const services = servicesQuery.currentData;
  const [partialSeries, setPartialSeries] = useState<Appointment | null>(null);
  const isEditing = route.params.appointment !== undefined;
  const { openingHours, timezone } = board.business;

  function closeScreen({ dayKey, start }: Appointment) {
    showToast({
      tone: 'success',
      title: t(isEditing ? 'common.saved' : 'agenda.form.booked'),
      message: `${formatDate(start, timezone, i18n.language, 'short')} · ${formatTime(start, timezone)}`,
    });
    if (isEditing) {
      navigation.goBack();
    } else {
      navigation.popTo('Drawer', buildAgendaRoute(dayKey, board.dayKey));
    }
  }

  if (partialSeries) {
    return (
      <SkippedDates dates={partialSeries.skippedDates} onDone={() => closeScreen(partialSeries)} />
    );
  }
  const header = <Header leading="back" title={title} />;
  if (services && (isEditing || (services.length > 0 && openingHours.length > 0))) {
    return (
      <BookingForm
        {...route.params}
        header={header}
        board={board}
        services={services}
        onSaved={(appointment, scope) =>
          appointment.skippedDates.length > 0 && scope === 'following'
            ? setPartialSeries(appointment)
            : closeScreen(appointment)
        }
      />
    );
  }
  return (
    <ScrollScreen header={header}>
      <QueryState query={servicesQuery} skeleton={<SkeletonFields />}>
        {() =>
          openingHours.length === 0 ? (
            <MissingHours />
          ) : (
            <EmptyState
              icon={Tag}
              title={t('agenda.form.noServicesTitle')}
              message={t('agenda.form.noServicesMessage')}
            />
          )
        }
      </QueryState>
    </ScrollScreen>
  );
}

export function BookingFormScreen(props: ScreenProps) {
  const { t } = useTranslation();
  const title = t(props.route.params.appointment ? 'agenda.form.editTitle' : 'agenda.newBooking');
  return (
    <BoardGate header={<Header leading="back" title={title} />} skeleton={<SkeletonFields />}>
      {(board) => <BookingFlow {...props} board={board} title={title} />}
    </BoardGate>
  );
}
