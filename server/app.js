import { SCHEDULE, TASKS } from './background.js';
import { startQueue } from './core/queue.js';
import { createVault } from './core/secrets.js';
import { createHttpServer } from './http/httpServer.js';
import { addRoutes } from './http/routes.js';
import { acceptSockets } from './sockets/admission.js';
import { createSocketServer } from './sockets/socketServer.js';

/**
 * Builds the server from what it is handed: a migrated database, a clock, the gateways (sms, bank,
 * callRelay, routing) and the settings. The caller listens, and closes the database after the app.
 */
export async function buildServer({ db, clock, gateways, settings, schedule = SCHEDULE }) {
  const app = await createHttpServer({ clock, settings });
  const io = createSocketServer(app, db);
  const ctx = { db, clock, gateways, settings, io, log: app.log, vault: createVault(settings.encryptionKey) };
  addRoutes(app, ctx);
  acceptSockets(ctx);

  let queue;
  app.addHook('onReady', async () => {
    queue = await startQueue(ctx, { tasks: TASKS, schedule });
  });
  // These hooks run last to first, so the queue's last deliveries still have the sockets.
  app.addHook('onClose', async () => queue?.stop());
  return { app, ctx };
}
