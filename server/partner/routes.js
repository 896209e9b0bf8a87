import { z } from 'zod';
import { MOST_OVERTIME_HOURS } from '../../rules/jobSteps.js';
import { TEXT_LENGTH } from '../../rules/messages.js';
import { mobileNumber } from '../auth/signIn.js';
import { awardJob } from '../bids/award.js';
import { sendAsCustomer } from '../contact/chat.js';
import { chatMessage } from '../contact/routes.js';
import { id, quarterHours, text } from '../core/schemas.js';
import { cancelAsCustomer } from '../jobs/cancelling.js';
import { withJob } from '../jobs/changes.js';
import { confirmJob } from '../jobs/completion.js';
import { answerOvertime } from '../jobs/overtime.js';
import { postJob } from '../jobs/posting.js';
import { confirmArrival, startClock } from '../jobs/steps.js';
import { recordCapture } from '../money/payments.js';
import { jobForCustomer } from './customerView.js';
import { customer, customerInput, customerJob, jobInput } from './schemas.js';
import { saveCustomer } from './sql.js';

const ACTIONS = {
  award: { summary: 'Awards the job to a bid', take: awardJob, body: z.object({ bidId: id }) },
  cancel: { summary: 'Cancels a job that has not started', take: cancelAsCustomer },
  arrival: { summary: 'Confirms that the worker has arrived', take: confirmArrival },
  start: { summary: 'Starts the clock without the code', take: startClock },
  overtime: {
    summary: 'Approves this many hours beyond the cap, in total. No more than before declines a request',
    take: answerOvertime,
    body: z.object({ hours: quarterHours(0, MOST_OVERTIME_HOURS) }),
  },
  confirm: { summary: 'Confirms the work, which completes the job', take: confirmJob },
  capture: {
    summary: "Reports whether the customer's payment was captured",
    take: recordCapture,
    body: z.object({ captured: z.boolean() }),
  },
};

export function partnerRoutes(route, ctx) {
  route.partner(
    'PUT /partner/customers/:id',
    { summary: 'Adds or updates a customer', body: customerInput, reply: customer },
    ({ params, body }) => saveCustomer(ctx.db, { id: params.id, ...body, phone: mobileNumber(body.phone) }),
  );

  route.partner(
    'POST /partner/jobs',
    { summary: 'Posts a job, and alerts the workers it matches', body: jobInput, reply: customerJob },
    async ({ body }) => jobForCustomer(ctx, await postJob(ctx, body)),
  );

  route.partner(
    'GET /partner/jobs/:id',
    { summary: 'A job with its code, ranked bids, last ping and chat', reply: customerJob },
    ({ params }) => jobForCustomer(ctx, params.id),
  );

  for (const [action, { take, ...spec }] of Object.entries(ACTIONS)) {
    route.partner(
      `POST /partner/jobs/:id/${action}`,
      { ...spec, reply: customerJob },
      async ({ params, body }) => {
        await withJob(ctx, params.id, (tx, job) => take(tx, job, body));
        return jobForCustomer(ctx, params.id);
      },
    );
  }

  route.partner(
    'POST /partner/jobs/:id/messages',
    {
      summary: 'Sends the worker a chat message',
      body: z.object({ id: id.optional(), text: text(TEXT_LENGTH.chat) }),
      reply: chatMessage,
    },
    ({ params, body }) => sendAsCustomer(ctx, params.id, body),
  );
}
