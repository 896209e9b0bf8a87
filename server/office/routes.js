import { z } from 'zod';
import { cursorOf, pageSchema, timeCursor, toPage } from '../core/paging.js';
import { quarterHours, text, time } from '../core/schemas.js';
import { excuseMark } from '../jobs/cancelling.js';
import { withJob } from '../jobs/changes.js';
import { completeWithHours } from '../jobs/completion.js';
import { wonJob } from '../jobs/schemas.js';
import { findDetailedJob } from '../jobs/sql.js';
import { decideKyc, readKycImage } from '../kyc/kyc.js';
import { kycQueue } from '../kyc/sql.js';
import { messageInput, ticket } from '../support/schemas.js';
import { ticketQueue } from '../support/sql.js';
import { answerTicket, closeTicket } from '../support/tickets.js';

const waitingKyc = z.object({
  workerId: z.string(),
  name: z.string(),
  dob: z.string(),
  idType: z.string(),
  idLast4: z.string(),
  payoutMethod: z.string(),
  payoutRef: z.string(),
  submittedAt: time,
  frontUrl: z.string(),
  selfieUrl: z.string(),
});

const kycDecision = z.discriminatedUnion('status', [
  z.object({ status: z.literal('verified') }),
  z.object({ status: z.literal('rejected'), reason: text(300) }),
]);

const officeTicket = ticket.extend({
  workerName: z.string().nullable(),
  workerPhone: z.string(),
  language: z.string(),
});

const JOB_REMEDIES = {
  complete: {
    summary: 'Completes unrecorded work with stated hours',
    take: completeWithHours,
    body: z.object({ hours: quarterHours(0.25, 24) }),
  },
  excuse: { summary: "Takes a job's mark off the worker's reliability", take: excuseMark },
};

function kycReviewRoutes(route, ctx) {
  const withImages = (row) => ({
    ...row,
    frontUrl: `/office/kyc/${row.workerId}/front`,
    selfieUrl: `/office/kyc/${row.workerId}/selfie`,
  });
  route.office(
    'GET /office/kyc',
    {
      summary: 'KYC waiting for a decision, oldest first',
      query: { cursor: timeCursor },
      reply: pageSchema('kyc', waitingKyc),
    },
    async ({ query }) =>
      toPage('kyc', (await kycQueue(ctx.db, query.cursor)).map(withImages), (row) => [
        row.submittedAt,
        row.workerId,
      ]),
  );
  route.office(
    'GET /office/kyc/:workerId/:image',
    { summary: 'The covered card, or the selfie', produces: 'image/jpeg' },
    ({ params }) => readKycImage(ctx, params.workerId, params.image),
  );
  route.office(
    'POST /office/kyc/:workerId',
    { summary: "Verifies or rejects, and erases the card's photo", body: kycDecision },
    ({ params, body }) => decideKyc(ctx, params.workerId, body),
  );
}

function ticketRoutes(route, ctx) {
  route.office(
    'GET /office/tickets',
    {
      summary: 'Tickets that are not closed, urgent first',
      query: { cursor: cursorOf(z.boolean(), z.int()) },
      reply: pageSchema('tickets', officeTicket),
    },
    async ({ query }) =>
      toPage('tickets', await ticketQueue(ctx.db, query.cursor), (row) => [!row.urgent, row.seq]),
  );
  route.office(
    'POST /office/tickets/:id/messages',
    { summary: 'Answers a ticket', body: messageInput, reply: officeTicket },
    ({ params, body }) => answerTicket(ctx, params.id, body),
  );
  route.office(
    'POST /office/tickets/:id/close',
    { summary: 'Closes a ticket', reply: officeTicket },
    ({ params }) => closeTicket(ctx, params.id),
  );
}

export function officeRoutes(route, ctx) {
  kycReviewRoutes(route, ctx);
  ticketRoutes(route, ctx);
  for (const [remedy, { take, ...spec }] of Object.entries(JOB_REMEDIES)) {
    route.office(`POST /office/jobs/:id/${remedy}`, { ...spec, reply: wonJob }, async ({ params, body }) => {
      await withJob(ctx, params.id, (tx, job) => take(tx, job, body));
      return findDetailedJob(ctx.db, params.id);
    });
  }
}
