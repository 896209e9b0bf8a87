import { DELETION_GRACE_DAYS } from '../../rules/identity.js';
import { DAY_MS } from '../../rules/indianTime.js';
import { sweepEach } from '../core/sweep.js';
import { inTransaction } from '../core/transaction.js';
import { payOutRemainder } from '../money/payouts.js';
import { lockWorker } from '../workers/sql.js';
import { deletePaidUpLeavers, dueForPurge, erasePersonalData, leaversWithBalance } from './sql.js';

/** Money captured or returned after a worker left still reaches them. A refusal is tried again daily. */
export async function payLeavingWorkers(ctx) {
  const owed = await leaversWithBalance(ctx.db, new Date(ctx.clock.now() - DAY_MS));
  await sweepEach(ctx, owed, (workerId) => payOutRemainder(ctx, workerId));
}

export async function purgeAccounts(ctx) {
  const now = ctx.clock.now();
  const requestedBy = new Date(now - DELETION_GRACE_DAYS * DAY_MS);
  await sweepEach(ctx, await dueForPurge(ctx.db, requestedBy), (workerId) =>
    inTransaction(ctx, async ({ db }) => {
      const worker = await lockWorker(db, workerId);
      const isStillDue = worker?.deletionRequestedAt && worker.deletionRequestedAt <= requestedBy;
      if (isStillDue && !worker.purgedAt) await erasePersonalData(db, worker, now);
    }),
  );
  await deletePaidUpLeavers(ctx.db);
}
