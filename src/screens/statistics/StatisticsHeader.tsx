import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { capitalize, formatIsoDate } from '../../../common/format';
import { useAdapters } from '../../adapters';
import { Header, Pill } from '../../components';

interface StatisticsHeaderProps {
  date: string;
  today: string;
  onDateChange(date: string): void;
}

export function StatisticsHeader({ date, today, onDateChange }: StatisticsHeaderProps) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const label =
    date === today ? t('statistics.today') : formatIsoDate(date, i18n.language, 'dayMonth');
  return (
    <>
      <Header
        leading="menu"
        title={t('navigation.statistics')}
        subtitle={capitalize(formatIsoDate(date, i18n.language, 'shortWithYear'))}
        trailing={
          <Pill
            surface="header"
            label={label}
            aria-label={t('statistics.pickDate', { date: label })}
            icon={Calendar}
            trailingIcon={ChevronDown}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <DateTimePicker
          mode="date"
          value={date}
          minimumDate="2000-01-01"
          maximumDate={today}
          onConfirm={(pickedDate) => {
            setIsPicking(false);
            onDateChange(pickedDate);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
