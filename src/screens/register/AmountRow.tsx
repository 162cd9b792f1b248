import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../common/money';
import { Badge, IconTile, Text, Touchable, type IconComponent } from '../../components';
import { GroupedListItem, type GroupPosition } from '../../components/GroupedListItem';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing, type Tone } from '../../theme';

interface AmountRowProps extends GroupPosition {
  id: string;
  icon: IconComponent;
  tone: Tone;
  title: string;
  details: string;
  badge?: string;
  amountCents: number;
  /** Must keep its identity between renders, or every row re-renders. */
  onPress(id: string): void;
}

function AmountRowView(props: AmountRowProps) {
  const { id, icon, tone, title, details, badge, amountCents, isFirst, isLast, onPress } = props;
  const isNarrow = useIsNarrowScreen();
  return (
    <GroupedListItem isFirst={isFirst} isLast={isLast}>
      <Touchable style={styles.row} onPress={() => onPress(id)}>
        {!isNarrow && <IconTile icon={icon} tone={tone} />}
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="row" style={styles.title}>
              {title}
            </Text>
            {!!badge && <Badge tone="warning" label={badge} />}
          </View>
          <Text variant="hint" color="textSecondary">
            {details}
          </Text>
        </View>
        <Text variant="row" color={amountCents < 0 ? 'danger' : 'text'}>
          {formatMoney(amountCents)}
        </Text>
      </Touchable>
    </GroupedListItem>
  );
}

/** A row of a virtualized list that ends in an amount. */
export const AmountRow = memo(AmountRowView);

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
});
