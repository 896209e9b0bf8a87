import { MINUTE_MS, toMs } from './indianTime.js';
import { bookedEnd, RATE } from './pay.js';

export const BID_NOTE_LENGTH = 140;
export const BIDDING_CLOSES_MS = 30 * MINUTE_MS;

/** ±50% of the offer, inclusive, rounded inward and kept within the rate limits. */
export const bidRange = (offeredRate) => ({
  min: Math.max(RATE.min, Math.ceil(offeredRate / 2)),
  max: Math.min(RATE.max, Math.floor(offeredRate * 1.5)),
});

export function isBidInRange(rate, offeredRate) {
  const { min, max } = bidRange(offeredRate);
  return rate >= min && rate <= max;
}

export const biddingClosesAt = ({ startAt }) => new Date(toMs(startAt) - BIDDING_CLOSES_MS);

export const isBiddingOpen = (job, now) => job.status === 'open' && toMs(now) < toMs(biddingClosesAt(job));

/** Jobs that only touch (10–12 and 12–13) do not overlap. */
export const jobsOverlap = (one, other) =>
  toMs(one.startAt) < toMs(bookedEnd(other)) && toMs(other.startAt) < toMs(bookedEnd(one));
