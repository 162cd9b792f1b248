import { ActivityIndicator, StyleSheet } from 'react-native';

import { radius, sizes, spacing, useTheme } from '../theme';
import { useButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  label: string;
  icon?: IconComponent;
  variant?: ButtonVariant;
  /** `large` is for the main action of a screen or sheet. */
  size?: 'regular' | 'large';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  isDisabled = false,
  isLoading = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { contentColor, containerStyle } = useButtonColors(variant, isDisabled);
  const isLarge = size === 'large';
  return (
    <Touchable
      {...props}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isLarge && styles.large, containerStyle, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon icon={icon} color={contentColor} size={isLarge ? 20 : 18} />}
      <Text
        variant={isLarge ? 'button' : 'row'}
        color={contentColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  large: { minHeight: sizes.largeButton, borderRadius: radius.card },
  label: { flexShrink: 1 },
});
