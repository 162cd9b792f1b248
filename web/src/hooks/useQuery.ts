import { useCallback, useEffect, useState } from 'preact/hooks';
import { getBackoffDelayMs } from '../../../common/reconnect';
import { type ApiError, requireApiError } from '../api/client';

export interface Query<Data> {
  /** The latest result. It stays during a refetch, and after one that fails. */
  data?: Data;
  error?: ApiError;
  refetch(): void;
}

/**
 * Calls `fetchData`, and again whenever its identity changes, so memoize it. Network and server
 * errors are retried with backoff.
 */
export function useQuery<Data>(fetchData: () => Promise<Data>): Query<Data> {
  const [result, setResult] = useState<{ data?: Data; error?: ApiError }>({});
  const [refetchCount, setRefetchCount] = useState(0);
  const refetch = useCallback(() => {
    setResult(({ data }) => ({ data }));
    setRefetchCount((count) => count + 1);
  }, []);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer: number | undefined;

    async function loadData(failureCount: number): Promise<void> {
      try {
        const data = await fetchData();
        if (isCurrent) {
          setResult({ data });
        }
      } catch (caught) {
        const error = requireApiError(caught);
        if (!isCurrent) {
          return;
        }
        setResult(({ data }) => ({ data, error }));
        if (error.status === 0 || error.status === 429 || error.status >= 500) {
          retryTimer = window.setTimeout(
            loadData,
            getBackoffDelayMs(failureCount),
            failureCount + 1,
          );
        }
      }
    }

    loadData(0);
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [fetchData, refetchCount]);

  return { ...result, refetch };
}
