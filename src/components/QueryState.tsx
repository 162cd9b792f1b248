import type { ReactNode } from 'react';

import { translateErrorCode } from '../i18n';
import { ErrorState } from './ErrorState';
import { Skeleton, SkeletonRows } from './Skeleton';

interface QueryStateProps<Data> {
  /** The result of an RTK Query hook. */
  query: { currentData?: Data; error?: { code?: string }; isFetching: boolean; refetch(): unknown };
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
