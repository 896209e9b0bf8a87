/** A kind is what a worker switches on or off; a type is one thing that can happen. */
const TYPES_BY_KIND = {
  jobs: ['job_new', 'off_duty'],
  bids: ['bid_lost', 'bid_expired', 'bid_withdrawn'],
  awards: ['job_awarded', 'job_completed', 'overtime_approved', 'overtime_declined'],
  cancels: ['job_cancelled', 'job_missed'],
  chat: ['chat_message'],
  payouts: ['payment_available', 'payment_failed', 'payout_paid', 'payout_failed', 'payout_reversed'],
  badges: ['badge_earned', 'badge_paused', 'badge_restored'],
  kyc: ['kyc_verified', 'kyc_rejected'],
  support: ['ticket_opened', 'ticket_answered'],
};

export const NOTIFICATION_KINDS = Object.keys(TYPES_BY_KIND);

/** The test alert belongs to no kind, so no switch silences it. */
export const NOTIFICATION_TYPES = [...Object.values(TYPES_BY_KIND).flat(), 'test_alert'];

export const kindOf = (type) => NOTIFICATION_KINDS.find((kind) => TYPES_BY_KIND[kind].includes(type)) ?? null;
