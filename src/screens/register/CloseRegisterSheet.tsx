import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMoney, parseAmount } from '../../../common/money';
import { useCloseRegisterMutation, type Register } from '../../api/register';
import { IconTile, Notice, showToast } from '../../components';
import { MoneyField } from '../../components/money';
import { useIsOffline } from '../../features/connection';
import { describeDifference } from './describeRegister';
import { FormSheet } from './FormSheet';
import { useAmountForm } from './useAmountForm';

interface CloseRegisterSheetProps {
  register: Register;
  /** While changes wait in the outbox, the expected amount is out of date. */
  hasPendingChanges: boolean;
  onClose(): void;
}

export function CloseRegisterSheet({
  register,
  hasPendingChanges,
  onClose,
}: CloseRegisterSheetProps) {
  const { t } = useTranslation();
  const isBlocked = useIsOffline() || hasPendingChanges;
  const [closeRegister] = useCloseRegisterMutation();
  const { form, submit } = useAmountForm(async (countedCents) => {
    await closeRegister({ id: register.id, countedCents }).unwrap();
    onClose();
    showToast({ title: t('register.closing.done') });
  });
  const typedCents = parseAmount(useWatch({ control: form.control, name: 'amount' })).cents;

  return (
    <FormSheet
      form={form}
      title={t('register.closing.action')}
      subtitle={t('register.closing.expected', { amount: formatMoney(register.expectedCents) })}
      leading={<IconTile icon={Lock} />}
      submitLabel={t('register.closing.submit')}
      isSubmitDisabled={isBlocked}
      onSubmit={submit}
      onClose={onClose}
    >
      <MoneyField
        control={form.control}
        name="amount"
        label={t('register.subjects.countedAmount')}
        hint={t('register.closing.hint')}
      />
      {isBlocked && (
        <Notice tone="warning" icon={CloudOff} message={t('register.closing.blocked')} />
      )}
      {!isBlocked && typedCents !== undefined && (
        <Notice {...describeDifference(typedCents - register.expectedCents, t)} />
      )}
    </FormSheet>
  );
}
