import { z } from 'zod';
import { JOB_STATUSES } from '../../rules/jobSteps.js';
import { skillId, time } from '../core/schemas.js';

const jobBasics = z.object({
  id: z.string(),
  customerId: z.string(),
  customerName: z.string(),
  customerRating: z.number().nullable(),
  customerRatingCount: z.int(),
  customerVerified: z.boolean(),
  skillId,
  description: z.string(),
  lat: z.number(),
  lng: z.number(),
  approxArea: z.string(),
  startAt: time,
  hours: z.number(),
  offeredRate: z.int(),
  status: z.enum(JOB_STATUSES),
});

const remarks = z.array(z.looseObject({ code: z.string() }));

export const usualRate = z.object({ skillId, low: z.int(), high: z.int(), jobs: z.int() });

/** A job before its award. `lat` and `lng` are the rounded pin. */
export const offer = jobBasics.extend({
  distanceKm: z.number(),
  travelMinutes: z.int(),
  reasons: remarks,
  warnings: remarks,
  myBid: z.object({ id: z.string(), rate: z.int() }).nullable(),
});

export const detailedOffer = offer.extend({
  customerReviews: z.array(z.object({ id: z.string(), stars: z.int(), text: z.string(), createdAt: time })),
  usualRate: usualRate.nullable(),
});

/** A job as its worker and its customer know it. */
export const wonJob = jobBasics.extend({
  address: z.string(),
  awardedWorkerId: z.string().nullable(),
  rate: z.int().nullable(),
  actualStart: time.nullable(),
  actualEnd: time.nullable(),
  endedAt: time.nullable(),
  codeLockedUntil: time.nullable(),
  overtimeHours: z.number(),
  overtimeAsked: z.number().nullable(),
  overtimeDeclined: z.boolean(),
  cancelledBy: z.enum(['worker', 'customer', 'system']).nullable(),
  cancelReason: z.string().nullable(),
  reliabilityMark: z.enum(['late_cancel', 'no_show', 'excused']).nullable(),
  amount: z.int().nullable(),
  starsGiven: z.int().nullable(),
  unreadMessages: z.int(),
});
