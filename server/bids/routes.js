import { z } from 'zod';
import { BID_NOTE_LENGTH } from '../../rules/bidding.js';
import { cursorOf, pageSchema, toPage } from '../core/paging.js';
import { id, optionalText, rate, skillId, time } from '../core/schemas.js';
import { placeBid, withdrawBid } from './bids.js';
import { bidsOfWorker } from './sql.js';

export const bid = z.object({
  id: z.string(),
  jobId: z.string(),
  workerId: z.string(),
  rate: z.int(),
  note: z.string(),
  status: z.enum(['pending', 'won', 'lost', 'withdrawn', 'expired']),
  createdAt: time,
});

const jobOutline = z.object({
  id: z.string(),
  skillId,
  approxArea: z.string(),
  startAt: z.string(),
  hours: z.number(),
  offeredRate: z.int(),
  lat: z.number(),
  lng: z.number(),
  customerName: z.string(),
  customerRating: z.number().nullable(),
});

export function bidRoutes(route, ctx) {
  route.worker(
    'POST /bids',
    {
      summary: 'Bids on a job. Accepting is a bid at the offered rate',
      body: z.object({ id: id.optional(), jobId: id, rate, note: optionalText(BID_NOTE_LENGTH).nullish() }),
      reply: bid,
    },
    ({ workerId, body }) => placeBid(ctx, workerId, body),
  );

  route.worker(
    'GET /bids',
    {
      summary: "The worker's bids, pending first",
      query: { cursor: cursorOf(z.boolean(), z.int()) },
      reply: pageSchema('bids', bid.extend({ job: jobOutline })),
    },
    async ({ workerId, query }) =>
      toPage('bids', await bidsOfWorker(ctx.db, workerId, query.cursor), (row) => [
        row.status === 'pending',
        row.seq,
      ]),
  );

  route.worker(
    'DELETE /bids/:id',
    { summary: 'Withdraws a pending bid', reply: bid },
    ({ workerId, params }) => withdrawBid(ctx, workerId, params.id),
  );
}
