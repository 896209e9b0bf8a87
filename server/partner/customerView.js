import { rankedBids } from '../bids/sql.js';
import { messagesOfJob } from '../contact/sql.js';
import { found } from '../core/refusal.js';
import { findDetailedJob } from '../jobs/sql.js';
import { lastPing } from '../travel/sql.js';
import { photoUrl } from '../workers/me.js';

const LATEST_MESSAGES = 200;

export async function jobForCustomer({ db, settings }, jobId) {
  const job = found(await findDetailedJob(db, jobId));
  const [bids, ping, messages] = await Promise.all([
    rankedBids(db, job),
    lastPing(db, jobId),
    messagesOfJob(db, jobId, { limit: LATEST_MESSAGES }),
  ]);
  return {
    ...job,
    bids: bids.map((bid) => ({ ...bid, photoUrl: photoUrl(settings, bid.photoId) })),
    lastPing: ping ?? null,
    messages: messages.reverse(),
  };
}
