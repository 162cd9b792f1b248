import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, spacing, type Tone } from '../theme';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { RowLabel } from './RowLabel';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps {
  label: string;
  hint?: string;
  isHintSingleLine?: boolean;
  icon?: IconComponent;
  /** Colours the tile. `danger` colours the label too. */
  tone?: Tone;
  /** The current value, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. It sits beside the row's touch target, so it may be a control. */
  trailing?: ReactNode;
  /** Turn off for a row that acts at once and opens nothing. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** For a row whose `onPress` only repeats its `trailing` control, which has the focus and role. */
  isControlLabel?: boolean;
  onPress?(): void;
}

const CONTROL_LABEL_PROPS: TouchableProps = { accessible: false, role: 'none', tabIndex: -1 };

/** A settings, menu or list row: tile, label, hint, then a value, chevron or control. */
export function Row({
  label,
  hint,
  isHintSingleLine,
  icon,
  tone,
  value,
  trailing,
  hasChevron = !trailing,
  isDisabled = false,
  isControlLabel = false,
  onPress,
}: RowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowLabel
        label={label}
        hint={hint}
        isHintSingleLine={isHintSingleLine}
        color={tone === 'danger' ? 'danger' : 'text'}
      />
      {value !== undefined && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {onPress && hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );
  return (
    <View style={[styles.row, isDisabled && styles.disabled]}>
      {onPress ? (
        <Touchable
          {...(isControlLabel && CONTROL_LABEL_PROPS)}
          disabled={isDisabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: 14 },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '40%' },
  disabled: { opacity: DISABLED_OPACITY },
});
