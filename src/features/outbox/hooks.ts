import { useCallback, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '../../store';
import { selectPendingEntries, type OutboxEntry } from './outboxSlice';
import { submitWrite, type OutboxWrite, type WriteOutcome } from './submitWrite';

/** Returns the function that submits `write`. Its `title` names the write while it is pending. */
export function useOutboxWrite<Args, Data>(
  write: OutboxWrite<Args, Data>,
): (args: Args, title: string) => Promise<WriteOutcome<Data>> {
  const dispatch = useAppDispatch();
  return useCallback((args, title) => dispatch(submitWrite(write, args, title)), [dispatch, write]);
}

/** The entries of `write` that wait to be sent, oldest first, for a list to show as pending. */
export function usePendingEntries<Args>(write: OutboxWrite<Args>): OutboxEntry<Args>[] {
  const entries = useAppSelector(selectPendingEntries);
  return useMemo(
    () => entries.filter((entry): entry is OutboxEntry<Args> => entry.kind === write.kind),
    [entries, write.kind],
  );
}
