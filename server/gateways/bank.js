import { randomUUID } from 'node:crypto';
import { bankResult } from '../money/schemas.js';
import { signedCaller } from './httpCall.js';

/** Neither call retries. After a silence, the payout sweep asks first, and resends only an unknown id. */
export function createBankGateway({ timeoutMs = 8000, ...gateway }) {
  const call = signedCaller({ ...gateway, timeoutMs });
  const about = (payoutId) => bankResult.refine((result) => result.payoutId === payoutId);
  return {
    transfer: ({ payoutId, amount, account }) =>
      call('/transfers', {
        id: payoutId,
        payload: { payoutId, amount, account },
        replySchema: about(payoutId),
      }),
    lookUp: (payoutId) =>
      call('/transfers/status', { id: randomUUID(), payload: { payoutId }, replySchema: about(payoutId) }),
  };
}
