import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatIsoDate } from '../../../common/format';
import { useAdapters } from '../../adapters';
import { IconButton, Pill } from '../../components';
import { spacing, useThemedStyles, type Theme } from '../../theme';
import { addDays, getWeekRange } from './calendarDates';

interface WeekBarProps {
  date: string;
  today: string;
  onSelectDate(date: string): void;
}

/** Moves a week back or ahead, to any date, or back to today. */
export function WeekBar({ date, today, onSelectDate }: WeekBarProps) {
  const { t, i18n } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { startDate, endDate } = getWeekRange(date);
  const weekLabel = [startDate, endDate]
    .map((day) => formatIsoDate(day, i18n.language, 'dayMonth').replace(/ de| ?\./g, ''))
    .join(' – ');

  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('agenda.previousWeek')}
        onPress={() => onSelectDate(addDays(date, -7))}
      />
      <View style={styles.pills}>
        <Pill
          icon={Calendar}
          label={weekLabel}
          aria-label={`${weekLabel}: ${t('agenda.pickDate')}`}
          style={styles.weekPill}
          onPress={() => setIsPickerOpen(true)}
        />
        {date !== today && <Pill label={t('agenda.today')} onPress={() => onSelectDate(today)} />}
      </View>
      <IconButton
        icon={ChevronRight}
        label={t('agenda.nextWeek')}
        onPress={() => onSelectDate(addDays(date, 7))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            onSelectDate(pickedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      padding: 2,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.card,
    },
    pills: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
    weekPill: { flexShrink: 1 },
  });
