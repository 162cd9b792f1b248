import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useThemedStyles, type Theme } from '../../theme';
import type { ChoiceGroupProps } from '../choice';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { PAYMENT_METHOD_TILES, PAYMENT_METHODS, type PaymentMethod } from './paymentMethods';

/** A single choice of payment method. Wrap it in a `Field` for a visible label and an error. */
export function PaymentMethodPicker({
  label,
  value,
  onChange,
}: Omit<ChoiceGroupProps<PaymentMethod>, 'options'>) {
  return (
    <PaymentMethodTiles
      label={label}
      role="radio"
      selectedMethods={value ? [value] : []}
      onPress={onChange}
    />
  );
}

interface PaymentMethodTilesProps {
  label: string;
  role: 'radio' | 'checkbox';
  selectedMethods: readonly PaymentMethod[];
  onPress(method: PaymentMethod): void;
}

export function PaymentMethodTiles({
  label,
  role,
  selectedMethods,
  onPress,
}: PaymentMethodTilesProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {PAYMENT_METHODS.map((method) => {
        const isSelected = selectedMethods.includes(method);
        const color = isSelected ? 'brand' : 'text';
        return (
          <Touchable
            key={method}
            role={role}
            aria-checked={isSelected}
            onPress={() => onPress(method)}
            style={[styles.tile, isSelected && styles.selected]}
          >
            <Icon icon={PAYMENT_METHOD_TILES[method].icon} color={color} size={20} />
            <Text variant="label" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {t(`money.methods.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { flexDirection: 'row', gap: spacing.sm },
    tile: {
      flex: 1,
      minHeight: 68,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radius.control,
      backgroundColor: colors.card,
    },
    selected: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  });
