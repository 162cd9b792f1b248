import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing, useThemedStyles } from '../theme';
import { createInputBoxStyles, Field, type FieldProps } from './Field';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps extends FieldProps {
  /** The chosen value as the user reads it. */
  valueLabel?: string;
  icon?: IconComponent;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export function PickerField({ valueLabel, icon, onPress, ...fieldProps }: PickerFieldProps) {
  const { t } = useTranslation();
  const boxStyles = useThemedStyles(createInputBoxStyles);
  const text = valueLabel ?? t('common.select');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${text}`}
        onPress={onPress}
        style={[boxStyles.box, styles.box, !!fieldProps.error && boxStyles.invalid]}
      >
        {icon && <Icon icon={icon} color="textSecondary" />}
        <Text variant="input" color={valueLabel ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        {!icon && <Icon icon={ChevronDown} color="textSecondary" />}
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: spacing.md, paddingVertical: spacing.xs },
  value: { flex: 1 },
});
