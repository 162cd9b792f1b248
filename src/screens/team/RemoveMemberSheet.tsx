import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/formErrors';
import { useRemoveMemberMutation, type TeamMember } from '../../api/members';
import { ConfirmSheet } from '../../components';

export function RemoveMemberSheet({ member, onClose }: { member: TeamMember; onClose(): void }) {
  const { t } = useTranslation();
  const [removeMember, { error, isLoading }] = useRemoveMemberMutation();
  return (
    <ConfirmSheet
      title={t('team.remove.title', { name: member.displayName })}
      message={t('team.remove.message')}
      error={error && getErrorMessage(error)}
      confirmLabel={t('common.remove')}
      isDestructive
      isLoading={isLoading}
      onConfirm={async () => {
        if (!(await removeMember(member.uid)).error) {
          onClose();
        }
      }}
      onClose={onClose}
    />
  );
}
