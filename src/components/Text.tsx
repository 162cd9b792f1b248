import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useTheme, type ColorRole, type TextVariant } from '../theme';
import { useTypography } from './contentScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const variantStyle = useTypography(variant);
  return (
    <NativeText
      {...props}
      style={[
        variantStyle,
        styles.base,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
