import { randomUUID } from 'node:crypto';
import { isContactOpen } from '../../rules/jobSteps.js';
import { aboutJob, notify } from '../alerts/notifications.js';
import { tellPartner, tellWorker } from '../core/live.js';
import { found, Refusal } from '../core/refusal.js';
import { withJob, withOwnJob } from '../jobs/changes.js';
import { findMessage, insertMessage } from './sql.js';

export function checkContactOpen({ clock }, job) {
  if (!isContactOpen(job, clock.now())) throw new Refusal('contact_closed');
}

async function send(tx, job, sender, { id = randomUUID(), text }) {
  const earlier = await findMessage(tx.db, id);
  if (earlier) return found(earlier.jobId === job.id && earlier.from === sender && earlier);
  checkContactOpen(tx, job);

  const isToWorker = sender === 'customer';
  const fields = { id, jobId: job.id, sender, text, unread: isToWorker, at: tx.clock.now() };
  const message = found(await insertMessage(tx.db, fields));
  if (isToWorker) await notify(tx, job.awardedWorkerId, aboutJob('chat_message', job, { text }));
  tellWorker(tx, job.awardedWorkerId, 'chat:message', message);
  tellPartner(tx, 'chat:message', message);
  return message;
}

export const sendAsWorker = (ctx, workerId, message) =>
  withOwnJob(ctx, workerId, message.jobId, (tx, job) => send(tx, job, 'worker', message));

export const sendAsCustomer = (ctx, jobId, message) =>
  withJob(ctx, jobId, (tx, job) => send(tx, job, 'customer', message));
