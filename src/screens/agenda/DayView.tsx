import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { AgendaDay } from '../../api/appointments';
import type { BoardSnapshot } from '../../api/board';
import { EmptyState, Notice, PullToRefresh, screenStyles } from '../../components';
import { spacing } from '../../theme';
import { DayTimeline } from './DayTimeline';
import { MissingHours } from './MissingHours';
import { useUnblockButton } from './useUnblockButton';

export interface DayViewProps {
  day: AgendaDay;
  board: BoardSnapshot;
  onOpenAppointment(appointmentId: string): void;
  onRefresh(): unknown;
}

function ClosedDay({ day: { blockedDay }, board }: DayViewProps) {
  const { t } = useTranslation();
  const unblockButton = useUnblockButton(blockedDay?.id);
  if (blockedDay) {
    return (
      <EmptyState
        icon={CalendarOff}
        tone="warning"
        title={t('agenda.blocked.title')}
        message={blockedDay.reason || t('agenda.blocked.message')}
        action={unblockButton}
      />
    );
  }
  if (board.business.openingHours.length === 0) {
    return <MissingHours />;
  }
  return (
    <EmptyState
      icon={Moon}
      title={t('agenda.closedDay.title')}
      message={t('agenda.closedDay.message')}
    />
  );
}

export function DayView(props: DayViewProps) {
  const { t } = useTranslation();
  const { hours, blockedDay, appointments } = props.day;
  const count = appointments.length;
  const isClosed = !hours || !!blockedDay;

  if (isClosed && count === 0) {
    return (
      <ScrollView
        contentContainerStyle={screenStyles.content}
        refreshControl={<PullToRefresh onRefresh={props.onRefresh} />}
      >
        <ClosedDay {...props} />
      </ScrollView>
    );
  }
  const closure = t(blockedDay ? 'agenda.blocked.title' : 'agenda.closedDay.title');
  return (
    <>
      {isClosed && (
        <View style={styles.notice}>
          <Notice
            tone="warning"
            icon={CalendarOff}
            message={`${closure}. ${t('agenda.blocked.bookings', { count })}`}
          />
        </View>
      )}
      {count === 0 && (
        <View style={styles.notice}>
          <Notice tone="neutral" icon={CalendarPlus} message={t('agenda.emptyDay')} />
        </View>
      )}
      <DayTimeline {...props} isBookable={!isClosed} />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
