import { randomUUID } from 'node:crypto';
import { biddingClosesAt } from '../../rules/bidding.js';
import { approximatePin } from '../../rules/geo.js';
import { DAY_MS, minuteOfWeek } from '../../rules/indianTime.js';
import { START_CODE } from '../../rules/jobSteps.js';
import { bookedEnd } from '../../rules/pay.js';
import { Refusal } from '../core/refusal.js';
import { randomDigits } from '../core/secrets.js';
import { inTransaction } from '../core/transaction.js';
import { alertMatchingWorkers } from '../matching/announcements.js';
import { shareCustomer } from '../partner/sql.js';
import { findJob, insertJob } from './sql.js';

const FARTHEST_START_MS = 366 * DAY_MS;

/** A posted job with everything that follows from it. */
export function newJob(posted, now) {
  const pin = approximatePin(posted);
  return {
    ...posted,
    pinLat: pin.lat,
    pinLng: pin.lng,
    endAt: bookedEnd(posted),
    startMinute: minuteOfWeek(posted.startAt),
    startCode: randomDigits(START_CODE.digits),
    createdAt: now,
  };
}

export async function checkCustomerVerified(db, customerId) {
  if (!(await shareCustomer(db, customerId))?.verified) throw new Refusal('customer_not_verified');
}

export async function postJob(ctx, { id = randomUUID(), ...posted }) {
  await inTransaction(ctx, async (tx) => {
    const earlier = await findJob(tx.db, id);
    if (earlier?.customerId === posted.customerId) return;
    if (earlier) throw new Refusal('id_in_use');

    const now = tx.clock.now();
    await checkCustomerVerified(tx.db, posted.customerId);
    if (now >= biddingClosesAt(posted)) throw new Refusal('starts_too_soon');
    if (posted.startAt - now > FARTHEST_START_MS) throw new Refusal('starts_too_late');
    const job = await insertJob(tx.db, newJob({ id, ...posted }, now));
    // Nothing comes back when a simultaneous repeat got there first.
    if (job) await alertMatchingWorkers(tx, job);
  });
  return id;
}
