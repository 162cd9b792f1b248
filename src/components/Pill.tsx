import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useTheme, type ColorRole } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** What a control sits on: the page or a card, or the gradient header. */
export type Surface = 'page' | 'header';

type PillRoles = Record<'selected' | 'unselected', { background: ColorRole; content: ColorRole }>;

export const PILL_ROLES: Record<Surface, PillRoles> = {
  page: {
    selected: { background: 'brand', content: 'onSolid' },
    unselected: { background: 'border', content: 'text' },
  },
  header: {
    selected: { background: 'onHeader', content: 'headerAccent' },
    unselected: { background: 'headerControl', content: 'onHeader' },
  },
};

interface PillProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  count?: number;
  isSelected?: boolean;
  surface?: Surface;
}

/** A tab, filter or picker button. Its touch target is taller than the visible pill. */
export function Pill({
  label,
  icon,
  trailingIcon,
  count,
  isSelected = false,
  surface = 'page',
  role = 'button',
  style,
  ...props
}: PillProps) {
  const { colors } = useTheme();
  const { background, content } = PILL_ROLES[surface][isSelected ? 'selected' : 'unselected'];
  const countBackground = colors[isSelected ? content : background];
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' || role === 'checkbox' ? isSelected : undefined}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={content} size={16} />}
        <Text variant="label" color={content} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <View style={[styles.count, { backgroundColor: countBackground }]}>
            <Text variant="badge" color={isSelected ? background : content}>
              {count}
            </Text>
          </View>
        )}
        {trailingIcon && <Icon icon={trailingIcon} color={content} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    minHeight: sizes.pill,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
