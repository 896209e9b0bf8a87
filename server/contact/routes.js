import { z } from 'zod';
import { bySequence, PAGE_SIZE, pageSchema, sequenceCursor, toPage } from '../core/paging.js';
import { time } from '../core/schemas.js';
import { findOwnJob } from '../jobs/changes.js';
import { numberToCall } from './calls.js';
import { markMessagesRead, messagesOfJob } from './sql.js';

export const chatMessage = z.object({
  id: z.string(),
  jobId: z.string(),
  from: z.enum(['worker', 'customer']),
  text: z.string(),
  at: time,
});

export function contactRoutes(route, ctx) {
  route.worker(
    'GET /jobs/:id/messages',
    {
      summary: "A job's chat, newest first",
      query: { cursor: sequenceCursor },
      reply: pageSchema('messages', chatMessage),
    },
    async ({ workerId, params, query }) => {
      const job = await findOwnJob(ctx.db, workerId, params.id);
      return toPage(
        'messages',
        await messagesOfJob(ctx.db, job.id, { ...query, limit: PAGE_SIZE + 1 }),
        bySequence,
      );
    },
  );

  route.worker(
    'POST /jobs/:id/messages/read',
    { summary: "Marks a job's chat as read" },
    async ({ workerId, params }) =>
      markMessagesRead(ctx.db, (await findOwnJob(ctx.db, workerId, params.id)).id),
  );

  route.worker(
    'POST /jobs/:id/call',
    { summary: 'A masked number that rings the customer', reply: z.object({ number: z.string() }) },
    async ({ workerId, params }) => ({ number: await numberToCall(ctx, workerId, params.id) }),
  );
}
