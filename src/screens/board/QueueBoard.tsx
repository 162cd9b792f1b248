import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BoardQueue, BoardSnapshot } from '../../api/board';
import { Notice, Screen, Touchable } from '../../components';
import { selectPreferences } from '../../features/preferences';
import { useAppSelector } from '../../store';
import { spacing } from '../../theme';
import { FinishSheet } from '../register/finish/FinishSheet';
import { SubscriptionNotice } from '../subscription/SubscriptionNotice';
import { BlockedTodayBanner } from '../agenda/BlockedTodayBanner';
import { ActiveTickets } from './ActiveTickets';
import { BoardFooter } from './BoardFooter';
import { BoardHeader } from './BoardHeader';
import { findChosenItem, findTicket } from './boardModel';
import { QueueSheet } from './QueueSheet';
import { TicketMenuSheet } from './TicketMenuSheet';
import { UndoBar } from './UndoBar';
import { useTicketActions } from './useTicketActions';
import { WaitingList } from './WaitingList';

interface QueueBoardProps {
  board: BoardSnapshot;
  queue: BoardQueue;
  onRefresh(): unknown;
}

export function QueueBoard({ board, queue, onRefresh }: QueueBoardProps) {
  const { t } = useTranslation();
  const { servicePointId } = useAppSelector(selectPreferences);
  const servicePoint = findChosenItem(board.servicePoints, servicePointId);
  const [finishTicketId, setFinishTicketId] = useState<string | null>(null);
  const actions = useTicketActions(
    servicePoint?.id,
    board.business.modules.register ? setFinishTicketId : undefined,
  );
  const [menuTicketId, setMenuTicketId] = useState<string | null>(null);
  const [isQueueSheetOpen, setIsQueueSheetOpen] = useState(false);

  const menuTicket = findTicket(board, menuTicketId);
  if (menuTicketId !== null && !menuTicket) {
    // The ticket left the board. An undo on another device must not reopen its menu.
    setMenuTicketId(null);
  }
  const finishTicket = findTicket(board, finishTicketId);
  if (finishTicketId !== null && finishTicket?.state !== 'inService') {
    setFinishTicketId(null);
  }
  const openQueueSheet = () => setIsQueueSheetOpen(true);

  const listHeader = (
    <>
      <SubscriptionNotice />
      {board.availability.status === 'day_blocked' && <BlockedTodayBanner today={board.dayKey} />}
      {queue.isPaused && (
        <Touchable style={styles.notice} onPress={openQueueSheet}>
          <Notice tone="warning" icon={CirclePause} hasChevron message={t('board.queue.paused')} />
        </Touchable>
      )}
      <ActiveTickets
        board={board}
        servicePointId={servicePoint?.id}
        actions={actions}
        onOpenMenu={setMenuTicketId}
      />
    </>
  );

  return (
    <Screen
      header={
        <BoardHeader
          board={board}
          queue={queue}
          servicePoint={servicePoint}
          onOpenQueueSheet={openQueueSheet}
        />
      }
      footer={<BoardFooter queue={queue} actions={actions} />}
    >
      <WaitingList
        queue={queue}
        header={listHeader}
        onOpenMenu={setMenuTicketId}
        onRefresh={onRefresh}
      />
      {actions.lastDismissal && <UndoBar dismissal={actions.lastDismissal} actions={actions} />}
      {menuTicket && (
        <TicketMenuSheet
          ticket={menuTicket}
          businessName={board.business.name}
          hasCard={menuTicket.servicePointId === servicePoint?.id}
          actions={actions}
          onClose={() => setMenuTicketId(null)}
        />
      )}
      {finishTicket && (
        <FinishSheet ticket={finishTicket} onClose={() => setFinishTicketId(null)} />
      )}
      {isQueueSheetOpen && (
        <QueueSheet
          queue={queue}
          business={board.business}
          onClose={() => setIsQueueSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.lg } });
