import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { formatDateTitle } from '../../../common/format';
import type { AgendaDay } from '../../api/appointments';
import {
  Badge,
  GroupedListItem,
  PullToRefresh,
  screenStyles,
  Text,
  Touchable,
} from '../../components';
import { sizes, spacing } from '../../theme';
import { AppointmentRow } from './AppointmentRow';
import type { DayViewProps } from './DayView';
import { describeAppointment } from './describeAppointment';

interface DayHeadingProps {
  day: AgendaDay;
  isToday: boolean;
  onPress(): void;
}

function DayHeading({ day, isToday, onPress }: DayHeadingProps) {
  const { t, i18n } = useTranslation();
  const count = day.appointments.length;
  const dateColor = count > 0 ? 'text' : 'textSecondary';
  return (
    <View style={styles.day}>
      <GroupedListItem isFirst isLast={count === 0}>
        <Touchable style={styles.heading} onPress={onPress}>
          <Text variant="row" color={isToday ? 'brand' : dateColor} style={styles.date}>
            {formatDateTitle(day.date, i18n.language, 'short')}
            {isToday && ` · ${t('agenda.today')}`}
          </Text>
          {day.blockedDay ? (
            <Badge tone="warning" label={t('agenda.blocked.title')} />
          ) : (
            <Text variant="hint" color="textSecondary">
              {day.hours || count > 0
                ? t('agenda.bookingCount', { count })
                : t('agenda.closedDay.title')}
            </Text>
          )}
        </Touchable>
      </GroupedListItem>
    </View>
  );
}

interface WeekListProps extends Omit<DayViewProps, 'day'> {
  days: AgendaDay[];
  onSelectDate(date: string): void;
}

export function WeekList({
  days,
  board,
  onOpenAppointment,
  onSelectDate,
  onRefresh,
}: WeekListProps) {
  return (
    <SectionList
      sections={days.map((day) => ({ key: day.date, day, data: day.appointments }))}
      stickySectionHeadersEnabled={false}
      initialNumToRender={30}
      contentContainerStyle={[screenStyles.content, styles.list]}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      renderSectionHeader={({ section: { day } }) => (
        <DayHeading
          day={day}
          isToday={day.date === board.dayKey}
          onPress={() => onSelectDate(day.date)}
        />
      )}
      renderItem={({ item, index, section }) => (
        <GroupedListItem isFirst={false} isLast={index === section.data.length - 1}>
          <AppointmentRow
            appointment={item}
            details={describeAppointment(item, board)}
            onPress={onOpenAppointment}
          />
        </GroupedListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.sm },
  day: { marginTop: spacing.sm },
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
  },
  date: { flex: 1 },
});
