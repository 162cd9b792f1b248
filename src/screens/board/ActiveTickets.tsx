import Armchair from 'lucide-react-native/icons/armchair';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { joinDetails } from '../../../common/format';
import type { BoardSnapshot } from '../../api/board';
import { Pill, SectionLabel } from '../../components';
import { spacing } from '../../theme';
import { getActiveTickets } from './boardModel';
import { CurrentTicketCard } from './CurrentTicketCard';
import type { TicketActions } from './useTicketActions';

interface ActiveTicketsProps {
  board: BoardSnapshot;
  servicePointId: string | undefined;
  actions: TicketActions;
  onOpenMenu(ticketId: string): void;
}

/** The called and in-service tickets of every queue: cards for this service point, then the rest. */
export function ActiveTickets({ board, servicePointId, actions, onOpenMenu }: ActiveTicketsProps) {
  const { t } = useTranslation();
  const activeEntries = board.queues.flatMap((queue) =>
    getActiveTickets(queue).map((ticket) => ({
      ticket,
      queueName: board.queues.length > 1 ? queue.name : undefined,
    })),
  );
  const ownEntries = activeEntries.filter(({ ticket }) => ticket.servicePointId === servicePointId);
  const otherEntries = activeEntries.filter((entry) => !ownEntries.includes(entry));

  return (
    <>
      {ownEntries.map((entry) => (
        <View key={entry.ticket.id} style={styles.card}>
          <CurrentTicketCard {...entry} actions={actions} onOpenMenu={onOpenMenu} />
        </View>
      ))}
      {otherEntries.length > 0 && (
        <View style={styles.others}>
          <SectionLabel label={t('board.otherServicePoints')} />
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.pills}
          >
            {otherEntries.map(({ ticket, queueName }) => (
              <Pill
                key={ticket.id}
                icon={ticket.state === 'called' ? Megaphone : Armchair}
                label={joinDetails(
                  ticket.servicePointName,
                  `${ticket.code} ${ticket.name}`,
                  queueName,
                )}
                accessibilityHint={t(
                  ticket.state === 'called' ? 'board.called' : 'board.inService',
                )}
                style={styles.pill}
                onPress={() => onOpenMenu(ticket.id)}
              />
            ))}
          </ScrollView>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.lg },
  others: { gap: spacing.xs, marginBottom: spacing.md },
  pills: { gap: spacing.sm },
  pill: { maxWidth: 280 },
});
