import { StyleSheet, View } from 'react-native';

import type { DayStatistics } from '../../api/statistics';
import { Card, Text } from '../../components';
import { radius, spacing, useThemedStyles, type Theme } from '../../theme';

interface RankingCardProps {
  title: string;
  rows: DayStatistics['servedCountByService'];
  emptyMessage: string;
}

/** Served counts as bars, scaled to the largest. */
export function RankingCard({ title, rows, emptyMessage }: RankingCardProps) {
  const styles = useThemedStyles(createStyles);
  const maxCount = Math.max(...rows.map(({ servedCount }) => servedCount));
  return (
    <Card>
      <Text role="heading" variant="row">
        {title}
      </Text>
      {rows.length === 0 && <Text color="textSecondary">{emptyMessage}</Text>}
      {rows.map(({ id, name, servedCount }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={`${name}: ${servedCount}`}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <Text variant="label" color="textSecondary">
              {servedCount}
            </Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(servedCount / maxCount) * 100}%` }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.xs },
    labels: { flexDirection: 'row', gap: spacing.sm },
    name: { flex: 1 },
    track: { borderRadius: radius.pill, backgroundColor: colors.inset },
    bar: { height: 8, borderRadius: radius.pill, backgroundColor: colors.brand },
  });
