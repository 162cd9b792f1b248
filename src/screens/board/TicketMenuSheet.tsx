import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserX from 'lucide-react-native/icons/user-x';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';

import { formatPhone, joinDetails } from '../../../common/format';
import type { Ticket } from '../../api/tickets';
import { Notice, Row, RowGroup, Sheet, type IconComponent } from '../../components';
import { ContactButtons } from '../../components/ContactButtons';
import { useServerNow } from '../../features/connection';
import type { Tone } from '../../theme';
import { CheckInRow } from '../agenda/CheckInRow';
import { getStateStartTime, UNDO_WINDOW_MS } from './boardModel';
import { describeTicket } from './describeTicket';
import { TicketCode } from './TicketCode';
import type { TicketAction, TicketActions } from './useTicketActions';

const ACTIONS_BY_STATE: Partial<Record<Ticket['state'], TicketAction[]>> = {
  waiting: ['call', 'gaveup'],
  called: ['arrived', 'recall', 'skip', 'noshow', 'gaveup', 'undo'],
  inService: ['finish', 'undo'],
};

const ACTION_APPEARANCES: Record<TicketAction, { icon: IconComponent; tone: Tone }> = {
  call: { icon: Megaphone, tone: 'brand' },
  recall: { icon: Volume2, tone: 'brand' },
  arrived: { icon: Check, tone: 'success' },
  finish: { icon: CheckCheck, tone: 'success' },
  skip: { icon: SkipForward, tone: 'warning' },
  noshow: { icon: UserX, tone: 'danger' },
  gaveup: { icon: DoorOpen, tone: 'danger' },
  undo: { icon: Undo2, tone: 'neutral' },
};

/** The card of a ticket at this service point has these as buttons. */
const CARD_ACTIONS: TicketAction[] = ['arrived', 'recall', 'finish'];

interface TicketMenuSheetProps {
  ticket: Ticket;
  businessName: string;
  hasCard: boolean;
  actions: TicketActions;
  onClose(): void;
}

export function TicketMenuSheet({
  ticket,
  businessName,
  hasCard,
  actions,
  onClose,
}: TicketMenuSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canUndo = useServerNow(5_000) - getStateStartTime(ticket) < UNDO_WINDOW_MS;
  const isLocked = actions.isLocked(ticket);
  const menuActions = (ACTIONS_BY_STATE[ticket.state] ?? [])
    .filter((action) => action !== 'undo' || canUndo)
    .filter((action) => !hasCard || !CARD_ACTIONS.includes(action));

  const undoLabel = t(ticket.state === 'called' ? 'board.undoCall' : 'board.undoArrival');
  const details = joinDetails(describeTicket(ticket, t), ticket.phone && formatPhone(ticket.phone));
  const message = t(
    ticket.state === 'waiting' ? 'board.contact.nearMessage' : 'board.contact.calledMessage',
    { name: ticket.name, code: ticket.code, businessName },
  );

  return (
    <Sheet
      title={ticket.name}
      subtitle={details}
      leading={<TicketCode ticket={ticket} />}
      onClose={onClose}
    >
      {isLocked && <Notice tone="warning" icon={CloudOff} message={t('errors.network_error')} />}
      <RowGroup>
        {ticket.state === 'waiting' && !ticket.checkedInAt && !!ticket.appointmentId && (
          <CheckInRow
            appointmentId={ticket.appointmentId}
            isDisabled={isLocked}
            onPress={onClose}
          />
        )}
        {menuActions.map((action) => (
          <Row
            key={action}
            {...ACTION_APPEARANCES[action]}
            label={action === 'undo' ? undoLabel : t(`board.actions.${action}`)}
            hint={action === 'skip' ? t('board.skipHint') : undefined}
            hasChevron={false}
            isDisabled={isLocked}
            onPress={() => {
              onClose();
              actions.runAction(action, ticket);
            }}
          />
        ))}
        <Row
          icon={Pencil}
          tone="neutral"
          label={t('board.form.editAction')}
          onPress={() => {
            onClose();
            navigation.navigate('EditTicket', { ticket });
          }}
        />
      </RowGroup>
      {!!ticket.phone && <ContactButtons phone={ticket.phone} message={message} />}
    </Sheet>
  );
}
