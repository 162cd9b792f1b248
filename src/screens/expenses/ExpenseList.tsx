import Receipt from 'lucide-react-native/icons/receipt';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../common/money';
import { changeExpenseWrite, type Expense, type MonthSummary } from '../../api/expenses';
import { EmptyState, PullToRefresh, screenStyles, SectionLabel, Text } from '../../components';
import { usePendingEntries } from '../../features/outbox';
import { spacing } from '../../theme';
import { EXPENSE_SCOPES } from './expenseFormSchema';
import { ExpenseRow } from './ExpenseRow';
import { MonthSummaryCards } from './MonthSummaryCards';
import { applyPendingChanges, type ListedExpense } from './pendingChanges';

interface ExpenseListProps {
  summary: MonthSummary;
  expenses: Expense[];
  onExpensePress(expense: ListedExpense): void;
  onRefresh(): unknown;
}

/** A month's summary cards, then its business and personal expenses under their totals. */
export function ExpenseList({ summary, expenses, onExpensePress, onRefresh }: ExpenseListProps) {
  const { t } = useTranslation();
  const pendingEntries = usePendingEntries(changeExpenseWrite);
  const sections = useMemo(() => {
    const changes = pendingEntries.map(({ args }) => args);
    const listedExpenses = applyPendingChanges(expenses, changes, summary.month);
    return EXPENSE_SCOPES.map((key) => ({
      key,
      data: listedExpenses.filter(({ scope }) => scope === key),
    })).filter(({ data }) => data.length > 0);
  }, [expenses, pendingEntries, summary.month]);

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      contentContainerStyle={screenStyles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <MonthSummaryCards summary={summary} hasPendingChanges={pendingEntries.length > 0} />
      }
      ListEmptyComponent={
        <EmptyState
          icon={Receipt}
          title={t('expenses.empty.title')}
          message={t('expenses.empty.message')}
        />
      }
      renderSectionHeader={({ section: { key } }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel
            label={t(`expenses.scopes.${key}`)}
            trailing={
              <Text variant="label" color="textSecondary">
                {formatMoney(summary[`${key}OutCents`])}
              </Text>
            }
          />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <ExpenseRow
          expense={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={onExpensePress}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
