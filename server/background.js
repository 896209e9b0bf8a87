import { payLeavingWorkers, purgeAccounts } from './account/purge.js';
import { deliverNotification, dropOldNotifications } from './alerts/notifications.js';
import { textUnacknowledged } from './alerts/smsFallback.js';
import { dropLapsedSignIns } from './auth/sessions.js';
import { tidyQueue } from './core/queue.js';
import { closeBidding, completeOverdueJobs, dropUntakenJobs, endMissedJobs } from './jobs/deadlines.js';
import { announceJobGone } from './matching/announcements.js';
import { chaseUncapturedPayments } from './money/payments.js';
import { checkPayouts } from './money/payouts.js';
import { dropOldPings } from './travel/pings.js';
import { restIdleWorkers } from './workers/duty.js';

/** Queued by a change, in its own transaction. */
export const TASKS = { deliverNotification, announceJobGone };

/** Sweeps read the handed-in clock, and are safe to run twice or on two processes. */
export const SCHEDULE = {
  '* * * * *': {
    closeBidding,
    endMissedJobs,
    completeOverdueJobs,
    checkPayouts,
    textUnacknowledged,
    tidyQueue,
  },
  '*/10 * * * *': { chaseUncapturedPayments, restIdleWorkers, payLeavingWorkers, purgeAccounts },
  '7 * * * *': { dropLapsedSignIns, dropOldNotifications, dropOldPings, dropUntakenJobs },
};

export async function runEverySweep(ctx) {
  for (const sweep of Object.values(SCHEDULE).flatMap(Object.values)) await sweep(ctx);
}
