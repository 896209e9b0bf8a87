import { randomUUID } from 'node:crypto';
import { bidProblem, bidRange, jobsOverlap } from '../../rules/bidding.js';
import { isHeld } from '../../rules/jobSteps.js';
import { aboutJob, notifyAll } from '../alerts/notifications.js';
import { tellPartner, tellWorker } from '../core/live.js';
import { found, Refusal } from '../core/refusal.js';
import { withJob } from '../jobs/changes.js';
import { jobsUnderWay } from '../jobs/sql.js';
import { checkOnOffer } from '../matching/offers.js';
import { lockVerifiedWorker } from '../workers/duty.js';
import { hasSkill } from '../workers/sql.js';
import { decideBid, decideBidsOnJob, findBid, insertBid } from './sql.js';

const own = (workerId, bid) => found(bid?.workerId === workerId && bid);

export function announceBid(ctx, { id, jobId, workerId, rate, status }) {
  tellWorker(ctx, workerId, 'bid:update', { id, jobId, rate, status });
  tellPartner(ctx, 'bid:update', { id, jobId, rate, status });
}

export async function checkNoOverlap(db, workerId, job) {
  const clash = (await jobsUnderWay(db, workerId)).find((other) => isHeld(other) && jobsOverlap(other, job));
  if (clash) throw new Refusal('job_overlap');
}

export const placeBid = (ctx, workerId, { id = randomUUID(), jobId, rate, note }) =>
  withJob(ctx, jobId, async (tx, job) => {
    const earlier = await findBid(tx.db, id);
    if (earlier) return own(workerId, earlier);

    await lockVerifiedWorker(tx.db, workerId);
    const now = tx.clock.now();
    if (job.awardedWorkerId === workerId) throw new Refusal('bid_already_decided', { status: 'won' });
    checkOnOffer(job, now);
    if (!(await hasSkill(tx.db, workerId, job.skillId))) throw new Refusal('skill_missing');
    const problem = bidProblem(rate, job.offeredRate);
    if (problem) throw new Refusal(problem, bidRange(job.offeredRate));
    await checkNoOverlap(tx.db, workerId, job);

    const bid = await insertBid(tx.db, { id, jobId, workerId, rate, note: note ?? '', createdAt: now });
    if (!bid) throw new Refusal('bid_already_placed');
    announceBid(tx, bid);
    return bid;
  });

export async function withdrawBid(ctx, workerId, id) {
  const { jobId } = own(workerId, await findBid(ctx.db, id));
  return withJob(ctx, jobId, async (tx) => {
    const withdrawn = await decideBid(tx.db, id, 'withdrawn');
    if (withdrawn) announceBid(tx, withdrawn);
    const bid = withdrawn ?? (await findBid(tx.db, id));
    if (bid.status !== 'withdrawn') throw new Refusal('bid_already_decided', { status: bid.status });
    return bid;
  });
}

/** Ends every bid still pending on a job as `lost` or `expired`, and tells the bidders. */
export async function closePendingBids(tx, job, status, params) {
  const bids = await decideBidsOnJob(tx.db, job.id, status);
  for (const bid of bids) announceBid(tx, bid);
  await notifyAll(
    tx,
    bids.map((bid) => bid.workerId),
    aboutJob(`bid_${status}`, job, params),
  );
}
