import { StyleSheet, View } from 'react-native';

import { radius, spacing, TONE_ROLES, useTheme, type Tone } from '../theme';
import { Text } from './Text';

/** A short tinted status, such as a long wait or "edited". */
export function Badge({ label, tone = 'brand' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_ROLES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text variant="badge" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs, borderRadius: radius.pill },
});
