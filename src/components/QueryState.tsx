import type { ReactNode } from 'react';

import { translateErrorCode } from '../i18n';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonRows } from './Skeleton';

/** The result of an RTK Query hook. */
export interface QueryResult<Data> {
  currentData?: Data;
  error?: { code?: string };
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  /** `SkeletonBlock`s and `SkeletonRows` in the shape of the content. */
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Shows cached data even when a refetch fails; with no data, a skeleton or an error with retry. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  children,
}: QueryStateProps<Data>) {
  if (query.currentData !== undefined) {
    return children(query.currentData);
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={translateErrorCode(query.error.code)} onRetry={query.refetch} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}
