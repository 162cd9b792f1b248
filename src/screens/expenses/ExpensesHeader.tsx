import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../common/money';
import type { MonthSummary } from '../../api/expenses';
import { Header, Pill, Text } from '../../components';
import { MonthStepper } from '../../components/MonthStepper';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing, typography } from '../../theme';
import { describeMonthFormula } from './describeMonthFormula';

interface ExpensesHeaderProps {
  month: string;
  currentMonth: string;
  summary: MonthSummary | undefined;
  onMonthChange(month: string): void;
}

export function ExpensesHeader({
  month,
  currentMonth,
  summary,
  onMonthChange,
}: ExpensesHeaderProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  return (
    <Header
      leading="menu"
      title={t('navigation.expenses')}
      trailing={
        month !== currentMonth && (
          <Pill
            surface="header"
            label={t('expenses.currentMonth')}
            onPress={() => onMonthChange(currentMonth)}
          />
        )
      }
    >
      <MonthStepper month={month} surface="header" onChange={onMonthChange} />
      <View accessible style={styles.hero}>
        <Text color="onHeader">{t('expenses.summary.left')}</Text>
        <Text
          variant={isNarrow ? 'display' : 'hero'}
          color="onHeader"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {summary ? formatMoney(summary.leftCents) : '—'}
        </Text>
        <Text variant="hint" color="onHeader" style={styles.formula}>
          {summary && describeMonthFormula(summary, t)}
        </Text>
      </View>
    </Header>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.xs },
  // Keeps the header's height while a month loads.
  formula: { minHeight: typography.hint.lineHeight, marginTop: spacing.xs },
});
