import { useTranslation } from 'react-i18next';

import { useUnblockDayMutation } from '../../api/blockedDays';
import { getErrorMessage } from '../../api/formErrors';
import { showToast, type ButtonProps } from '../../components';
import { useAccount } from '../../hooks/useAccount';

/** The props of a button that unblocks the day, or undefined for a member who may not. */
export function useUnblockButton(blockedDayId: string | undefined): ButtonProps | undefined {
  const { t } = useTranslation();
  const isOwner = useAccount().member?.role === 'owner';
  const [unblockDay, { isLoading }] = useUnblockDayMutation();
  if (!isOwner || !blockedDayId) {
    return undefined;
  }
  return {
    label: t('agenda.blocked.unblock'),
    isLoading,
    async onPress() {
      const { error } = await unblockDay(blockedDayId);
      showToast(
        error
          ? { tone: 'danger', title: getErrorMessage(error) }
          : { tone: 'success', title: t('agenda.blocked.unblocked') },
      );
    },
  };
}
