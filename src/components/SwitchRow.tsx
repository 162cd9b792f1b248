import { Switch } from 'react-native';

import { useTheme } from '../theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'hint' | 'icon' | 'tone' | 'isDisabled'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      isControlLabel
      onPress={() => onChange(!value)}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          hitSlop={12}
          trackColor={{ false: colors.borderStrong, true: colors.brand }}
          ios_backgroundColor={colors.borderStrong}
          thumbColor={colors.white}
        />
      }
    />
  );
}
