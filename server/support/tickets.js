import { randomUUID } from 'node:crypto';
import { isUrgent, TICKET_CAUSES } from '../../rules/messages.js';
import { notify } from '../alerts/notifications.js';
import { tellWorker } from '../core/live.js';
import { found, Refusal } from '../core/refusal.js';
import { inTransaction } from '../core/transaction.js';
import { findOwnJob } from '../jobs/changes.js';
import {
  countUnclosedTickets,
  findTicket,
  findTicketMessage,
  insertTicket,
  insertTicketMessage,
  lockTicket,
  setTicketStatus,
} from './sql.js';

const MOST_UNCLOSED = 50;

export const ownTicket = (workerId, ticket) => found(ticket?.workerId === workerId && ticket);

async function open(tx, { id, workerId, category, job, cause = null, text }) {
  const now = tx.clock.now();
  const urgent = isUrgent(category, job);
  const ticket = { id, workerId, category, jobId: job?.id ?? null, urgent, cause, createdAt: now };
  if (!(await insertTicket(tx.db, ticket))) return null;
  await insertTicketMessage(tx.db, {
    id: randomUUID(),
    ticketId: id,
    sender: cause ? 'system' : 'worker',
    text,
    at: now,
  });
  tellWorker(tx, workerId, 'ticket:update', { id, status: 'open' });
  return ticket;
}

export const openTicket = (ctx, workerId, { id = randomUUID(), category, text, jobId }) =>
  inTransaction(ctx, async (tx) => {
    const job = jobId && (await findOwnJob(tx.db, workerId, jobId));
    const opened = await open(tx, { id, workerId, category, job, text });
    if (opened && !opened.urgent && (await countUnclosedTickets(tx.db, workerId)) > MOST_UNCLOSED) {
      throw new Refusal('too_many_tickets', { most: MOST_UNCLOSED });
    }
    return ownTicket(workerId, await findTicket(tx.db, id));
  });

/** Opens a ticket on the worker's behalf, once for each job and cause. */
export async function openTicketFor(tx, job, cause) {
  const workerId = job.awardedWorkerId;
  const ticket = await open(tx, { id: randomUUID(), workerId, job, cause, ...TICKET_CAUSES[cause] });
  if (ticket) await notify(tx, workerId, { type: 'ticket_opened', targetId: ticket.id, params: { cause } });
}

const changeTicket = (ctx, id, change) =>
  inTransaction(ctx, async (tx) => {
    const ticket = found(await lockTicket(tx.db, id));
    const status = await change(tx, ticket);
    if (status) {
      await setTicketStatus(tx.db, id, status);
      tellWorker(tx, ticket.workerId, 'ticket:update', { id, status });
    }
    return findTicket(tx.db, id);
  });

/** Gives false for a repeat. */
async function write({ db, clock }, ticket, sender, { id = randomUUID(), text }) {
  const message = { id, ticketId: ticket.id, sender, text, at: clock.now() };
  if (await findTicketMessage(db, message)) return false;
  if (ticket.status === 'closed') throw new Refusal('ticket_closed');
  found(await insertTicketMessage(db, message));
  return true;
}

export const writeAsWorker = (ctx, workerId, id, message) =>
  changeTicket(
    ctx,
    id,
    async (tx, ticket) => (await write(tx, ownTicket(workerId, ticket), 'worker', message)) && 'open',
  );

export const answerTicket = (ctx, id, message) =>
  changeTicket(ctx, id, async (tx, ticket) => {
    if (!(await write(tx, ticket, 'support', message))) return null;
    await notify(tx, ticket.workerId, {
      type: 'ticket_answered',
      targetId: id,
      params: { category: ticket.category },
    });
    return 'answered';
  });

export const closeTicket = (ctx, id) => changeTicket(ctx, id, () => 'closed');
