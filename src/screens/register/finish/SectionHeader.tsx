import { StyleSheet } from 'react-native';

import { SectionLabel, Text, Touchable } from '../../../components';
import { sizes } from '../../../theme';

interface SectionHeaderProps {
  label: string;
  actionLabel: string;
  onPress(): void;
}

export function SectionHeader({ label, actionLabel, onPress }: SectionHeaderProps) {
  return (
    <SectionLabel
      label={label}
      trailing={
        <Touchable style={styles.action} onPress={() => onPress()}>
          <Text variant="label" color="brand">
            {actionLabel}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
