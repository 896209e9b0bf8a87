import { z } from 'zod';
import { TEXT_LENGTH } from '../../rules/messages.js';
import { pageSchema, sequenceCursor } from '../core/paging.js';
import { optionalText, skillId, time } from '../core/schemas.js';
import { withJob, withOwnJob } from '../jobs/changes.js';
import { listReviews, reviewJob } from './reviews.js';

const review = z.object({
  id: z.string(),
  jobId: z.string(),
  fromRole: z.enum(['worker', 'customer']),
  skillId,
  stars: z.int(),
  text: z.string(),
  createdAt: time,
});

const rating = {
  body: z.object({ stars: z.int().min(1).max(5), text: optionalText(TEXT_LENGTH.review).nullish() }),
  reply: review,
};

export function reviewRoutes(route, ctx) {
  route.worker(
    'POST /jobs/:id/review',
    { summary: 'Rates the customer, once', ...rating },
    ({ workerId, params, body }) =>
      withOwnJob(ctx, workerId, params.id, (tx, job) => reviewJob(tx, job, 'worker', body)),
  );

  route.partner(
    'POST /partner/jobs/:id/review',
    { summary: 'Rates the worker, once', ...rating },
    ({ params, body }) => withJob(ctx, params.id, (tx, job) => reviewJob(tx, job, 'customer', body)),
  );

  route.worker(
    'GET /me/reviews',
    {
      summary: 'What customers said of the worker, with how many gave each number of stars',
      query: { skillId: skillId.optional(), cursor: sequenceCursor },
      reply: pageSchema('reviews', review.extend({ customerName: z.string() }), { spread: z.array(z.int()) }),
    },
    ({ workerId, query }) => listReviews(ctx, workerId, query),
  );
}
