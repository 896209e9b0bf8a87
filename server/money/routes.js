import { Webhook } from 'standardwebhooks';
import { z } from 'zod';
import { startOfIndianDay } from '../../rules/indianTime.js';
import { bySequence, PAGE_SIZE, pageSchema, sequenceCursor, timeCursor, toPage } from '../core/paging.js';
import { found, Refusal } from '../core/refusal.js';
import { id, instant } from '../core/schemas.js';
import { moneySummary, pageOfInvoices } from './payments.js';
import { earningsByDay, findInvoice } from './paymentSql.js';
import { requestPayout } from './payouts.js';
import { payoutsOf } from './payoutSql.js';
import { bankResult, dayOfEarnings, invoice, payment, payout, totals } from './schemas.js';
import { settlePayout } from './settlement.js';

const INVOICES_A_PAGE = 100;

function earningsRoutes(route, ctx) {
  route.worker(
    'GET /earnings',
    { summary: "The balance, what is pending, and today's earnings", reply: z.object(totals) },
    ({ workerId }) => moneySummary(ctx, workerId),
  );

  route.worker(
    'GET /earnings/days',
    {
      summary: 'Earnings on each Indian day worked, from the day of `from` until `to`',
      query: { from: instant, to: instant },
      reply: pageSchema('days', dayOfEarnings),
    },
    async ({ workerId, query }) => ({
      days: await earningsByDay(ctx.db, workerId, { from: startOfIndianDay(query.from), to: query.to }),
      nextCursor: null,
    }),
  );

  route.worker(
    'GET /payments',
    {
      summary: 'Payments, newest first, with the balance',
      query: { cursor: timeCursor },
      reply: pageSchema('payments', payment, totals),
    },
    async ({ workerId, query }) => {
      const page = pageOfInvoices(ctx, workerId, { ...query, name: 'payments', size: PAGE_SIZE });
      return Object.assign(...(await Promise.all([page, moneySummary(ctx, workerId)])));
    },
  );

  route.worker(
    'GET /invoices',
    {
      summary: 'Whole invoices, newest first, 100 a page',
      query: { cursor: timeCursor },
      reply: pageSchema('invoices', invoice),
    },
    ({ workerId, query }) =>
      pageOfInvoices(ctx, workerId, { ...query, name: 'invoices', size: INVOICES_A_PAGE }),
  );

  route.worker(
    'GET /invoices/:jobId',
    { summary: "A completed job's invoice", reply: invoice },
    async ({ workerId, params }) => found(await findInvoice(ctx.db, workerId, params.jobId)),
  );
}

function payoutRoutes(route, ctx) {
  route.worker(
    'POST /payouts',
    { summary: 'Pays out the whole balance', body: z.object({ id: id.optional() }).nullish(), reply: payout },
    ({ workerId, body }) => requestPayout(ctx, workerId, body?.id),
  );

  route.worker(
    'GET /payouts',
    {
      summary: 'Payouts, newest first',
      query: { cursor: sequenceCursor },
      reply: pageSchema('payouts', payout),
    },
    async ({ workerId, query }) =>
      toPage('payouts', await payoutsOf(ctx.db, workerId, query.cursor), bySequence),
  );

  const bankSignature = new Webhook(ctx.settings.bank.secret);
  route.anyone(
    'POST /bank/events',
    { summary: "The bank's late result or reversal, signed by Standard Webhooks", body: bankResult },
    ({ rawBody, headers, body }) => {
      try {
        bankSignature.verify(rawBody, headers);
      } catch {
        throw new Refusal('bad_signature');
      }
      return settlePayout(ctx, body);
    },
  );
}

export function moneyRoutes(route, ctx) {
  earningsRoutes(route, ctx);
  payoutRoutes(route, ctx);
}
