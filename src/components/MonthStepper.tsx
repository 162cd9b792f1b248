import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMonth, shiftMonth } from '../../common/months';
import { radius, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { PILL_ROLES, type Surface } from './Pill';
import { Text } from './Text';

interface MonthStepperProps {
  /** `YYYY-MM`. */
  month: string;
  surface?: Surface;
  onChange(month: string): void;
}

export function MonthStepper({ month, surface = 'page', onChange }: MonthStepperProps) {
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const { background, content } = PILL_ROLES[surface].unselected;
  const buttonVariant = surface === 'header' ? 'header' : 'plain';
  return (
    <View style={[styles.stepper, { backgroundColor: colors[background] }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('expenses.previousMonth')}
        variant={buttonVariant}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Text aria-live="polite" variant="row" color={content} isCentered style={styles.label}>
        {formatMonth(month, i18n.language)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('expenses.nextMonth')}
        variant={buttonVariant}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  label: { flex: 1 },
});
