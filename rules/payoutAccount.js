import { compactDigits, compactText } from './typedInput.js';

export const PAYOUT_METHODS = ['upi', 'bank'];

function readUpi({ upiId = '' }) {
  const tidy = compactText(upiId).toLowerCase();
  if (!/^[a-z\d][a-z\d._-]{1,63}@[a-z][a-z\d]{1,31}$/.test(tidy))
    return { problem: 'upi_invalid', field: 'upiId' };
  return { account: { method: 'upi', upiId: tidy } };
}

function readBank({ accountNumber = '', ifsc = '' }) {
  const digits = compactDigits(accountNumber);
  if (!/^\d{9,18}$/.test(digits)) return { problem: 'account_number_invalid', field: 'accountNumber' };
  // An IFSC's fifth character is always zero, and is often read as the letter O.
  const branch = compactDigits(ifsc)
    .toUpperCase()
    .replace(/^([A-Z]{4})O/, (_, bank) => `${bank}0`);
  if (!/^[A-Z]{4}0[A-Z\d]{6}$/.test(branch)) return { problem: 'ifsc_invalid', field: 'ifsc' };
  return { account: { method: 'bank', accountNumber: digits, ifsc: branch } };
}

/** What was typed as `{ account }`, or `{ problem, field }`. */
export const readPayoutAccount = (typed) => (typed.payoutMethod === 'upi' ? readUpi(typed) : readBank(typed));

export function maskAccount(account) {
  if (account.method === 'bank') return `••••${account.accountNumber.slice(-4)}`;
  const [name, provider] = account.upiId.split('@');
  return `${name.slice(0, Math.min(2, name.length - 1))}•••@${provider}`;
}
