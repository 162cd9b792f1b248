import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { ChoiceGroupProps } from './choice';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

/** A single choice in a sheet titled `label`. Choosing calls `onChange`, then `onClose`. */
export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceGroupProps<Value> & { onClose(): void }) {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
