import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { getMonth } from '../../../common/months';
import { useGetExpensesQuery, useGetMonthSummaryQuery } from '../../api/expenses';
import {
  Button,
  IconButton,
  QueryPlaceholder,
  Screen,
  screenStyles,
  SkeletonBlock,
  SkeletonRows,
} from '../../components';
import { useDayKey } from '../../hooks/useDayKey';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { radius } from '../../theme';
import { ExportSheet } from '../export/ExportSheet';
import { EditTargetSheet } from './EditTargetSheet';
import { ExpenseList } from './ExpenseList';
import { ExpensesHeader } from './ExpensesHeader';
import type { ListedExpense } from './pendingChanges';

const SKELETON = (
  <>
    <SkeletonBlock height={90} borderRadius={radius.stat} />
    <SkeletonRows rowCount={5} />
  </>
);

export function ExpensesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useDayKey();
  // Null follows the current month when it turns.
  const [pickedMonth, setPickedMonth] = useState<string | null>(null);
  const month = pickedMonth ?? getMonth(today);
  const [chosenInstalment, setChosenInstalment] = useState<ListedExpense | null>(null);
  const [isExporting, setIsExporting] = useState(false);
  const summaryQuery = useGetMonthSummaryQuery(month);
  const expensesQuery = useGetExpensesQuery(month);
  const summary = summaryQuery.currentData;
  const expenses = expensesQuery.currentData;

  const refetch = () => Promise.all([summaryQuery.refetch(), expensesQuery.refetch()]);
  useRefetchOnBusinessChange(refetch);

  const openExpense = useCallback(
    (expense: ListedExpense) =>
      expense.instalments > 1
        ? setChosenInstalment(expense)
        : navigation.navigate('EditExpense', { expense, isWholeGroup: true }),
    [navigation],
  );

  function addExpense(): void {
    const dueDate = month === getMonth(today) ? today : `${month}-01`;
    navigation.navigate('AddExpense', { dueDate });
  }

  return (
    <Screen
      header={
        <ExpensesHeader
          month={month}
          currentMonth={getMonth(today)}
          summary={summary}
          onMonthChange={(newMonth) =>
            setPickedMonth(newMonth === getMonth(today) ? null : newMonth)
          }
        />
      }
      footer={
        <>
          <IconButton
            icon={Share}
            label={t('csvExport.title')}
            variant="outline"
            size="large"
            onPress={() => setIsExporting(true)}
          />
          <Button
            label={t('expenses.add')}
            icon={Plus}
            size="large"
            style={screenStyles.mainAction}
            onPress={addExpense}
          />
        </>
      }
    >
      {summary && expenses ? (
        <ExpenseList
          key={month}
          summary={summary}
          expenses={expenses}
          onExpensePress={openExpense}
          onRefresh={refetch}
        />
      ) : (
        <ScrollView contentContainerStyle={screenStyles.content}>
          <QueryPlaceholder
            query={{ ...(summary ? expensesQuery : summaryQuery), refetch }}
            skeleton={SKELETON}
          />
        </ScrollView>
      )}
      {chosenInstalment && (
        <EditTargetSheet
          expense={chosenInstalment}
          onChoose={(isWholeGroup) => {
            setChosenInstalment(null);
            navigation.navigate('EditExpense', { expense: chosenInstalment, isWholeGroup });
          }}
          onClose={() => setChosenInstalment(null)}
        />
      )}
      {isExporting && <ExportSheet initialMonth={month} onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
