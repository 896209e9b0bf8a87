import { MINUTE_MS } from '../../rules/indianTime.js';
import { sweepEach } from '../core/sweep.js';
import { smsText } from './smsTexts.js';
import { claimDueTexts, markReceived } from './sql.js';

const RETRY_MS = 2 * MINUTE_MS;

/** An award or a cancel that the phone has not acknowledged in time also goes by SMS. */
export async function textUnacknowledged(ctx) {
  const now = ctx.clock.now();
  const due = await claimDueTexts(ctx.db, { now, retryAt: new Date(now.getTime() + RETRY_MS) });
  await sweepEach(ctx, due, async ({ id, workerId, type, params, phone, language, jobStatus }) => {
    const isOvertaken = type === 'job_awarded' && jobStatus !== 'awarded';
    if (!isOvertaken) await ctx.gateways.sms.send({ id, to: phone, text: smsText(type, language, params) });
    await markReceived(ctx.db, workerId, [id]);
  });
}
