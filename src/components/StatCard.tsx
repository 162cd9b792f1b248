import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { radius, spacing, TONE_ROLES, typography, useTheme, type Tone } from '../theme';
import { Card } from './Card';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface StatCardProps {
  icon: IconComponent;
  tone?: Tone;
  label: string;
  value: string;
  hint?: string;
}

/** A longer value, such as "R$ 12.345,67", needs the `long` font size to fit half a screen. */
const MAX_FIGURE_LENGTH = 9;
const FIGURE_FONT_SIZES = {
  regular: { short: typography.figure.fontSize, long: 18 },
  narrow: { short: 19, long: 16 },
};

/** One figure with its label. Put two in a `StatCardRow`. */
export function StatCard({ icon, tone = 'brand', label, value, hint }: StatCardProps) {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const { foreground, background } = TONE_ROLES[tone];
  const fontSizes = FIGURE_FONT_SIZES[isNarrow ? 'narrow' : 'regular'];
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      accessibilityHint={hint}
      style={styles.card}
    >
      <View style={styles.heading}>
        <View style={[styles.tile, { backgroundColor: colors[background] }]}>
          <Icon icon={icon} color={foreground} size={isNarrow ? 12 : 16} />
        </View>
        <Text variant={isNarrow ? 'hint' : 'label'} color="textSecondary" style={styles.label}>
          {label}
        </Text>
      </View>
      <Text
        variant="figure"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize: value.length > MAX_FIGURE_LENGTH ? fontSizes.long : fontSizes.short }}
      >
        {value}
      </Text>
      {!!hint && (
        <Text variant="hint" color="textSecondary">
          {hint}
        </Text>
      )}
    </Card>
  );
}

export function StatCardRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10 },
  card: { flex: 1, gap: 0, padding: spacing.md, borderRadius: radius.stat },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: 6 },
  tile: { padding: 7, borderRadius: 10 },
  label: { flex: 1 },
});
