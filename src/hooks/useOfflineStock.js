import { useEffect } from 'react';
import { useIsOnline, useRuntime } from '../context/runtime.js';
import { useMyJobs } from './useJobs.js';
import { useMe } from './useMe.js';
import { useTotals } from './useMoney.js';

// Long enough for Home's own requests to have had the network to themselves.
const STOCK_UP_AFTER_MS = 2000;

/** Fetches History and the invoices, so that they open without signal: once for each change, not at every start. */
export function useOfflineStock() {
  const { queryClient, queries, drafts } = useRuntime();
  const isOnline = useIsOnline();
  const { balance, pending, payingOut } = useTotals().data ?? {};
  const jobsUnderWay = [...useMyJobs('upcoming').rows, ...useMyJobs('active').rows]
    .map(({ id }) => id)
    .sort();
  const standing = [balance, pending, payingOut, useMe().completedJobs, ...jobsUnderWay].join();

  useEffect(() => {
    if (!isOnline || drafts.read('stockedFor') === standing) return undefined;
    async function stockUp() {
      const lists = [queries.invoices(), queries.myJobs('history'), queries.bids()];
      const outcomes = await Promise.allSettled(
        lists.map((list) => queryClient.fetchInfiniteQuery({ ...list, staleTime: Infinity })),
      );
      if (outcomes.every(({ status }) => status === 'fulfilled')) drafts.write('stockedFor', standing);
    }
    const timer = setTimeout(stockUp, STOCK_UP_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isOnline, standing, drafts, queryClient, queries]);
}
