import { StyleSheet, View } from 'react-native';

import type { ColorRole } from '../theme';
import { Text } from './Text';

interface RowLabelProps {
  label: string;
  hint?: string;
  color?: ColorRole;
}

/** The label and hint that fill the middle of a row. */
export function RowLabel({ label, hint, color }: RowLabelProps) {
  return (
    <View style={styles.container}>
      <Text variant="row" color={color}>
        {label}
      </Text>
      {!!hint && (
        <Text variant="hint" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, gap: 1 } });
