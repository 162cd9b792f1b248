import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import type { ChoiceGroupProps } from './choice';
import { Field } from './Field';
import { Pill } from './Pill';

/** A labelled single choice among short options, which wrap onto further lines. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  error,
}: ChoiceGroupProps<Value> & { error?: string }) {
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
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
