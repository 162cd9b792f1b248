import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { DayStatistics } from '../../api/statistics';
import { Badge, Card, Text } from '../../components';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing, useTheme } from '../../theme';
import { findPeakHour, padHours } from './figures';

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 2;
const BAR_RADIUS = 6;
const MIN_HOUR_COUNT = 7;

/** Arrivals per hour. It scrolls sideways when a long day doesn't fit. */
export function HourChart({ hours }: { hours: DayStatistics['joinCountByHour'] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const peak = findPeakHour(hours);
  if (!peak) {
    return null;
  }
  return (
    <Card>
      <View style={styles.heading}>
        <Text role="heading" variant="row">
          {t('statistics.byHour.title')}
        </Text>
        <Badge label={t('statistics.byHour.peak', { hour: peak.hour })} />
      </View>
      <ScrollView horizontal contentContainerStyle={styles.columns}>
        {padHours(hours, MIN_HOUR_COUNT).map((hourCount, index) => {
          const { hour, joinCount } = hourCount;
          const height = Math.max(MIN_BAR_HEIGHT, (joinCount / peak.joinCount) * MAX_BAR_HEIGHT);
          return (
            // A shift that runs past midnight can repeat an hour.
            <View
              key={index}
              accessible
              role="img"
              aria-label={t('statistics.byHour.bar', { hour, count: joinCount })}
              style={styles.column}
            >
              <Text variant="badge">{joinCount || ''}</Text>
              <Svg width="100%" height={height} style={styles.bar}>
                {/* The viewport clips the lower corners, so only the top is rounded. */}
                <Rect
                  x="9%"
                  width="82%"
                  height={height + BAR_RADIUS}
                  rx={BAR_RADIUS}
                  fill={hourCount === peak ? colors.brand : colors.brandMuted}
                />
              </Svg>
              <Text
                variant="badge"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                style={styles.hour}
              >
                {isNarrow ? hour : `${hour}h`}
              </Text>
            </View>
          );
        })}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  columns: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center' },
  column: { width: 23, maxWidth: 48, flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  bar: { overflow: 'hidden' },
  hour: { fontWeight: '500' },
});
