import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney, parseAmount, sumCents } from '../../../../common/money';
import { Text } from '../../../components';
import {
  MoneyField,
  PAYMENT_METHODS,
  PaymentMethodTiles,
  type PaymentMethod,
} from '../../../components/money';
import { spacing } from '../../../theme';
import { SectionHeader } from './SectionHeader';
import { toggleItem, type PaymentForm } from './usePaymentForm';

interface PaymentSectionProps {
  form: PaymentForm;
  isSplit: boolean;
  onSplitChange(isSplit: boolean): void;
}

export function PaymentSection({ form: { control }, isSplit, onSplitChange }: PaymentSectionProps) {
  const { t } = useTranslation();
  const { value: methods, onChange: setMethods } = useController({
    control,
    name: 'methods',
  }).field;
  const [total, parts] = useWatch({ control, name: ['total', 'parts'] });

  const partMethods = methods.slice(0, -1);
  const lastMethod = methods[methods.length - 1];
  const partAmounts = partMethods.map((method) => parseAmount(parts[method]).cents ?? 0);
  const remainingCents = (parseAmount(total).cents ?? 0) - sumCents(partAmounts);

  function selectMethod(method: PaymentMethod): void {
    const selectedMethods = isSplit ? toggleItem(methods, method) : [method];
    // In tile order, so that cash is typed and a card takes the remainder.
    setMethods(PAYMENT_METHODS.filter((other) => selectedMethods.includes(other)));
  }

  function toggleSplit(): void {
    setMethods(methods.slice(0, 1));
    onSplitChange(!isSplit);
  }

  return (
    <View>
      <SectionHeader
        label={t('finish.payment')}
        actionLabel={t(isSplit ? 'finish.undoSplit' : 'finish.split')}
        onPress={toggleSplit}
      />
      <View style={styles.fields}>
        <PaymentMethodTiles
          label={t('money.paymentMethod')}
          role={isSplit ? 'checkbox' : 'radio'}
          selectedMethods={methods}
          onPress={selectMethod}
        />
        {isSplit && partMethods.length === 0 && (
          <Text color="textSecondary">{t('finish.splitHint')}</Text>
        )}
        {partMethods.map((method) => (
          <MoneyField
            key={method}
            control={control}
            name={`parts.${method}`}
            label={t('finish.part', { method: t(`money.methods.${method}`) })}
          />
        ))}
        {lastMethod && partMethods.length > 0 && (
          <Text variant="row" color={remainingCents > 0 ? 'text' : 'danger'} aria-live="polite">
            {t('finish.remainder', {
              method: t(`money.methods.${lastMethod}`),
              amount: formatMoney(remainingCents),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
