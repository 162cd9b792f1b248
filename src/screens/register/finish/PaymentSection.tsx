import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney, parseAmount, sumCents } from '../../../../common/money';
import { Button, SectionLabel, Text } from '../../../components';
import { MoneyField, PaymentMethodTiles } from '../../../components/money';
import { spacing } from '../../../theme';
import { toggleItem, type PaymentForm } from './usePaymentForm';

export function PaymentSection({ form: { control } }: { form: PaymentForm }) {
  const { t } = useTranslation();
  const { value: methods, onChange: setMethods } = useController({
    control,
    name: 'methods',
  }).field;
  const [total, parts] = useWatch({ control, name: ['total', 'parts'] });
  const [isSplit, setIsSplit] = useState(methods.length > 1);

  const partMethods = methods.slice(0, -1);
  const lastMethod = methods[methods.length - 1];
  const partAmounts = partMethods.map((method) => parseAmount(parts[method]).cents ?? 0);
  const remainingCents = (parseAmount(total).cents ?? 0) - sumCents(partAmounts);

  function toggleSplit(): void {
    setMethods(methods.slice(0, 1));
    setIsSplit(!isSplit);
  }

  return (
    <View>
      <SectionLabel
        label={t('finish.payment')}
        trailing={
          <Button
            variant="link"
            label={t(isSplit ? 'finish.undoSplit' : 'finish.split')}
            style={styles.splitButton}
            onPress={toggleSplit}
          />
        }
      />
      <View style={styles.fields}>
        <PaymentMethodTiles
          label={t('money.paymentMethod')}
          role={isSplit ? 'checkbox' : 'radio'}
          selectedMethods={methods}
          onPress={(method) => setMethods(isSplit ? toggleItem(methods, method) : [method])}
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
  splitButton: { marginRight: -spacing.md },
  fields: { gap: spacing.md },
});
