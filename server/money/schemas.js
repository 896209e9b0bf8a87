import { z } from 'zod';
import { id, skillId, text, time } from '../core/schemas.js';

/** The bank's word on a transfer, whether it answers us or calls us. */
export const bankResult = z.discriminatedUnion('status', [
  z.object({ payoutId: id, status: z.literal('paid'), reference: text(100) }),
  z.object({ payoutId: id, status: z.enum(['refused', 'reversed']), reason: text(300) }),
  z.object({ payoutId: id, status: z.enum(['processing', 'unknown']) }),
]);

export const totals = { balance: z.int(), pending: z.int(), payingOut: z.int(), today: z.int() };

export const payment = z.object({
  id: z.string(),
  jobId: z.string(),
  workerId: z.string(),
  amount: z.int(),
  status: z.enum(['pending', 'available', 'paying_out', 'paid', 'failed']),
  invoiceNo: z.string(),
  payoutRef: z.string().nullable(),
  paidAt: time.nullable(),
  skillId,
  hours: z.number(),
  earnedAt: time,
});

export const invoice = payment.extend({
  rate: z.int(),
  bookedHours: z.number(),
  actualStart: time,
  actualEnd: time,
  description: z.string(),
  approxArea: z.string(),
  customerName: z.string(),
  payoutMethod: z.string().nullable(),
  payoutAccount: z.string().nullable(),
});

export const payout = z.object({
  id: z.string(),
  amount: z.int(),
  status: z.enum(['processing', 'paid', 'failed', 'reversed']),
  method: z.string(),
  masked: z.string(),
  payoutRef: z.string().nullable(),
  reason: z.string().nullable(),
  createdAt: time,
  settledAt: time.nullable(),
});

export const dayOfEarnings = z.object({
  day: time,
  amount: z.int(),
  pending: z.int(),
  hours: z.number(),
  jobs: z.int(),
});
