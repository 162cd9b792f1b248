import { useTranslation } from 'react-i18next';

import { useUnblockDayMutation } from '../../api/blockedDays';
import { showToast, type ButtonProps } from '../../components';
import { showErrorToast } from '../../components/showErrorToast';
import { useAccount } from '../../hooks/useAccount';

/** The props of a button that unblocks the day, or undefined for a member who may not. */
export function useUnblockButton(blockedDayId: string | undefined): ButtonProps | undefined {
  const { t } = useTranslation();
  const { isOwner } = useAccount();
  const [unblockDay, { isLoading }] = useUnblockDayMutation();
  if (!isOwner || !blockedDayId) {
    return undefined;
  }
  return {
    label: t('agenda.blocked.unblock'),
    isLoading,
    onPress: () =>
      unblockDay(blockedDayId)
        .unwrap()
        .then(() => showToast({ title: t('agenda.blocked.unblocked') }), showErrorToast),
  };
}
