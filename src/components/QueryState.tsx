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

interface QueryPlaceholderProps {
  query: QueryResult<unknown>;
  /** `SkeletonBlock`s and `SkeletonRows` in the shape of the content. */
  skeleton?: ReactNode;
}

/** Stands in for a query that has no data: a skeleton, or an error with retry. */
export function QueryPlaceholder({ query, skeleton = <SkeletonRows /> }: QueryPlaceholderProps) {
  if (query.error && !query.isFetching) {
    return <ErrorState message={translateErrorCode(query.error.code)} onRetry={query.refetch} />;
  }
  return <Skeleton>{skeleton}</Skeleton>;
}

interface QueryStateProps<Data> extends QueryPlaceholderProps {
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Shows cached data even when a refetch fails, and otherwise a `QueryPlaceholder`. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  return query.currentData === undefined ? (
    <QueryPlaceholder query={query} skeleton={skeleton} />
  ) : (
    children(query.currentData)
  );
}
