import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../rules/indianTime.js';
import { tellPartner } from '../core/live.js';
import { found, Refusal } from '../core/refusal.js';
import { deletePingsBefore, insertPing } from './sql.js';

const KEPT_MS = 30 * DAY_MS;
// A phone knows our clock only as well as its last reply told it.
const SKEW_MS = { behind: 15 * SECOND_MS, ahead: 2 * MINUTE_MS };

export async function recordPing(ctx, workerId, ping) {
  const window = { latest: new Date(ctx.clock.now().getTime() + SKEW_MS.ahead), skewMs: SKEW_MS.behind };
  const { wasActive, isNew } = found(await insertPing(ctx.db, workerId, ping, window));
  if (!wasActive) throw new Refusal('wrong_step');
  if (isNew) tellPartner(ctx, 'location:ping', ping);
}

export const dropOldPings = ({ db, clock }) => deletePingsBefore(db, new Date(clock.now() - KEPT_MS));
