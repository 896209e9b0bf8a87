import { TICKET_CAUSES } from '../../../rules/messages.js';
import { COMMON_REASONS, WORKER_REFUSALS } from '../../../rules/refusals.js';

// The server says these in English too, so their words live with the rules.
export default {
  refusals: Object.fromEntries(Object.entries(WORKER_REFUSALS).map(([code, [, words]]) => [code, words])),
  reasons: COMMON_REASONS,
  ticketCauses: Object.fromEntries(Object.entries(TICKET_CAUSES).map(([cause, { text }]) => [cause, text])),
};
