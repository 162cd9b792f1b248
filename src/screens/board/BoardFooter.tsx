import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../common/format';
import type { BoardQueue } from '../../api/board';
import { Button, IconButton, screenStyles } from '../../components';
import { useIsOffline, useServerNow } from '../../features/connection';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { getWaitingGroup, getWaitingTickets } from './boardModel';
import type { TicketActions } from './useTicketActions';

export function BoardFooter({ queue, actions }: { queue: BoardQueue; actions: TicketActions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { isBusy, runGuarded } = useGuardedAction();
  const callIcon = useIsNarrowScreen() ? undefined : Megaphone;

  const now = useServerNow();
  // Before its start, a booking is called only if the customer has checked in.
  const nextTicket = getWaitingTickets(queue).find(
    (ticket) => ticket.checkedInAt || getWaitingGroup(ticket, now) !== 'scheduled',
  );
  const callLabel = joinDetails(t('board.callNext'), nextTicket?.code);

  return (
    <>
      <IconButton
        icon={UserPlus}
        label={t('board.form.addTitle')}
        variant="outline"
        isDisabled={queue.availability.status === 'day_blocked'}
        size="large"
        onPress={() =>
          navigation.navigate('AddTicket', { queueId: queue.id, queueName: queue.name })
        }
      />
      <Button
        label={isOffline ? t('errors.network_error') : callLabel}
        icon={isOffline ? WifiOff : callIcon}
        size="large"
        isDisabled={isOffline}
        isLoading={isBusy}
        style={screenStyles.mainAction}
        onPress={() => runGuarded(() => actions.callNext(queue.id))}
      />
    </>
  );
}
