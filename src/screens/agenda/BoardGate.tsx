import type { ReactNode } from 'react';

import { useGetBoardQuery, type BoardSnapshot } from '../../api/board';
import { QueryPlaceholder, ScrollScreen } from '../../components';

interface BoardGateProps {
  /** Shown over the skeleton or the error. */
  header: ReactNode;
  skeleton?: ReactNode;
  children(board: BoardSnapshot): ReactNode;
}

/** Renders a screen once the board, which has today's business date and the queues, is known. */
export function BoardGate({ header, skeleton, children }: BoardGateProps) {
  const boardQuery = useGetBoardQuery();
  if (boardQuery.currentData) {
    return children(boardQuery.currentData);
  }
  return (
    <ScrollScreen header={header}>
      <QueryPlaceholder query={boardQuery} skeleton={skeleton} />
    </ScrollScreen>
  );
}
