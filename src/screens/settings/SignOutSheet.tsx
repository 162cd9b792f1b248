import { useTranslation } from 'react-i18next';

import { ConfirmSheet, Notice } from '../../components';
import { signOut } from '../../features/auth';
import { selectFailedEntries, selectPendingEntries } from '../../features/outbox';
import { useAppDispatch, useAppSelector } from '../../store';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const unsentCount = useAppSelector(
    (state) => selectPendingEntries(state).length + selectFailedEntries(state).length,
  );
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={t(unsentCount > 0 ? 'settings.signOut.anyway' : 'settings.signOut.confirm')}
      isDestructive={unsentCount > 0}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice tone="warning" message={t('settings.signOut.unsent', { count: unsentCount })} />
      )}
    </ConfirmSheet>
  );
}
