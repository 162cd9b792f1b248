import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../common/format';
import type { Ticket } from '../../api/tickets';
import { Badge, Button, Card, IconButton, Text } from '../../components';
import { useServerNow } from '../../features/connection';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { radius, spacing, useTheme } from '../../theme';
import { countWholeMinutes, formatStopwatch, getStateStartTime } from './boardModel';
import { describeTicket } from './describeTicket';
import type { TicketAction, TicketActions } from './useTicketActions';

function StateBadge({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const isCalled = ticket.state === 'called';
  const stopwatch = formatStopwatch(useServerNow(1_000) - getStateStartTime(ticket));
  return (
    <Badge
      tone={isCalled ? 'brand' : 'success'}
      label={`${t(isCalled ? 'board.called' : 'board.inService')} ${stopwatch}`}
    />
  );
}

interface CurrentTicketCardProps {
  ticket: Ticket;
  /** Set when the business has several queues. */
  queueName: string | undefined;
  actions: TicketActions;
  onOpenMenu(ticketId: string): void;
}

/** A ticket that this device's service point has called or is serving. */
export function CurrentTicketCard({
  ticket,
  queueName,
  actions,
  onOpenMenu,
}: CurrentTicketCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { isBusy, runGuarded } = useGuardedAction();
  const RepeatButton = useIsNarrowScreen() ? IconButton : Button;
  const runAction = (action: TicketAction) => runGuarded(() => actions.runAction(action, ticket));

  const isCalled = ticket.state === 'called';
  const isLocked = actions.isLocked(ticket);
  const mainAction = isCalled ? 'arrived' : 'finish';
  const minuteCount = countWholeMinutes(
    Date.parse(ticket.joinedAt),
    Date.parse(ticket.calledAt ?? ticket.joinedAt),
  );
  const details = joinDetails(
    queueName,
    minuteCount > 0 ? t('board.waited', { minuteCount }) : undefined,
    describeTicket(ticket, t),
  );

  return (
    <Card style={[styles.card, { borderColor: isCalled ? colors.brand : colors.success }]}>
      <View>
        <View style={styles.codeRow}>
          <Text variant="hero">{ticket.code}</Text>
          <StateBadge ticket={ticket} />
        </View>
        <Text variant="title">{ticket.name}</Text>
        <Text variant="hint" color="textSecondary">
          {details}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label={t(`board.actions.${mainAction}`)}
          icon={isCalled ? Check : CheckCheck}
          variant="success"
          isDisabled={isLocked}
          isLoading={isBusy}
          style={styles.mainButton}
          onPress={() => runAction(mainAction)}
        />
        {isCalled && (
          <RepeatButton
            size="regular"
            label={t('board.repeat')}
            icon={Volume2}
            variant="secondary"
            isDisabled={isLocked || isBusy}
            onPress={() => runAction('recall')}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={t('board.ticketOptions', { code: ticket.code })}
          variant="secondary"
          size="regular"
          onPress={() => onOpenMenu(ticket.id)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1.5, borderRadius: radius.hero },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  mainButton: { flex: 1 },
});
