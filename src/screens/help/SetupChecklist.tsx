import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Printer from 'lucide-react-native/icons/printer';
import Tv from 'lucide-react-native/icons/tv';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import type { Business } from '../../api/business';
import { useGetDisplaysQuery } from '../../api/displays';
import { useGetInvitesQuery, useGetMembersQuery } from '../../api/members';
import { IconButton, Row, RowGroup } from '../../components';
import { useServerNow } from '../../features/connection';
import { preferencesChanged, selectPreferences } from '../../features/preferences';
import { useAccount } from '../../hooks/useAccount';
import { useAppDispatch, useAppSelector } from '../../store';

/** Returns no steps until the server has said which are done. */
function useSetupSteps(business: Business) {
  const navigation = useNavigation();
  const { printedPosterBusinessId } = useAppSelector(selectPreferences);
  const displays = useGetDisplaysQuery().data;
  const members = useGetMembersQuery().data;
  const invites = useGetInvitesQuery().data;
  if (!displays || !members || !invites) {
    return [];
  }
  return [
    {
      id: 'hours',
      icon: Clock,
      isDone: business.openingHours.length > 0,
      onPress: () => navigation.navigate('OpeningHours'),
    },
    {
      id: 'poster',
      icon: Printer,
      isDone: printedPosterBusinessId === business.id,
      onPress: () => navigation.navigate('Drawer', { screen: 'Share' }),
    },
    {
      id: 'tv',
      icon: Tv,
      isDone: displays.some(({ kind }) => kind === 'tv'),
      onPress: () => navigation.navigate('Drawer', { screen: 'Displays' }),
    },
    {
      id: 'team',
      icon: Users,
      isDone: members.length > 1 || invites.length > 0,
      onPress: () => navigation.navigate('Team'),
    },
  ] as const;
}

function SetupSteps({ business }: { business: Business }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const steps = useSetupSteps(business);
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        label={t('help.checklist.title')}
        hint={t('help.checklist.progress', { doneCount, stepCount: steps.length })}
        trailing={
          <IconButton
            icon={X}
            label={t('help.checklist.dismiss')}
            onPress={() =>
              dispatch(preferencesChanged({ dismissedChecklistBusinessId: business.id }))
            }
          />
        }
      />
      {steps.map(({ id, icon, isDone, onPress }) => (
        <Row
          key={id}
          icon={isDone ? Check : icon}
          tone={isDone ? 'success' : 'brand'}
          label={t(`help.checklist.steps.${id}`)}
          value={isDone ? t('help.checklist.done') : undefined}
          onPress={onPress}
        />
      ))}
    </RowGroup>
  );
}

/** Shown to the owner during the trial period, until every step is done or they dismiss it. */
export function SetupChecklist() {
  const { member, business } = useAccount();
  const { dismissedChecklistBusinessId } = useAppSelector(selectPreferences);
  const now = useServerNow();
  const isVisible =
    member?.role === 'owner' &&
    business !== undefined &&
    business.id !== dismissedChecklistBusinessId &&
    now < Date.parse(business.subscription.trialEndsAt);
  return isVisible && <SetupSteps business={business} />;
}
