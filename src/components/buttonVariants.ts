import type { ViewStyle } from 'react-native';

import { useTheme, type ColorRole } from '../theme';

interface VariantRoles {
  content: ColorRole;
  background?: ColorRole;
  border?: ColorRole;
}

const VARIANT_ROLES = {
  primary: { content: 'onSolid', background: 'brand' },
  success: { content: 'onSolid', background: 'success' },
  danger: { content: 'onSolid', background: 'danger' },
  secondary: { content: 'text', background: 'inset' },
  outline: { content: 'text', background: 'card', border: 'border' },
  link: { content: 'brand' },
  dangerLink: { content: 'danger' },
  plain: { content: 'textSecondary' },
  header: { content: 'onHeader' },
} satisfies Record<string, VariantRoles>;

export type ButtonVariant = keyof typeof VARIANT_ROLES;

export function useButtonColors(
  variant: ButtonVariant,
  isDisabled: boolean,
): { contentColor: ColorRole; containerStyle: ViewStyle } {
  const { colors } = useTheme();
  const enabledRoles: VariantRoles = VARIANT_ROLES[variant];
  const { content, background, border }: VariantRoles = isDisabled
    ? { content: 'textSecondary', background: enabledRoles.background && 'inset' }
    : enabledRoles;
  return {
    contentColor: content,
    containerStyle: {
      backgroundColor: background && colors[background],
      borderColor: border && colors[border],
      borderWidth: border ? 1 : 0,
    },
  };
}
