import { HOUR_MS, MINUTE_MS } from '../../rules/indianTime.js';
import { Refusal } from '../core/refusal.js';
import { inTransaction } from '../core/transaction.js';
import { lockWorker, updateWorker } from './sql.js';

// The radius test uses a job's true point, so unlimited moves would let someone close in on a home.
const MOVES_AN_HOUR = 30;

/** The fields that give a locked worker this `{ currentLat, currentLng, radiusKm }`, counting the move. */
export function moveFields(worker, area, now) {
  if (Object.entries(area).every(([field, value]) => worker[field] === value)) return {};
  if (worker.currentLat === null) return area;
  const recentMoves = worker.recentMoves.filter((at) => now - at < HOUR_MS);
  if (recentMoves.length >= MOVES_AN_HOUR) {
    throw new Refusal('too_many_moves', {
      minutes: Math.ceil((HOUR_MS - (now - recentMoves[0])) / MINUTE_MS),
    });
  }
  return { ...area, recentMoves: [...recentMoves, now] };
}

export const setLocation = (ctx, workerId, { lat, lng, source, radiusKm }) =>
  inTransaction(ctx, async ({ db, clock }) => {
    const worker = await lockWorker(db, workerId);
    const area = { currentLat: lat, currentLng: lng, radiusKm: radiusKm ?? worker.radiusKm };
    await updateWorker(db, workerId, { locationSource: source, ...moveFields(worker, area, clock.now()) });
  });
