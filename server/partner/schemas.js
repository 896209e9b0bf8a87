import { z } from 'zod';
import { BADGE_LEVELS } from '../../rules/badges.js';
import { BOOKED_HOURS } from '../../rules/pay.js';
import { bid } from '../bids/routes.js';
import { chatMessage } from '../contact/routes.js';
import { allowedRate, id, instant, point, quarterHours, skillId, text, time } from '../core/schemas.js';
import { wonJob } from '../jobs/schemas.js';

export const customerInput = z.object({ name: text(80), phone: z.string().max(60), verified: z.boolean() });

export const customer = z.object({
  id: z.string(),
  name: z.string(),
  verified: z.boolean(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});

export const jobInput = z.object({
  id: id.optional(),
  customerId: id,
  skillId,
  description: text(1000),
  ...point,
  approxArea: text(80),
  address: text(300),
  startAt: instant,
  hours: quarterHours(BOOKED_HOURS.min, BOOKED_HOURS.max),
  offeredRate: allowedRate,
});

const rankedBid = bid.extend({
  workerName: z.string(),
  photoUrl: z.string().nullable(),
  verified: z.boolean(),
  badgeLevel: z.enum(BADGE_LEVELS),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  completedJobs: z.int(),
});

// Why a worker left, and what it cost them, is between them and support.
export const customerJob = wonJob
  .omit({ cancelReason: true, reliabilityMark: true, starsGiven: true, unreadMessages: true })
  .extend({
    startCode: z.string(),
    bids: z.array(rankedBid),
    lastPing: z.object({ ...point, at: time }).nullable(),
    messages: z.array(chatMessage),
  });
