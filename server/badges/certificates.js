import QRCode from 'qrcode';
import { Refusal } from '../core/refusal.js';
import { randomToken } from '../core/secrets.js';
import { inTransaction } from '../core/transaction.js';
import { lockVerifiedWorker } from '../workers/duty.js';
import { ensureCertificate } from './sql.js';

const TOKEN_BYTES = 16;

export const certificateUrl = ({ publicUrl }, token) => `${publicUrl}/certificates/${token}`;

export async function shareCertificate(ctx, key) {
  const shared = await inTransaction(ctx, async ({ db }) => {
    // A certificate vouches for a name, so the name must be a checked one.
    await lockVerifiedWorker(db, key.workerId);
    return ensureCertificate(db, key, randomToken(TOKEN_BYTES));
  });
  if (!shared) throw new Refusal('badge_not_held');
  const url = certificateUrl(ctx.settings, shared.certificateToken);
  return { url, qrSvg: await QRCode.toString(url, { type: 'svg', margin: 0 }) };
}
