import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../../rules/indianTime.js';
import { MINIMUM_PAYOUT_PAISE } from '../../rules/pay.js';
import { found, Refusal } from '../core/refusal.js';
import { sweepEach } from '../core/sweep.js';
import { inTransaction } from '../core/transaction.js';
import { findPayoutAccount } from '../kyc/sql.js';
import { lockVerifiedWorker } from '../workers/duty.js';
import { lockWorker } from '../workers/sql.js';
import {
  claimUnsettledPayouts,
  findPayout,
  hasPayoutInFlight,
  insertPayout,
  lockAvailablePayments,
} from './payoutSql.js';
import { announcePayout, settlePayout } from './settlement.js';

// Longer than the gateway's time-out, so that a check never overtakes the transfer that it asks about.
const CHECK_AFTER_MS = 20 * SECOND_MS;

const nextCheck = (now) => new Date(now.getTime() + CHECK_AFTER_MS);

/** Sets the locked worker's whole balance aside. It commits before the bank hears of it. */
async function beginPayout(tx, workerId, { id, minimum }) {
  if (await hasPayoutInFlight(tx.db, workerId)) throw new Refusal('payout_under_way');
  const payments = await lockAvailablePayments(tx.db, workerId);
  const amount = payments.reduce((sum, payment) => sum + payment.amount, 0);
  if (amount < minimum) throw new Refusal('payout_below_minimum', { minimum, balance: amount });

  const now = tx.clock.now();
  const account = await findPayoutAccount(tx.db, workerId);
  const fields = { id, workerId, amount, ...account, createdAt: now, nextCheckAt: nextCheck(now) };
  const payout = await insertPayout(
    tx.db,
    fields,
    payments.map((payment) => payment.id),
  );
  announcePayout(tx, payout);
  return payout;
}

const transfer = ({ gateways, vault }, { id, amount, sealedAccount }) =>
  gateways.bank.transfer({ payoutId: id, amount, account: JSON.parse(vault.open(sealedAccount)) });

/** No answer is not a refusal: the payout stays as it is, and the sweep asks again. */
async function settleIfAnswered(ctx, payout, ask) {
  const result = await ask().catch((error) =>
    ctx.log.warn({ err: error, payoutId: payout.id }, 'the bank gave no answer'),
  );
  return result ? settlePayout(ctx, result) : payout;
}

const sendToBank = (ctx, payout) => settleIfAnswered(ctx, payout, async () => transfer(ctx, payout));

export async function requestPayout(ctx, workerId, id = randomUUID()) {
  const { earlier, begun } = await inTransaction(ctx, async (tx) => {
    await lockVerifiedWorker(tx.db, workerId);
    const stored = await findPayout(tx.db, id);
    if (stored) return { earlier: found(stored.workerId === workerId && stored) };
    return { begun: await beginPayout(tx, workerId, { id, minimum: MINIMUM_PAYOUT_PAISE }) };
  });
  const payout = earlier ?? (await sendToBank(ctx, begun));
  if (payout.status === 'failed')
    throw new Refusal('payout_refused', { payoutId: id, reason: payout.reason });
  return payout;
}

/** For a worker who is leaving: any balance at all. With nothing to send yet, it does nothing. */
export async function payOutRemainder(ctx, workerId) {
  try {
    const payout = await inTransaction(ctx, async (tx) => {
      await lockWorker(tx.db, workerId);
      return beginPayout(tx, workerId, { id: randomUUID(), minimum: 1 });
    });
    await sendToBank(ctx, payout);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

export async function checkPayouts(ctx) {
  const now = ctx.clock.now();
  const unsettled = await claimUnsettledPayouts(ctx.db, { now, nextCheckAt: nextCheck(now) });
  await sweepEach(ctx, unsettled, (payout) =>
    settleIfAnswered(ctx, payout, async () => {
      const known = await ctx.gateways.bank.lookUp(payout.id);
      return known.status === 'unknown' ? transfer(ctx, payout) : known;
    }),
  );
}
