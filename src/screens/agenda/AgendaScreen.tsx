import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useGetAgendaQuery } from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import {
  Button,
  Header,
  IconButton,
  QueryPlaceholder,
  Screen,
  screenStyles,
  SkeletonBlock,
} from '../../components';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import type { DrawerParamList } from '../../navigation/routes';
import { AgendaHeader, type AgendaView } from './AgendaHeader';
import { BoardGate } from './BoardGate';
import { buildAgendaRoute, getWeekRange } from './calendarDates';
import { DayView } from './DayView';
import { useAppointmentSheet } from './useAppointmentSheet';
import { WeekBar } from './WeekBar';
import { WeekList } from './WeekList';

const SKELETON = [52, 78, 52, 104, 52].map((height, index) => (
  <SkeletonBlock key={index} height={height} />
));

function Agenda({ board }: { board: BoardSnapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute<RouteProp<DrawerParamList, 'Agenda'>>();
  const date = params?.date ?? board.dayKey;
  const [view, setView] = useState<AgendaView>('day');

  const agendaQuery = useGetAgendaQuery(getWeekRange(date));
  useRefetchOnBusinessChange(agendaQuery.refetch);
  const days = agendaQuery.currentData;
  const day = days?.find((candidate) => candidate.date === date);
  const { openAppointment, appointmentSheet } = useAppointmentSheet(days, board);

  const selectDate = (newDate: string) =>
    navigation.navigate('Drawer', buildAgendaRoute(newDate, board.dayKey));
  const showDay = (newDate: string) => {
    selectDate(newDate);
    setView('day');
  };
  const listProps = {
    board,
    onOpenAppointment: openAppointment,
    onRefresh: agendaQuery.refetch,
  };

  return (
    <Screen
      header={
        <AgendaHeader
          date={date}
          today={board.dayKey}
          days={days}
          view={view}
          onChangeView={setView}
          onSelectDate={showDay}
        />
      }
      footer={
        <>
          <IconButton
            icon={CalendarOff}
            label={t('agenda.settings.title')}
            variant="outline"
            size="large"
            onPress={() => navigation.navigate('BlockedDays')}
          />
          <Button
            label={t('agenda.newBooking')}
            icon={Plus}
            size="large"
            style={screenStyles.mainAction}
            onPress={() => navigation.navigate('BookingForm', { date })}
          />
        </>
      }
    >
      <WeekBar date={date} today={board.dayKey} onSelectDate={selectDate} />
      {!days && (
        <ScrollView contentContainerStyle={screenStyles.content}>
          <QueryPlaceholder query={agendaQuery} skeleton={SKELETON} />
        </ScrollView>
      )}
      {view === 'day' && day && <DayView key={date} day={day} {...listProps} />}
      {view === 'week' && days && <WeekList days={days} onSelectDate={showDay} {...listProps} />}
      {appointmentSheet}
    </Screen>
  );
}

export function AgendaScreen() {
  const { t } = useTranslation();
  return (
    <BoardGate header={<Header leading="menu" title={t('agenda.title')} />}>
      {(board) => <Agenda board={board} />}
    </BoardGate>
  );
}
