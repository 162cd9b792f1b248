import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '../../../common/money';
import type { Register } from '../../api/register';
import { Card, Icon, Notice, Text } from '../../components';
import { PAYMENT_METHOD_TILES, PAYMENT_METHODS } from '../../components/money';
import { StatCard, StatCardRow } from '../../components/StatCard';
import { radius, spacing, TONE_ROLES } from '../../theme';
import { describeDifference } from './describeRegister';

export function ClosingResult({ register }: { register: Register }) {
  const { t } = useTranslation();
  const { countedCents, differenceCents } = register;
  if (countedCents === null || differenceCents === null) {
    return null;
  }
  const { icon, tone, message } = describeDifference(differenceCents, t);
  return (
    <>
      <StatCardRow>
        <StatCard
          icon={Lock}
          tone="neutral"
          label={t('register.counted')}
          value={formatMoney(countedCents)}
        />
        <StatCard
          icon={icon}
          tone={tone}
          label={t('register.difference.label')}
          value={formatMoney(differenceCents)}
          hint={message}
        />
      </StatCardRow>
      {register.edited && (
        <Notice tone="warning" icon={Pencil} message={t('register.editedAfterClosing')} />
      )}
    </>
  );
}

export function TakingsCard({ register }: { register: Register }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.total}>
        <Text variant="label" color="textSecondary">
          {t('register.takings')}
        </Text>
        <Text variant="figure">{formatMoney(register.takingsCents)}</Text>
      </View>
      <View style={styles.methods}>
        {PAYMENT_METHODS.map((method) => {
          const { icon, tone } = PAYMENT_METHOD_TILES[method];
          const label = t(`money.methods.${method}`);
          const amount = formatMoney(register.takingsCentsByMethod[method]);
          return (
            <View
              key={method}
              accessible
              role="group"
              aria-label={`${label}: ${amount}`}
              style={styles.method}
            >
              <Icon icon={icon} color={TONE_ROLES[tone].foreground} size={20} />
              <View>
                <Text variant="hint" color="textSecondary">
                  {label}
                </Text>
                <Text variant="row">{amount}</Text>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, borderRadius: radius.stat },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  methods: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  method: { minWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 10 },
});
