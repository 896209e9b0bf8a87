import sql from 'sql-template-tag';
import { randomDigits } from '../../server/core/secrets.js';

export const BANK_MODES = ['pay', 'refuse', 'silent'];

/** A bank that keeps its own ledger, and treats a payout's id as an idempotency key. */
export function createBankStandIn(db, memory) {
  const mode = async () => (await memory.get('bankMode')) ?? 'pay';

  async function lookUp(payoutId) {
    const known = await db.row(sql`select result from dev.transfers where payout_id = ${payoutId}`);
    return { payoutId, ...(known?.result ?? { status: 'unknown' }) };
  }

  return {
    mode,
    setMode: (next) => memory.set('bankMode', next),
    lookUp,
    async transfer({ payoutId, amount }) {
      const behaviour = await mode();
      const result =
        behaviour === 'refuse'
          ? { status: 'refused', reason: 'bank_unavailable' }
          : { status: 'paid', reference: `7${randomDigits(11)}` };
      await db.run(sql`
        insert into dev.transfers (payout_id, amount, result) values (${payoutId}, ${amount}, ${result})
        on conflict do nothing`);
      if (behaviour === 'silent') throw new Error('The bank did not answer');
      return lookUp(payoutId);
    },
    async reverse(payoutId) {
      await db.run(sql`
        update dev.transfers set result = ${{ status: 'reversed', reason: 'account_closed' }}
        where payout_id = ${payoutId} and result->>'status' = 'paid'`);
      return lookUp(payoutId);
    },
    /** The money that really left. */
    transfers: () =>
      db.rows(sql`select payout_id, amount from dev.transfers where result->>'status' = 'paid' order by seq`),
  };
}
