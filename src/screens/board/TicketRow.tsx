import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Ticket } from '../../api/tickets';
import { Badge, Icon, RowLabel, Text, Touchable } from '../../components';
import { useServerNow } from '../../features/connection';
import { radius, spacing, useThemedStyles, type Theme } from '../../theme';
import { countWholeMinutes } from './boardModel';
import { describeTicket } from './describeTicket';
import { CodeTile, TicketCode } from './TicketCode';

const LONG_WAIT_MINUTES = 30;

/** The rows of a virtualized section draw one card between them. */
interface RowEdges {
  isFirst: boolean;
  isLast: boolean;
}

function RowFrame({ isFirst, isLast, children }: PropsWithChildren<RowEdges>) {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.frame, isFirst && styles.first, isLast && styles.last]}>{children}</View>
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

interface TicketRowProps extends RowEdges {
  ticket: Ticket;
  onPress(ticketId: string): void;
}

function TicketRowView({ ticket, onPress, ...edges }: TicketRowProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <RowFrame {...edges}>
      <Touchable
        accessibilityHint={t('board.ticketOptions', { code: ticket.code })}
        style={styles.content}
        onPress={() => onPress(ticket.id)}
      >
        <TicketCode ticket={ticket} />
        <RowLabel label={ticket.name} hint={describeTicket(ticket, t)} maxLineCount={2} />
        <WaitTime joinedAt={ticket.joinedAt} />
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
export function PendingTicketRow({ name, ...edges }: RowEdges & { name: string }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <RowFrame {...edges}>
      <View accessible style={styles.content}>
        <CodeTile tone="warning">
          <Icon icon={CloudUpload} color="warning" />
        </CodeTile>
        <RowLabel label={name} hint={t('board.pendingTicket')} />
      </View>
    </RowFrame>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    first: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      marginBottom: spacing.lg,
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
  });
