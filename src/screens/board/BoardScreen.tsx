import { useTranslation } from 'react-i18next';

import { useGetBoardQuery } from '../../api/board';
import { Header, QueryState, ScrollScreen, SkeletonBlock, SkeletonRows } from '../../components';
import { selectPreferences } from '../../features/preferences';
import { useAppSelector } from '../../store';
import { radius } from '../../theme';
import { NoQueuesState } from '../queues/NoQueuesState';
import { findChosenItem } from './boardModel';
import { QueueBoard } from './QueueBoard';

const SKELETON = (
  <>
    <SkeletonBlock height={150} borderRadius={radius.hero} />
    <SkeletonRows rowCount={5} />
  </>
);

export function BoardScreen() {
  const { t } = useTranslation();
  const boardQuery = useGetBoardQuery();
  const board = boardQuery.currentData;
  const queue = findChosenItem(board?.queues, useAppSelector(selectPreferences).queueId);

  if (board && queue) {
    return <QueueBoard board={board} queue={queue} onRefresh={boardQuery.refetch} />;
  }
  return (
    <ScrollScreen
      header={<Header leading="menu" title={board?.business.name ?? t('navigation.board')} />}
      onRefresh={boardQuery.refetch}
    >
      <QueryState query={boardQuery} skeleton={SKELETON}>
        {() => <NoQueuesState />}
      </QueryState>
    </ScrollScreen>
  );
}
