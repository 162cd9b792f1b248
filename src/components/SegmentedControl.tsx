import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';
import type { ChoiceGroupProps } from './choice';
import { PILL_ROLES, type Surface } from './Pill';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  surface = 'page',
}: ChoiceGroupProps<Value> & { surface?: Surface }) {
  const { colors } = useTheme();
  const { selected, unselected } = PILL_ROLES[surface];
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors[unselected.background] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && { backgroundColor: colors[selected.background] },
              ]}
            >
              <Text variant="label" color={(isSelected ? selected : unselected).content} isCentered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radius.pill },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
});
