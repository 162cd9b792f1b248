import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme';
import { Text } from './Text';

interface RowLabelProps {
  label: string;
  hint?: string;
  color?: ColorRole;
  /** Truncates the label after this many lines. */
  maxLineCount?: number;
  /** Truncates the hint to one line, for a value without spaces such as an email address. */
  isHintSingleLine?: boolean;
}

/** The label and hint that fill the middle of a row. */
export function RowLabel({ label, hint, color, maxLineCount, isHintSingleLine }: RowLabelProps) {
  return (
    <View style={styles.container}>
      <Text variant="row" color={color} numberOfLines={maxLineCount}>
        {label}
      </Text>
      {!!hint && (
        <Text variant="hint" color="textSecondary" numberOfLines={isHintSingleLine ? 1 : undefined}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, gap: 1 } });
