import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';

import { formatMoney } from '../../../common/money';
import { useOpenRegisterMutation } from '../../api/register';
import { IconTile, showToast, Text } from '../../components';
import { MoneyField } from '../../components/money';
import { FormSheet } from './FormSheet';
import { useAmountForm, type AmountForm } from './useAmountForm';

/** The form stays in its submitting state until `onOpened` settles. */
export function useOpenRegisterForm(onOpened: () => unknown): AmountForm {
  const { t } = useTranslation();
  const [openRegister] = useOpenRegisterMutation();
  return useAmountForm(async (openingFloatCents) => {
    const register = await openRegister({ openingFloatCents }).unwrap();
    await onOpened();
    if ('openingFloatCents' in register && register.openingFloatCents !== openingFloatCents) {
      const amount = formatMoney(register.openingFloatCents);
      showToast({ tone: 'warning', title: t('register.opening.alreadyOpen', { amount }) });
    }
  });
}

export function OpeningFloatField({ form, submit }: AmountForm) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{t('register.opening.message')}</Text>
      <MoneyField
        control={form.control}
        name="amount"
        label={t('register.subjects.openingFloat')}
        hint={t('register.opening.hint')}
        onSubmitEditing={submit}
      />
    </>
  );
}

export function OpenRegisterSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const opening = useOpenRegisterForm(onClose);
  return (
    <FormSheet
      form={opening.form}
      title={t('register.opening.action')}
      leading={<IconTile icon={LockOpen} />}
      submitLabel={t('register.opening.submit')}
      onSubmit={opening.submit}
      onClose={onClose}
    >
      <OpeningFloatField {...opening} />
    </FormSheet>
  );
}
