import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTitle, formatIsoDate } from '../../../common/format';
import type { AgendaDay } from '../../api/appointments';
import { Header, SegmentedControl, Text, Touchable } from '../../components';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { addDays, getWeekRange } from './calendarDates';

export type AgendaView = 'day' | 'week';

const VIEWS: AgendaView[] = ['day', 'week'];

interface DayTabProps {
  date: string;
  day: AgendaDay | undefined;
  isSelected: boolean;
  isToday: boolean;
  onPress(): void;
}

function DayTab({ date, day, isSelected, isToday, onPress }: DayTabProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const color = isSelected ? 'headerAccent' : 'onHeader';
  const count = day?.appointments.length ?? 0;
  const closure = day?.blockedDay
    ? t('agenda.blocked.title')
    : day && !day.hours && t('agenda.closedDay.title');
  const summary = closure || (day && t('agenda.bookingCount', { count }));
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={[formatIsoDate(date, i18n.language), summary].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.tab,
        isToday && { backgroundColor: colors.headerControl },
        isSelected && { backgroundColor: colors.onHeader },
      ]}
    >
      <Text variant="badge" color={color} numberOfLines={1}>
        {formatIsoDate(date, i18n.language, 'weekday').replace('.', '')}
      </Text>
      <Text variant="title" color={color} style={!!closure && styles.closed}>
        {Number(date.slice(-2))}
      </Text>
      <View style={[styles.dot, count > 0 && { backgroundColor: colors[color] }]} />
    </Touchable>
  );
}

interface AgendaHeaderProps {
  date: string;
  today: string;
  /** The week of `date`, once it is loaded. */
  days: AgendaDay[] | undefined;
  view: AgendaView;
  onChangeView(view: AgendaView): void;
  onSelectDate(date: string): void;
}

export function AgendaHeader(props: AgendaHeaderProps) {
  const { date, today, days, view, onChangeView, onSelectDate } = props;
  const { t, i18n } = useTranslation();
  const { startDate } = getWeekRange(date);
  const weekDates = Array.from({ length: 7 }, (_, index) => addDays(startDate, index));
  return (
    <Header
      leading="menu"
      title={t('agenda.title')}
      subtitle={formatDateTitle(date, i18n.language, 'month')}
      trailing={
        <SegmentedControl
          surface="header"
          label={t('agenda.views.label')}
          options={VIEWS.map((value) => ({ value, label: t(`agenda.views.${value}`) }))}
          value={view}
          onChange={onChangeView}
        />
      }
    >
      <View role="tablist" style={styles.tabs}>
        {weekDates.map((weekDate, index) => (
          <DayTab
            key={weekDate}
            date={weekDate}
            day={days?.[index]}
            isSelected={view === 'day' && weekDate === date}
            isToday={weekDate === today}
            onPress={() => onSelectDate(weekDate)}
          />
        ))}
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', marginTop: spacing.xs, marginHorizontal: -10 },
  tab: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 5,
    borderRadius: radius.control,
  },
  closed: { textDecorationLine: 'line-through', fontWeight: '500' },
  dot: { width: 4, height: 4, borderRadius: 2 },
});
