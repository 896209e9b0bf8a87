import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useRuntime } from '../context/runtime.js';
import { Failure } from '../utils/failure.js';
import { useAction } from './useAction.js';
import { useDraft } from './useDraft.js';
import { usePages, useRecord } from './useServerData.js';

const NONE = [];

/**
 * A thread, newest first, with the worker's own unsent messages on top. One that failed is kept, and goes
 * again only at a tap, with the same id, so it can never arrive twice.
 */
function useOutbox(name, stored, deliver) {
  const { drafts, connection } = useRuntime();
  const draftName = `outbox ${name}`;
  const [unsent] = useDraft(draftName, NONE);
  const [sendingIds, setSendingIds] = useState(NONE);
  const [failure, setFailure] = useState(null);
  const without = (id) => (drafts.read(draftName) ?? NONE).filter((message) => message.id !== id);

  async function send({ id = randomUUID(), text }) {
    drafts.write(draftName, [{ id, text }, ...without(id)]);
    setSendingIds((ids) => [...ids, id]);
    setFailure(null);
    try {
      if (!connection.get().online) throw new Failure('offline');
      await deliver({ id, text });
      drafts.write(draftName, without(id).length > 0 ? without(id) : undefined);
    } catch (error) {
      setFailure(error);
    }
    setSendingIds((ids) => ids.filter((other) => other !== id));
  }

  const own = unsent
    .filter(({ id }) => !stored.some((message) => message.id === id))
    .map((message) => ({
      ...message,
      from: 'worker',
      state: sendingIds.includes(message.id) ? 'sending' : 'failed',
    }));
  return { messages: [...own, ...stored], send, failure };
}

export const useChatMessages = (jobId) => usePages((queries) => queries.chat(jobId));

export function useChat(jobId) {
  const { api, outdate } = useRuntime();
  const list = useChatMessages(jobId);
  const lastHeardId = list.rows.find((message) => message.from === 'customer')?.id;

  useEffect(() => {
    const recount = () => outdate(['job', 'myJobs']);
    // If this is lost, the messages only stay counted as unread.
    if (lastHeardId) api.jobs.markChatRead(jobId).then(recount, () => {});
  }, [api, outdate, jobId, lastHeardId]);

  const deliver = (message) => api.jobs.sendChat({ jobId, ...message }).then(() => list.refetch());
  return { ...list, ...useOutbox(jobId, list.rows, deliver) };
}

export const useTickets = () => usePages((queries) => queries.tickets());

export function useTicket(ticketId) {
  const { api, queryClient } = useRuntime();
  const ticket = useRecord((queries) => queries.ticket(ticketId));
  const deliver = async (message) =>
    queryClient.setQueryData(ticket.queryKey, await api.support.write(ticketId, message));
  return { ...ticket, ...useOutbox(ticketId, [...(ticket.data?.messages ?? NONE)].reverse(), deliver) };
}

export function useTicketOpening(options) {
  const { api, writeIds } = useRuntime();
  const open = (ticket) => writeIds.sendOnce('ticket', ticket, (id) => api.support.open({ id, ...ticket }));
  return useAction(open, {
    refreshes: ['tickets'],
    ...options,
  });
}
