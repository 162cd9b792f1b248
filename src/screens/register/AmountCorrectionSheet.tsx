import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../common/money';
import { IconTile } from '../../components';
import { MoneyField } from '../../components/money';
import { hasChanges, useChangedValues } from '../../forms';
import { MOVEMENT_TILES } from './describeRegister';
import { FormSheet } from './FormSheet';
import { useAmountForm } from './useAmountForm';
import { useRegisterChange } from './useRegisterChange';

interface AmountCorrectionSheetProps {
  registerId: string;
  subject: 'openingFloat' | 'countedAmount';
  amountCents: number;
  onClose(): void;
}

export function AmountCorrectionSheet({
  registerId,
  subject,
  amountCents,
  onClose,
}: AmountCorrectionSheetProps) {
  const { t } = useTranslation();
  const submitChange = useRegisterChange(onClose);
  const name = t(`register.subjects.${subject}`);
  const buildAmounts = (cents: number) =>
    subject === 'openingFloat' ? { openingFloatCents: cents } : { countedCents: cents };
  const pickChangedValues = useChangedValues(buildAmounts(amountCents));
  const { form, submit } = useAmountForm(async (cents) => {
    const amounts = pickChangedValues(buildAmounts(cents));
    if (!hasChanges(amounts)) {
      return onClose();
    }
    return submitChange(
      { action: 'correctAmounts', registerId, amounts },
      t('register.changes.edited', { name, amount: formatMoney(cents) }),
    );
  }, amountCents);

  return (
    <FormSheet
      form={form}
      title={name}
      leading={<IconTile {...MOVEMENT_TILES[subject]} />}
      submitLabel={t('common.save')}
      onSubmit={submit}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amount"
        label={t('money.amount')}
        onSubmitEditing={submit}
      />
    </FormSheet>
  );
}
