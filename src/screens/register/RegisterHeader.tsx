import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatDateTitle } from '../../../common/format';
import { formatMoney } from '../../../common/money';
import type { Register } from '../../api/register';
import { Header, Icon, Text } from '../../components';
import { getCurrentLanguage } from '../../i18n';
import { radius, sizes, spacing, useTheme } from '../../theme';
import { describeDrawerFormula } from './describeRegister';

interface RegisterHeaderProps {
  register: Register;
  leading: 'menu' | 'back';
}

export function RegisterHeader({ register, leading }: RegisterHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t(`register.expected.${register.state}`);
  const amount = formatMoney(register.expectedCents);
  return (
    <Header
      leading={leading}
      title={t('register.title')}
      subtitle={formatDateTitle(register.dayKey, getCurrentLanguage())}
      trailing={
        <View style={[styles.state, { backgroundColor: colors.headerControl }]}>
          <Icon icon={register.state === 'open' ? LockOpen : Lock} color="onHeader" size={16} />
          <Text variant="label" color="onHeader">
            {t(`register.states.${register.state}`)}
          </Text>
        </View>
      }
    >
      <View accessible role="group" aria-label={`${label}: ${amount}`} style={styles.hero}>
        <Text color="onHeader">{label}</Text>
        <Text variant="hero" color="onHeader" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
      </View>
      <Text variant="hint" color="onHeader" style={styles.formula}>
        {describeDrawerFormula(register, t)}
      </Text>
    </Header>
  );
}

const styles = StyleSheet.create({
  state: {
    minHeight: sizes.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  hero: { marginTop: spacing.xs },
  formula: { marginBottom: spacing.xs },
});
