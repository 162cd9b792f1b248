import { StyleSheet } from 'react-native';

import { radius, sizes } from '../theme';
import { useButtonColors, type ButtonVariant } from './buttonVariants';
import { Icon, type IconComponent } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  variant?: ButtonVariant;
  /** `regular` and `large` match the heights of `Button`. */
  size?: 'small' | 'regular' | 'large';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = 'small',
  isDisabled = false,
  style,
  ...props
}: IconButtonProps) {
  const { contentColor, containerStyle } = useButtonColors(variant, isDisabled);
  return (
    <Touchable
      {...props}
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[size], containerStyle, style]}
    >
      <Icon icon={icon} color={contentColor} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  small: { width: sizes.touchTarget, height: sizes.touchTarget },
  regular: { width: sizes.button, height: sizes.button },
  large: { width: sizes.largeButton, height: sizes.largeButton, borderRadius: radius.card },
});
