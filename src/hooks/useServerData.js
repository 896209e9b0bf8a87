import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { rowsOf } from '../api/queries.js';
import { useRuntime } from '../context/runtime.js';

// Both take a function that picks a query. They pass on only what screens draw, so a refetch that
// brings nothing new redraws nothing.

export function useRecord(pick, options) {
  const query = { ...pick(useRuntime().queries), ...options };
  const { data, error, refetch } = useQuery(query);
  return { data, error, refetch, queryKey: query.queryKey };
}

export function usePages(pick, options) {
  const query = { ...pick(useRuntime().queries), ...options };
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery(query);
  const { listName } = query.meta;
  const rows = useMemo(() => rowsOf(data, listName), [data, listName]);
  const loadMore = () => hasNextPage && fetchNextPage({ cancelRefetch: false });
  return {
    data: data?.pages[0],
    rows,
    error,
    refetch,
    hasMore: hasNextPage,
    loadMore,
    queryKey: query.queryKey,
  };
}
