import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate } from '../../../common/format';
import { getErrorMessage } from '../../api/formErrors';
import { useRevokeInviteMutation, type Invite } from '../../api/members';
import { Button, Card, RowGroup, Sheet, Text } from '../../components';
import { CopyRow, ShareRow } from '../../components/sharingRows';
import { useAccount } from '../../hooks/useAccount';

export function useInviteExpiryLabel(): (invite: Invite) => string {
  const { t, i18n } = useTranslation();
  const { timeZone } = useAccount();
  return ({ expiresAt }) =>
    t('team.invite.expiry', { date: formatDate(expiresAt, timeZone, i18n.language, 'short') });
}

export function InviteSheet({ invite, onClose }: { invite: Invite; onClose(): void }) {
  const { t } = useTranslation();
  const { business } = useAccount();
  const getExpiryLabel = useInviteExpiryLabel();
  const [revokeInvite, { isLoading }] = useRevokeInviteMutation();
  const [error, setError] = useState<unknown>();
  const code = invite.inviteCode;
  return (
    <Sheet
      title={t('team.invite.title')}
      subtitle={getExpiryLabel(invite)}
      error={error ? getErrorMessage(error) : undefined}
      footer={
        <Button
          label={t('team.invite.revoke')}
          variant="dangerLink"
          isLoading={isLoading}
          onPress={() => revokeInvite(invite.id).unwrap().then(onClose, setError)}
        />
      }
      onClose={onClose}
    >
      <Card>
        <Text variant="display" color="brand" isCentered selectable>
          {code}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('team.invite.instructions')}
        </Text>
      </Card>
      <RowGroup>
        <ShareRow
          label={t('team.invite.share')}
          text={t('team.invite.message', { businessName: business?.name, code })}
          onError={setError}
        />
        <CopyRow label={t('team.invite.copy')} copiedLabel={t('team.invite.copied')} text={code} />
      </RowGroup>
    </Sheet>
  );
}
