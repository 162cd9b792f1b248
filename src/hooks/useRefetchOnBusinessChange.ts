import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { selectBoard } from '../api/board';
import { useAppSelector } from '../store';

/**
 * Calls a query's `refetch` whenever anything in the business changes, on any device. Drawer
 * screens stay mounted, so one that is out of focus waits until it is shown again.
 */
export function useRefetchOnBusinessChange(refetch: () => unknown): void {
  const version = useAppSelector((state) => selectBoard(state)?.version);
  const previousVersionRef = useRef(version);
  const isFocused = useIsFocused();
  const handleChange = useEffectEvent(refetch);

  useEffect(() => {
    if (isFocused && version !== undefined && version !== previousVersionRef.current) {
      previousVersionRef.current = version;
      handleChange();
    }
  }, [isFocused, version]);
}
