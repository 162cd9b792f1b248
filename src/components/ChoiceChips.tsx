import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { ChoiceGroupProps } from './choice';
import { Field } from './Field';
import { Pill } from './Pill';

interface ChoiceChipsProps<Value> extends ChoiceGroupProps<Value> {
  error?: string;
  /** Lays the chips out in a grid of equal columns. By default each is as wide as its label. */
  columnCount?: number;
}

/** A labelled single choice among short options, which wrap onto further lines. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  error,
  columnCount,
}: ChoiceChipsProps<Value>) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Pill
            key={String(option.value)}
            role="radio"
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            style={[styles.chip, !!columnCount && { width: `${Math.floor(100 / columnCount)}%` }]}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  chip: { paddingHorizontal: spacing.xs },
});
