import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatDateTitle } from '../../../common/format';
import { useGetBlockedDaysQuery, type BlockedDay } from '../../api/blockedDays';
import type { BoardSnapshot } from '../../api/board';
import {
  Button,
  EmptyState,
  Header,
  PullToRefresh,
  QueryState,
  Row,
  RowGroup,
  Screen,
  screenStyles,
  SectionLabel,
  Text,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { spacing } from '../../theme';
import { AgendaSettingsRows } from './AgendaSettingsRows';
import { AppointmentRow } from './AppointmentRow';
import { BoardGate } from './BoardGate';
import { describeAppointment } from './describeAppointment';
import { useAppointmentSheet } from './useAppointmentSheet';
import { useUnblockButton } from './useUnblockButton';

interface BlockedDayCardProps {
  blockedDay: BlockedDay;
  board: BoardSnapshot;
  onOpenAppointment(appointmentId: string): void;
}

function BlockedDayCard({ blockedDay, board, onOpenAppointment }: BlockedDayCardProps) {
  const { t, i18n } = useTranslation();
  const { id, date, reason, appointments } = blockedDay;
  const unblockButton = useUnblockButton(id);
  return (
    <RowGroup>
      <Row
        label={formatDateTitle(date, i18n.language, 'short')}
        hint={reason || undefined}
        trailing={unblockButton && <Button variant="link" {...unblockButton} />}
      />
      {appointments.length > 0 && (
        <Text variant="label" color="warning" style={styles.warning}>
          {t('agenda.blocked.bookings', { count: appointments.length })}
        </Text>
      )}
      {appointments.map((appointment) => (
        <AppointmentRow
          key={appointment.id}
          appointment={appointment}
          details={describeAppointment(appointment, board)}
          onPress={onOpenAppointment}
        />
      ))}
    </RowGroup>
  );
}

function BlockedDays({ board }: { board: BoardSnapshot }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useAccount();
  const query = useGetBlockedDaysQuery();
  useRefetchOnBusinessChange(query.refetch);
  const { openAppointment, appointmentSheet } = useAppointmentSheet(query.currentData, board);

  return (
    <Screen
      header={<Header leading="back" title={t('agenda.settings.title')} />}
      footer={
        isOwner && (
          <Button
            label={t('agenda.blocked.block')}
            icon={CalendarOff}
            size="large"
            style={screenStyles.mainAction}
            onPress={() => navigation.navigate('BlockDay', { today: board.dayKey })}
          />
        )
      }
    >
      <FlatList
        data={query.currentData}
        contentContainerStyle={[screenStyles.content, styles.list]}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <AgendaSettingsRows isOwner={isOwner} />
            <SectionLabel label={t('agenda.blocked.section')} />
          </View>
        }
        ListEmptyComponent={
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon={CalendarCheck}
                title={t('agenda.blocked.emptyTitle')}
                message={t('agenda.blocked.emptyMessage')}
              />
            )}
          </QueryState>
        }
        renderItem={({ item }) => (
          <BlockedDayCard blockedDay={item} board={board} onOpenAppointment={openAppointment} />
        )}
      />
      {appointmentSheet}
    </Screen>
  );
}

export function BlockedDaysScreen() {
  const { t } = useTranslation();
  return (
    <BoardGate header={<Header leading="back" title={t('agenda.settings.title')} />}>
      {(board) => <BlockedDays board={board} />}
    </BoardGate>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  listHeader: { gap: spacing.xxl },
  warning: { paddingHorizontal: 14, paddingVertical: spacing.md },
});
