import { checkSession, noteSeen } from '../auth/sessions.js';
import { asRefusal } from '../core/errorReplies.js';
import { PARTNER_NAMESPACE, sessionRoom, workerRoom } from '../core/live.js';
import { callerOf, proxyTest } from '../core/proxies.js';
import { Refusal } from '../core/refusal.js';
import { sameSecret } from '../core/secrets.js';
import { minuteAllowance } from './allowance.js';
import { workerListener } from './workerEvents.js';

const PASSING_REFUSALS = ['server_error', 'too_many_requests'];

function doorkeeper({ settings, log }) {
  const isProxy = proxyTest(settings.trustedProxies);
  const mayConnect = minuteAllowance(settings.rateLimits.address);

  return (check) => async (socket, next) => {
    const { token } = socket.handshake.auth;
    // The adapter passes handshakes through the database, where a token must never stand unhashed.
    socket.handshake.auth = {};
    try {
      const { address, isSecure } = callerOf(socket.request, isProxy);
      if (settings.trustedProxies && !isSecure) throw new Refusal('tls_required');
      if (!mayConnect(address)) throw new Refusal('too_many_requests');
      socket.data = await check(typeof token === 'string' ? token : '');
      next();
    } catch (error) {
      const refusal = asRefusal(error, log);
      // A refused client never tries again, but one whose connection drops does.
      if (PASSING_REFUSALS.includes(refusal.code)) socket.conn.close();
      else next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
    }
  };
}

export function acceptSockets(ctx) {
  const admit = doorkeeper(ctx);
  const listenToWorker = workerListener(ctx);

  ctx.io.use(admit((token) => checkSession(ctx, token)));
  ctx.io.on('connection', (socket) => {
    const { workerId, sessionId } = socket.data;
    socket.join([workerRoom(workerId), sessionRoom(sessionId)]);
    listenToWorker(socket);
    socket.on('disconnect', (reason) => {
      if (reason === 'server shutting down') return;
      noteSeen(ctx, sessionId).catch((error) => ctx.log.warn({ err: error }, 'last seen was not saved'));
    });
  });

  ctx.io.of(PARTNER_NAMESPACE).use(
    admit((token) => {
      if (!sameSecret(token, ctx.settings.partnerKey)) throw new Refusal('wrong_key');
      return {};
    }),
  );
}
