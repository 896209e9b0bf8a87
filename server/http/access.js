import { checkSession } from '../auth/sessions.js';
import { Refusal } from '../core/refusal.js';
import { sameSecret } from '../core/secrets.js';

const bearerToken = (request) => /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** One check for each kind of caller. Each runs before the body is read. */
export function accessChecks(app, ctx) {
  const { partnerKey, officeKey, rateLimits } = ctx.settings;

  function limit(options) {
    const count = app.createRateLimit({ ...options, timeWindow: 60_000, cache: 100_000 });
    return async (request) => {
      if ((await count(request)).isExceeded) throw new Refusal('too_many_requests');
    };
  }
  const limitAddress = limit({ max: rateLimits.address });
  const limitWorker = limit({ max: rateLimits.worker, keyGenerator: (request) => request.workerId });

  const session = (options) => async (request) => {
    await limitAddress(request);
    Object.assign(request, await checkSession(ctx, bearerToken(request), options));
    await limitWorker(request);
  };

  const key = (expected) => async (request) => {
    if (sameSecret(bearerToken(request), expected)) return;
    await limitAddress(request);
    throw new Refusal('wrong_key');
  };

  return {
    anyone: limitAddress,
    worker: session(),
    leavingWorker: session({ whileLeaving: true }),
    partner: key(partnerKey),
    office: key(officeKey),
  };
}
