import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney, parseAmount } from '../../../../common/money';
import { Button, Icon, IconButton, Text, Touchable } from '../../../components';
import { MoneyField } from '../../../components/money';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen';
import { spacing } from '../../../theme';
import type { PaymentForm } from './usePaymentForm';

interface TotalRowProps {
  form: PaymentForm;
  isEditing: boolean;
  onEdit(): void;
  onShowPixCode(): void;
}

export function TotalRow({ form: { control }, isEditing, onEdit, onShowPixCode }: TotalRowProps) {
  const { t } = useTranslation();
  const [total, methods] = useWatch({ control, name: ['total', 'methods'] });
  const PixButton = useIsNarrowScreen() ? IconButton : Button;
  const totalCents = parseAmount(total).cents;
  // Only a press focuses the field. A remount must not open the keyboard or select the typed text.
  const [wasEditingOnMount] = useState(isEditing);

  return (
    <View style={styles.row}>
      {isEditing || totalCents === undefined ? (
        <View style={styles.field}>
          <MoneyField
            control={control}
            name="total"
            label={t('finish.total')}
            autoFocus={!wasEditingOnMount}
            selectTextOnFocus
          />
        </View>
      ) : (
        <Touchable
          aria-label={t('finish.editTotal', { amount: formatMoney(totalCents) })}
          onPress={() => onEdit()}
        >
          <Text variant="hint" color="textSecondary">
            {t('finish.total')}
          </Text>
          <View style={styles.amount}>
            <Text variant="display">{formatMoney(totalCents)}</Text>
            <Icon icon={Pencil} color="textSecondary" size={16} />
          </View>
        </Touchable>
      )}
      {methods.includes('pix') && (
        <PixButton
          size="regular"
          variant="secondary"
          icon={QrCode}
          label={t('finish.showPixCode')}
          onPress={() => onShowPixCode()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  field: { flex: 1, minWidth: 140 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
