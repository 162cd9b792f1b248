import Ticket from 'lucide-react-native/icons/ticket';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCreateInviteMutation,
  useGetInvitesQuery,
  useGetMembersQuery,
  type Invite,
  type TeamMember,
} from '../../api/members';
import {
  Badge,
  Button,
  EmptyState,
  Header,
  IconButton,
  QueryState,
  Row,
  RowGroup,
  screenStyles,
  ScrollScreen,
  SkeletonRows,
  Text,
} from '../../components';
import { showErrorToast } from '../../components/showErrorToast';
import { useRefetchOnBusinessChange } from '../../hooks/useRefetchOnBusinessChange';
import { InviteSheet, useInviteExpiryLabel } from './InviteSheet';
import { RemoveMemberSheet } from './RemoveMemberSheet';

export function TeamScreen() {
  const { t } = useTranslation();
  const membersQuery = useGetMembersQuery();
  const invitesQuery = useGetInvitesQuery();
  const [createInvite, { isLoading: isInviting }] = useCreateInviteMutation();
  const getExpiryLabel = useInviteExpiryLabel();
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  const [memberToRemove, setMemberToRemove] = useState<TeamMember | null>(null);
  const refetchTeam = () => Promise.all([membersQuery.refetch(), invitesQuery.refetch()]);
  useRefetchOnBusinessChange(refetchTeam);

  const renderMember = (member: TeamMember) => (
    <Row
      key={member.uid}
      icon={UserRound}
      label={member.displayName}
      hint={member.email}
      isHintSingleLine
      trailing={
        member.role === 'owner' ? (
          <Badge label={t('common.roles.owner')} />
        ) : (
          <IconButton
            icon={UserMinus}
            label={t('team.remove.label', { name: member.displayName })}
            onPress={() => setMemberToRemove(member)}
          />
        )
      }
    />
  );

  const renderInvite = (invite: Invite) => (
    <Row
      key={invite.id}
      icon={Ticket}
      tone="info"
      label={invite.inviteCode}
      hint={getExpiryLabel(invite)}
      onPress={() => setOpenInvite(invite)}
    />
  );

  return (
    <>
      <ScrollScreen
        header={<Header leading="back" title={t('team.title')} />}
        footer={
          <Button
            label={t('team.invite.create')}
            icon={UserPlus}
            size="large"
            isLoading={isInviting}
            style={screenStyles.mainAction}
            onPress={() => createInvite().unwrap().then(setOpenInvite, showErrorToast)}
          />
        }
        onRefresh={refetchTeam}
      >
        <QueryState query={membersQuery}>
          {(members) => (
            <>
              <RowGroup title={t('team.members')}>{members.map(renderMember)}</RowGroup>
              <QueryState query={invitesQuery} skeleton={<SkeletonRows rowCount={1} />}>
                {(invites) =>
                  invites.length > 0 && (
                    <RowGroup title={t('team.pendingInvites')}>
                      {invites.map(renderInvite)}
                    </RowGroup>
                  )
                }
              </QueryState>
              {members.length === 1 ? (
                <EmptyState
                  icon={Users}
                  title={t('team.noAttendants')}
                  message={t('team.attendantAccess')}
                />
              ) : (
                <Text variant="hint" color="textSecondary">
                  {t('team.attendantAccess')}
                </Text>
              )}
            </>
          )}
        </QueryState>
      </ScrollScreen>
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInvite(null)} />}
      {memberToRemove && (
        <RemoveMemberSheet member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </>
  );
}
