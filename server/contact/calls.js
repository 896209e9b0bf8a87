import { Refusal } from '../core/refusal.js';
import { findOwnJob } from '../jobs/changes.js';
import { checkContactOpen } from './chat.js';
import { phonesOfJob } from './sql.js';

export async function numberToCall(ctx, workerId, jobId) {
  const job = await findOwnJob(ctx.db, workerId, jobId);
  checkContactOpen(ctx, job);
  const phones = await phonesOfJob(ctx.db, job);
  try {
    return await ctx.gateways.callRelay.maskedNumber({ jobId, ...phones });
  } catch (error) {
    ctx.log.error({ err: error }, 'the call relay failed');
    throw new Refusal('call_unavailable');
  }
}
