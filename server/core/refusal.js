import { COMMON_REASONS, WORKER_REFUSALS } from '../../rules/refusals.js';
import { formatPaise, formatRupees } from '../../rules/rupees.js';

/** Only other programs meet these, so they are not translated. */
const SERVICE_REFUSALS = {
  wrong_key: [401, 'This call needs its own key as a bearer token.'],
  bad_signature: [401, 'The signature is missing, wrong or too old.'],
  id_in_use: [409, 'That id belongs to another record.'],
  customer_not_verified: [403, 'Only a verified customer can post a job.'],
  starts_too_soon: [400, 'A job must start more than 30 minutes from now.'],
  starts_too_late: [400, 'A job must start within a year.'],
  job_already_awarded: [409, 'This job has gone to another bid.'],
  job_not_completed: [409, 'The job is not completed yet.'],
  kyc_not_pending: [409, 'This worker has no KYC waiting for a decision.'],
  nothing_to_excuse: [409, 'This job carries no mark on reliability.'],
  database_unavailable: [503, 'The database is not answering.'],
};

const REFUSALS = { ...WORKER_REFUSALS, ...SERVICE_REFUSALS };
const FORMATS = {
  rupees: formatRupees,
  paise: formatPaise,
  reason: (reason) => (Object.hasOwn(COMMON_REASONS, reason) ? COMMON_REASONS[reason] : reason),
};

export class Refusal extends Error {
  constructor(code, params) {
    const [status, words] = REFUSALS[code];
    super(
      words.replace(/{{(\w+)(?:, (\w+))?}}/g, (_, name, format) => (FORMATS[format] ?? String)(params[name])),
    );
    Object.assign(this, { status, code, params });
  }

  toJSON() {
    return { code: this.code, message: this.message, params: this.params };
  }
}

/** Passes a record through. One that is missing, or another worker's, is a 404. */
export function found(record) {
  if (!record) throw new Refusal('not_found');
  return record;
}

export const invalidInput = (path, message) =>
  new Refusal('invalid_request', { detail: path ? `${path}: ${message}` : message });
