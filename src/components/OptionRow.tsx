import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';

import { radius, spacing, useThemedStyles, type Theme } from '../theme';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  hint?: string;
  /** Shown at the end of the row, such as a price. */
  value?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({
  label,
  hint,
  value,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'brand' : 'textSecondary'}
        size={20}
      />
      <RowLabel label={label} hint={hint} />
      {value !== undefined && (
        <Text variant="row" color={isSelected ? 'brand' : 'text'}>
          {value}
        </Text>
      )}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    row: {
      minHeight: 48,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  });
