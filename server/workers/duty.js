import { HOUR_MS } from '../../rules/indianTime.js';
import { notifyAll } from '../alerts/notifications.js';
import { connectedAmong, tellWorker } from '../core/live.js';
import { Refusal } from '../core/refusal.js';
import { inTransaction } from '../core/transaction.js';
import { lockWorker, markSeen, onlineButUnseen, takeOffDuty, updateWorker } from './sql.js';

const UNSEEN_MS = 12 * HOUR_MS;

/** Locks a worker who is about to do what only a verified worker may. */
export async function lockVerifiedWorker(db, workerId) {
  const worker = await lockWorker(db, workerId);
  if (worker.deletionRequestedAt) throw new Refusal('deletion_pending');
  if (worker.kycStatus !== 'verified') throw new Refusal('kyc_required', { kycStatus: worker.kycStatus });
  return worker;
}

export const setOnline = (ctx, workerId, online) =>
  inTransaction(ctx, async (tx) => {
    if (online) await lockVerifiedWorker(tx.db, workerId);
    await updateWorker(tx.db, workerId, { online });
    tellWorker(tx, workerId, 'me:update');
  });

export async function restIdleWorkers(ctx) {
  const now = ctx.clock.now();
  const unseen = await onlineButUnseen(ctx.db, new Date(now - UNSEEN_MS));
  // A phone in a pocket makes no calls, but its socket still takes alerts.
  const connected = await connectedAmong(ctx, unseen);
  await markSeen(ctx.db, [...connected], now);
  await inTransaction(ctx, async (tx) => {
    const rested = await takeOffDuty(
      tx.db,
      unseen.filter((id) => !connected.has(id)),
    );
    await notifyAll(tx, rested, { type: 'off_duty' });
  });
}
