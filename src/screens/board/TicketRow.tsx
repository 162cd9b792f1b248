import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { formatTime } from '../../../common/format';
import type { Ticket } from '../../api/tickets';
import {
  Badge,
  GroupedListItem,
  Icon,
  RowLabel,
  Text,
  Touchable,
  type GroupPosition,
} from '../../components';
import { useServerNow } from '../../features/connection';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { countWholeMinutes } from './boardModel';
import { describeTicket } from './describeTicket';
import { CodeTile, TicketCode } from './TicketCode';

const LONG_WAIT_MINUTES = 30;

function RowFrame({ children, ...groupPosition }: PropsWithChildren<GroupPosition>) {
  return (
    <View style={groupPosition.isLast && styles.sectionEnd}>
      <GroupedListItem {...groupPosition}>{children}</GroupedListItem>
    </View>
  );
}

function WaitTime({ joinedAt }: { joinedAt: string }) {
  const { t } = useTranslation();
  const minuteCount = countWholeMinutes(Date.parse(joinedAt), useServerNow());
  const label = minuteCount === 0 ? t('board.now') : t('board.minutes', { minuteCount });
  return minuteCount >= LONG_WAIT_MINUTES ? (
    <Badge tone="warning" label={label} />
  ) : (
    <Text variant="label" color="textSecondary">
      {label}
    </Text>
  );
}

function BookedTime({ scheduledAt }: { scheduledAt: string }) {
  const { business } = useAccount();
  return business && <Badge tone="booking" label={formatTime(scheduledAt, business.timezone)} />;
}

interface TicketRowProps extends GroupPosition {
  ticket: Ticket;
  onPress(ticketId: string): void;
}

function TicketRowView({ ticket, onPress, ...groupPosition }: TicketRowProps) {
  const { t } = useTranslation();
  return (
    <RowFrame {...groupPosition}>
      <Touchable
        accessibilityHint={t('board.ticketOptions', { code: ticket.code })}
        style={styles.content}
        onPress={() => onPress(ticket.id)}
      >
        <TicketCode ticket={ticket} />
        <RowLabel label={ticket.name} hint={describeTicket(ticket, t)} maxLineCount={2} />
        {ticket.scheduledAt ? (
          <BookedTime scheduledAt={ticket.scheduledAt} />
        ) : (
          <WaitTime joinedAt={ticket.joinedAt} />
        )}
        <Icon icon={EllipsisVertical} color="textSecondary" />
      </Touchable>
    </RowFrame>
  );
}

/** Every call changes each ticket's `position` and `estimate`, which a row does not show. */
function areRowPropsEqual(previous: TicketRowProps, next: TicketRowProps): boolean {
  return (
    shallowEqual({ ...previous, ticket: null }, { ...next, ticket: null }) &&
    shallowEqual(
      { ...previous.ticket, position: null, estimate: null },
      { ...next.ticket, position: null, estimate: null },
    )
  );
}

export const TicketRow = memo(TicketRowView, areRowPropsEqual);

/** A ticket that waits in the outbox, and so has no code yet. */
export function PendingTicketRow({ name, ...groupPosition }: GroupPosition & { name: string }) {
  const { t } = useTranslation();
  return (
    <RowFrame {...groupPosition}>
      <View accessible style={styles.content}>
        <CodeTile tone="warning">
          <Icon icon={CloudUpload} color="warning" />
        </CodeTile>
        <RowLabel label={name} hint={t('board.pendingTicket')} />
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  sectionEnd: { marginBottom: spacing.lg },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
