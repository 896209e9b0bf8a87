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
  const { queryClient, queries } = useRuntime();
  async function perform(input) {
    const bid = await change(input);
    await queryClient.cancelQueries(queries.offer(jobId));
    const myBid = bid.status === 'pending' ? bid : null;
    queryClient.setQueryData(queries.offer(jobId).queryKey, (offer) => offer && { ...offer, myBid });
  }
  return useAction(perform, { refreshes: ['bids', 'matched', 'offer'], ...options });
}

export function useBidding(jobId, options) {
  const { api, writeIds } = useRuntime();
  async function place(bid) {
    if (bid.rate === null) throw new Failure('rate_unreadable', { status: 400 });
    const send = () =>
      writeIds.sendOnce(`bid ${jobId}`, bid, (id) => api.matching.placeBid({ id, jobId, ...bid }));
    const placed = await send();
    // An id kept from a lost reply can name a bid that has since been withdrawn.
    return placed.status === 'withdrawn' ? send() : placed;
  }
  return useBidChange(jobId, place, options);
}

export const useWithdrawal = (jobId) => useBidChange(jobId, useRuntime().api.matching.withdrawBid);

/** Gives "Not interested": a function that hides a job at once, offers Undo, and says whether it worked. */
export function useDismissal() {
  const { api, outdate, connection, dismissed } = useRuntime();
  return useCallback(
    async (jobId) => {
      function showAs(isHidden) {
        const others = dismissed.get().jobIds.filter((id) => id !== jobId);
        dismissed.set({ jobIds: isHidden ? [...others, jobId] : others });
      }

      async function setHidden(isHidden) {
        try {
          if (!connection.get().online) throw new Failure('offline');
          showAs(isHidden);
          await (isHidden ? api.matching.dismiss(jobId) : api.matching.undismiss(jobId));
          return true;
        } catch (failure) {
          showAs(!isHidden);
          showBanner({ type: 'failure', title: failureText(failure) });
          return false;
        } finally {
          outdate(['matched']);
        }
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
    [api, outdate, connection, dismissed],
  );
}
