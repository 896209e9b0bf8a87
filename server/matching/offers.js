import { isBiddingOpen } from '../../rules/bidding.js';
import { DAY_MS } from '../../rules/indianTime.js';
import { found, Refusal } from '../core/refusal.js';
import { reviewsOfCustomer } from '../reviews/sql.js';
import { explainer } from './reasons.js';
import { findOffer, findSeeker, winningRates } from './sql.js';

const USUAL_RATE = { days: 30, fewestJobs: 5 };

export const usualRates = ({ db, clock }, { skillIds, lat, lng }) =>
  winningRates(db, {
    skillIds,
    lat,
    lng,
    since: new Date(clock.now() - USUAL_RATE.days * DAY_MS),
    fewestJobs: USUAL_RATE.fewestJobs,
  });

/** Refuses a job that takes no more bids, saying why. */
export function checkOnOffer(job, now) {
  if (job.awardedAt) throw new Refusal('job_taken');
  if (job.cancelledBy === 'customer') throw new Refusal('job_withdrawn');
  if (!isBiddingOpen(job, now)) throw new Refusal('bidding_closed');
}

export async function describeOffer(ctx, workerId, job) {
  const now = ctx.clock.now();
  checkOnOffer(job, now);
  const [seeker, offer, customerReviews, [usualRate = null]] = await Promise.all([
    findSeeker(ctx.db, workerId),
    findOffer(ctx.db, workerId, job.id),
    reviewsOfCustomer(ctx.db, job.customerId),
    usualRates(ctx, { skillIds: [job.skillId], lat: job.pinLat, lng: job.pinLng }),
  ]);
  if (seeker.lat === null) throw new Refusal('profile_missing');
  return { ...explainer(seeker, now)(found(offer)), customerReviews, usualRate };
}
