import { z } from 'zod';
import { MOST_OVERTIME_HOURS, START_CODE } from '../../rules/jobSteps.js';
import { CANCEL_REASONS } from '../../rules/reliability.js';
import { pageSchema, timeCursor, toPage } from '../core/paging.js';
import { found } from '../core/refusal.js';
import { digits, point, quarterHours } from '../core/schemas.js';
import { describeOffer } from '../matching/offers.js';
import { cancelAsWorker } from './cancelling.js';
import { withOwnJob } from './changes.js';
import { askOvertime } from './overtime.js';
import { detailedOffer, wonJob } from './schemas.js';
import { findDetailedJob, jobsOfWorker } from './sql.js';
import { arrive, setOut, startWithCode, stopClock } from './steps.js';

const STEPS = {
  en_route: { summary: 'Sets out for the job', take: setOut },
  arrived: {
    summary: 'Arrives, with a fresh GPS fix',
    take: arrive,
    body: z.object({ ...point, mocked: z.boolean().optional() }),
  },
  start: {
    summary: "Starts the clock with the customer's code",
    take: startWithCode,
    body: z.object({ code: digits(START_CODE.digits) }),
  },
  overtime: {
    summary: 'Asks for this many hours beyond the cap, in total',
    take: askOvertime,
    body: z.object({ hours: quarterHours(0.25, MOST_OVERTIME_HOURS) }),
  },
  finish: { summary: 'Stops the clock', take: stopClock },
  cancel: {
    summary: 'Cancels. Leaving a started job as unsafe finishes it',
    take: cancelAsWorker,
    body: z.object({ reason: z.enum(CANCEL_REASONS) }),
  },
};

export function jobRoutes(route, ctx) {
  route.worker(
    'GET /jobs/mine',
    {
      summary: "The worker's own jobs",
      query: { tab: z.enum(['upcoming', 'active', 'history']).default('upcoming'), cursor: timeCursor },
      reply: pageSchema('jobs', wonJob),
    },
    async ({ workerId, query }) =>
      toPage('jobs', await jobsOfWorker(ctx.db, workerId, query), (job) => [
        job.endedAt ?? job.startAt,
        job.id,
      ]),
  );

  route.worker(
    'GET /jobs/:id',
    { summary: 'An open job, or one that the worker won', reply: z.union([wonJob, detailedOffer]) },
    async ({ workerId, params }) => {
      const job = found(await findDetailedJob(ctx.db, params.id));
      return job.awardedWorkerId === workerId ? job : describeOffer(ctx, workerId, job);
    },
  );

  for (const [step, { take, ...spec }] of Object.entries(STEPS)) {
    route.worker(`POST /jobs/:id/${step}`, { ...spec, reply: wonJob }, async ({ workerId, params, body }) => {
      await withOwnJob(ctx, workerId, params.id, (tx, job) => take(tx, job, body));
      return findDetailedJob(ctx.db, params.id);
    });
  }
}
