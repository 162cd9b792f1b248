import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatIsoDate, joinDetails } from '../../../common/format';
import { formatMoney } from '../../../common/money';
import {
  Badge,
  GroupedListItem,
  IconTile,
  RowLabel,
  Text,
  Touchable,
  type GroupPosition,
} from '../../components';
import { PAYMENT_METHOD_TILES } from '../../components/money';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../theme';
import type { ListedExpense } from './pendingChanges';

interface ExpenseRowProps extends GroupPosition {
  expense: ListedExpense;
  onPress(expense: ListedExpense): void;
}

export const ExpenseRow = memo(function ExpenseRowContent({
  expense,
  onPress,
  ...position
}: ExpenseRowProps) {
  const { t, i18n } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { description, amountCents, dueDate, method, kind, instalmentNo, instalments } = expense;
  const details = joinDetails(
    formatIsoDate(dueDate, i18n.language, 'dayMonth'),
    t(`money.methods.${method}`),
    kind === 'fixed' && t('expenses.kinds.fixed'),
    instalments > 1 && `${instalmentNo}/${instalments}`,
  );
  return (
    <GroupedListItem {...position}>
      <Touchable onPress={() => onPress(expense)} style={styles.row}>
        {!isNarrow && <IconTile {...PAYMENT_METHOD_TILES[method]} />}
        <RowLabel label={description} hint={details} />
        <View style={styles.trailing}>
          <Text variant="row">{formatMoney(amountCents)}</Text>
          {expense.isPending && <Badge tone="warning" label={t('expenses.pending')} />}
        </View>
      </Touchable>
    </GroupedListItem>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  trailing: { alignItems: 'flex-end', gap: 2 },
});
