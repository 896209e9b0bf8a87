import { z } from 'zod';
import { time } from '../core/schemas.js';
import { describeWorker } from '../workers/me.js';
import { worker } from '../workers/schemas.js';
import { requestDeletion, restoreAccount } from './deletion.js';
import { recordsAbout } from './exportSql.js';

export function accountRoutes(route, ctx) {
  route.worker(
    'POST /account/delete',
    {
      summary: 'Signs out everywhere, pays out the balance, and purges the account in 30 days',
      body: z.object({ confirmation: z.string().max(60) }),
      reply: z.object({ deletionRequestedAt: time, purgeAt: time }),
    },
    ({ workerId, body }) => requestDeletion(ctx, workerId, body.confirmation),
  );

  route.leavingWorker(
    'POST /account/restore',
    { summary: 'Takes back a deletion', reply: worker },
    async ({ workerId }) => {
      await restoreAccount(ctx, workerId);
      return describeWorker(ctx, workerId);
    },
  );

  route.worker(
    'GET /account/data',
    { summary: 'Everything held about the worker', reply: z.looseObject({ worker }) },
    async ({ workerId }) => ({
      worker: await describeWorker(ctx, workerId),
      ...(await recordsAbout(ctx.db, workerId)),
    }),
  );
}
