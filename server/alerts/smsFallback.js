import { HOUR_MS, MINUTE_MS, toMs } from '../../rules/indianTime.js';
import { BOOKED_HOURS } from '../../rules/pay.js';
import { sweepEach } from '../core/sweep.js';
import { smsText } from './smsTexts.js';
import { claimDueTexts, markReceived } from './sql.js';

const RETRY_MS = 2 * MINUTE_MS;
const LONGEST_JOB_MS = BOOKED_HOURS.max * HOUR_MS;

const isStillNews = ({ type, params, jobStatus }, now) =>
  type === 'job_awarded' ? jobStatus === 'awarded' : now - toMs(params.startAt) < LONGEST_JOB_MS;

/** An award or a cancel that the phone has not acknowledged in time also goes by SMS. */
export async function textUnacknowledged(ctx) {
  const now = ctx.clock.now();
  const due = await claimDueTexts(ctx.db, { now, retryAt: new Date(now.getTime() + RETRY_MS) });
  await sweepEach(ctx, due, async (notification) => {
    const { id, workerId, type, params, phone, language } = notification;
    if (isStillNews(notification, now)) {
      await ctx.gateways.sms.send({ id, to: phone, text: smsText(type, language, params) });
    }
    await markReceived(ctx.db, workerId, [id]);
  });
}
