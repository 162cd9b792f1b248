import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import { formatWaitRange } from '../../../common/format';
import type { BoardQueue } from '../../api/board';
import { addTicketWrite, type Ticket } from '../../api/tickets';
import { EmptyState, PullToRefresh, screenStyles, SectionLabel, Text } from '../../components';
import { useServerNow } from '../../features/connection';
import { usePendingEntries } from '../../features/outbox';
import { useSubscription } from '../../hooks/useSubscription';
import { spacing } from '../../theme';
import { SetupChecklist } from '../help/SetupChecklist';
import { getWaitingGroup, getWaitingTickets } from './boardModel';
import { PendingTicketRow, TicketRow } from './TicketRow';

const WAITING_GROUPS = ['due', 'priority', 'regular', 'scheduled'] as const;

interface Section {
  key: (typeof WAITING_GROUPS)[number] | 'pending';
  data: (Ticket | Pick<Ticket, 'id' | 'name'>)[];
}

function useSections(queue: BoardQueue): Section[] {
  const now = useServerNow();
  const waitingTickets = getWaitingTickets(queue);
  // The stream may deliver a ticket whose response was lost, before its entry leaves the outbox.
  const pendingTickets = usePendingEntries(addTicketWrite)
    .map((entry) => entry.args)
    .filter(
      ({ id, queueId }) =>
        queueId === queue.id && !queue.tickets.some((ticket) => ticket.id === id),
    );
  const sections: Section[] = [
    ...WAITING_GROUPS.map((key) => ({
      key,
      data: waitingTickets.filter((ticket) => getWaitingGroup(ticket, now) === key),
    })),
    { key: 'pending', data: pendingTickets },
  ];
  return sections.filter((section) => section.data.length > 0);
}

/** Offers the QR code, unless a blocked day or an expired subscription has disabled its link. */
function EmptyQueue({ queue }: { queue: BoardQueue }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = useSubscription()?.status === 'expired';
  const title = t('board.empty.title');
  if (queue.availability.status === 'day_blocked') {
    return <EmptyState icon={Coffee} title={title} />;
  }
  if (isExpired) {
    return <EmptyState icon={Coffee} title={title} message={t('board.empty.counterMessage')} />;
  }
  return (
    <EmptyState
      icon={Coffee}
      title={title}
      message={t('board.empty.message')}
      action={{
        label: t('board.empty.action'),
        icon: QrCode,
        onPress: () =>
          navigation.navigate('Drawer', { screen: 'Share', params: { queueId: queue.id } }),
      }}
    />
  );
}

interface WaitingListProps {
  queue: BoardQueue;
  header: ReactElement;
  /** Must keep its identity between renders, or every row re-renders. */
  onOpenMenu(ticketId: string): void;
  onRefresh(): unknown;
}

export function WaitingList({ queue, header, onOpenMenu, onRefresh }: WaitingListProps) {
  const { t } = useTranslation();
  const sections = useSections(queue);
  const lastWaitingSection = sections
    .filter(({ key }) => key !== 'pending' && key !== 'scheduled')
    .pop();
  const estimateLabel = queue.estimate && (
    <Text variant="hint" color="textSecondary">
      {t('board.estimate', { range: formatWaitRange(queue.estimate) })}
    </Text>
  );

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      initialNumToRender={15}
      contentContainerStyle={screenStyles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyQueue queue={queue} />}
      ListFooterComponent={sections.length + queue.tickets.length === 0 ? <SetupChecklist /> : null}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionLabel
            label={`${t(`board.sections.${section.key}`)} · ${section.data.length}`}
            trailing={section.key === lastWaitingSection?.key && estimateLabel}
          />
        </View>
      )}
      renderItem={({ item, index, section }) => {
        const edges = { isFirst: index === 0, isLast: index === section.data.length - 1 };
        return 'code' in item ? (
          <TicketRow {...edges} ticket={item} onPress={onOpenMenu} />
        ) : (
          <PendingTicketRow {...edges} name={item.name} />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ sectionHeader: { marginBottom: spacing.sm } });
