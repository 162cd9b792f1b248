import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDateTitle } from '../../../common/format';
import { useAdapters } from '../../adapters';
import { Header, Pill } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

interface StatisticsHeaderProps {
  date: string;
  today: string;
  onDateChange(date: string): void;
}

export function StatisticsHeader({ date, today, onDateChange }: StatisticsHeaderProps) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const [isPicking, setIsPicking] = useState(false);
  const dateStyle = useIsNarrowScreen() ? 'dayMonth' : 'short';
  const year = date.slice(0, 4);
  const label =
    date === today ? t('statistics.today') : formatDateTitle(date, i18n.language, dateStyle);
  return (
    <>
      <Header
        leading="menu"
        title={t('navigation.statistics')}
        subtitle={today.startsWith(year) ? undefined : year}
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
