import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { checkSession, noteSeen } from '../auth/sessions.js';
import { asRefusal } from '../core/errorReplies.js';
import { LIMITS } from '../core/limits.js';
import { PARTNER_NAMESPACE, sessionRoom, workerRoom } from '../core/live.js';
import { Refusal } from '../core/refusal.js';
import { sameSecret } from '../core/secrets.js';
import { listenToWorker } from './workerEvents.js';

export function createSocketServer(app, db) {
  const errorHandler = (error) => app.log.error({ err: error }, 'sockets lost the database');
  return new Server(app.server, {
    serveClient: false,
    maxHttpBufferSize: LIMITS.socketMessageBytes,
    adapter: createAdapter(db.pool, { errorHandler }),
  });
}

function isPlainBehindProxy({ settings }, { secure, headers }) {
  return settings.trustedProxies && !secure && !/^(https|wss)$/.test(headers['x-forwarded-proto']);
}

const admit = (ctx, check) => async (socket, next) => {
  const { token } = socket.handshake.auth;
  try {
    if (isPlainBehindProxy(ctx, socket.handshake)) throw new Refusal('tls_required');
    socket.data = await check(typeof token === 'string' ? token : '');
    next();
  } catch (error) {
    const refusal = asRefusal(error, ctx.log);
    next(Object.assign(new Error(refusal.message), { data: refusal.toJSON() }));
  }
};

export function acceptSockets(ctx) {
  ctx.io.use(admit(ctx, (token) => checkSession(ctx, token)));
  ctx.io.on('connection', (socket) => {
    const { workerId, sessionId } = socket.data;
    socket.join([workerRoom(workerId), sessionRoom(sessionId)]);
    listenToWorker(ctx, socket);
    socket.on('disconnect', (reason) => {
      if (reason === 'server shutting down') return;
      noteSeen(ctx, sessionId).catch((error) => ctx.log.warn({ err: error }, 'last seen was not saved'));
    });
  });

  ctx.io.of(PARTNER_NAMESPACE).use(
    admit(ctx, (token) => {
      if (!sameSecret(token, ctx.settings.partnerKey)) throw new Refusal('wrong_key');
      return {};
    }),
  );
}
