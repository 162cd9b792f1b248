import Armchair from 'lucide-react-native/icons/armchair';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BoardQueue, BoardSnapshot } from '../../api/board';
import type { ServicePoint } from '../../api/servicePoints';
import { ChoiceSheet, Header, IconButton, Pill } from '../../components';
import { preferencesChanged } from '../../features/preferences';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useAppDispatch } from '../../store';
import { spacing } from '../../theme';
import { getWaitingTickets } from './boardModel';
import { describeAvailability } from './describeAvailability';

interface BoardHeaderProps {
  board: BoardSnapshot;
  queue: BoardQueue;
  servicePoint: ServicePoint | undefined;
  onOpenQueueSheet(): void;
}

export function BoardHeader({ board, queue, servicePoint, onOpenQueueSheet }: BoardHeaderProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const servicePointIcon = useIsNarrowScreen() ? undefined : Armchair;

  return (
    <Header
      leading="menu"
      title={board.business.name}
      subtitle={describeAvailability(board)}
      trailing={
        servicePoint && (
          <Pill
            surface="header"
            icon={servicePointIcon}
            trailingIcon={ChevronDown}
            label={servicePoint.name}
            aria-label={`${t('board.servicePoint')}: ${servicePoint.name}`}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <View style={styles.tabRow}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View role="tablist" style={styles.tabs}>
            {board.queues.map((tabQueue) => (
              <Pill
                key={tabQueue.id}
                role="tab"
                surface="header"
                label={tabQueue.name}
                count={getWaitingTickets(tabQueue).length}
                isSelected={tabQueue.id === queue.id}
                style={styles.tab}
                onPress={() => dispatch(preferencesChanged({ queueId: tabQueue.id }))}
              />
            ))}
          </View>
        </ScrollView>
        <IconButton
          icon={Link}
          label={t('board.queue.open')}
          variant="header"
          style={styles.queueButton}
          onPress={onOpenQueueSheet}
        />
      </View>
      {isPickerOpen && (
        <ChoiceSheet
          label={t('board.servicePoint')}
          options={board.servicePoints.map(({ id, name }) => ({ value: id, label: name }))}
          value={servicePoint?.id}
          onChange={(servicePointId) => dispatch(preferencesChanged({ servicePointId }))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Header>
  );
}

const styles = StyleSheet.create({
  tabRow: { flexDirection: 'row', alignItems: 'center' },
  tabs: { flexDirection: 'row', gap: spacing.sm },
  tab: { maxWidth: 220 },
  queueButton: { marginRight: -spacing.sm },
});
