import { useCallback, useMemo } from 'react';
import { isBiddingOpen } from '../../rules/bidding.js';
import { approximatePin } from '../../rules/geo.js';
import { useRuntime } from '../context/runtime.js';
import { i18n } from '../locales/i18n.js';
import { showBanner } from '../utils/banner.js';
import { Failure, failureText } from '../utils/failure.js';
import { useAction } from './useAction.js';
import { useNow } from './useNow.js';
import { usePages, useRecord } from './useServerData.js';

/** A job leaves the list when its bidding closes, with or without signal. */
export function useMatchedJobs(filters) {
  const list = usePages((queries) => queries.matched(filters));
  const now = useNow();
  const rows = useMemo(() => list.rows.filter((job) => isBiddingOpen(job, now)), [list.rows, now]);
  return { ...list, rows };
}

/** The whole list's `total`, `counts` and `openings`. */
export const useJobOverview = () => usePages((queries) => queries.matched({ sort: 'nearest' })).data;

export const useOffer = (jobId) => useRecord((queries) => queries.offer(jobId));

export const useUsualRates = (point) =>
  useRecord((queries) => queries.usualRates(approximatePin(point))).data?.rates ?? [];

export const useBids = () => usePages((queries) => queries.bids());

function useBidChange(jobId, change, options) {
  const { api, queryClient, queries } = useRuntime();
  async function perform(input, id) {
    const bid = await change(api.matching, input, id);
    const myBid = bid.status === 'pending' ? bid : null;
    queryClient.setQueryData(queries.offer(jobId).queryKey, (offer) => offer && { ...offer, myBid });
  }
  return useAction(perform, { refreshes: ['bids', 'matched', 'offer'], ...options });
}

export const useBidding = (jobId, options) =>
  useBidChange(
    jobId,
    (matching, bid, id) => {
      if (bid.rate === null) throw new Failure('rate_unreadable', { status: 400 });
      return matching.placeBid({ id, jobId, ...bid });
    },
    options,
  );

export const useWithdrawal = (jobId) => useBidChange(jobId, (matching, bidId) => matching.withdrawBid(bidId));

/** Gives "Not interested": a function that hides a job, offers Undo, and says whether it worked. */
export function useDismissal() {
  const { api, queryClient, connection, dismissed } = useRuntime();
  return useCallback(
    async (jobId) => {
      async function setHidden(isHidden) {
        try {
          if (!connection.get().online) throw new Failure('offline');
          await (isHidden ? api.matching.dismiss(jobId) : api.matching.undismiss(jobId));
        } catch (failure) {
          showBanner({ type: 'failure', title: failureText(failure) });
          return false;
        }
        const others = dismissed.get().jobIds.filter((id) => id !== jobId);
        dismissed.set({ jobIds: isHidden ? [...others, jobId] : others });
        queryClient.invalidateQueries({ queryKey: ['matched'] });
        return true;
      }

      const isHidden = await setHidden(true);
      const undo = { label: i18n.t('home.undo'), onPress: () => setHidden(false) };
      if (isHidden)
        showBanner({
          type: 'hidden',
          title: i18n.t('home.hidden'),
          body: i18n.t('home.hiddenIsFree'),
          action: undo,
        });
      return isHidden;
    },
    [api, queryClient, connection, dismissed],
  );
}
