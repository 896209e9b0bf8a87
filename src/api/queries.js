import { replaceEqualDeep } from '@tanstack/react-query';
import { startOfIndianDay } from '../../rules/indianTime.js';

const single = (queryKey, queryFn) => ({ queryKey, queryFn });

/** `listName` is the field that holds a page's rows. */
const paged = (queryKey, listName, fetchPage) => ({
  queryKey,
  queryFn: ({ pageParam }) => fetchPage({ cursor: pageParam ?? undefined }),
  initialPageParam: null,
  getNextPageParam: (page) => page.nextCursor,
  structuralSharing: (before, after) => keepUnchangedRows(before, after, listName),
  meta: { listName },
});

export const rowsOf = (data, listName) => data?.pages.flatMap((page) => page[listName]) ?? [];

/** Matches rows by id, not by place, so that a row added at the top redraws none of the others. */
function keepUnchangedRows(before, after, listName) {
  const shared = replaceEqualDeep(before, after);
  if (shared === before) return before;
  const earlier = new Map(rowsOf(before, listName).map((row) => [row.id, row]));
  const kept = (rows) => rows.map((row) => replaceEqualDeep(earlier.get(row.id), row));
  return { ...shared, pages: shared.pages.map((page) => ({ ...page, [listName]: kept(page[listName]) })) };
}

/** Every read that the app makes, as React Query options. A key's first part is what gets refreshed and kept. */
export function createQueries({ api, queryClient, clock }) {
  /** Starts a single record from a list that already holds it, so that it opens at once, and offline. */
  function seededFrom(root, listName, matches) {
    const holder = () =>
      queryClient
        .getQueryCache()
        .findAll({ queryKey: [root] })
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .find((query) => rowsOf(query.state.data, listName).some(matches));
    return {
      initialData: () => rowsOf(holder()?.state.data, listName).find(matches),
      initialDataUpdatedAt: () => holder()?.state.dataUpdatedAt,
      refetchOnMount: 'always',
    };
  }

  const notifications = (unread) =>
    paged(['notifications', unread], 'notifications', (page) => api.notifications.list({ unread, ...page }));

  function matched(filters) {
    const queryKey = ['matched', filters];
    return paged(queryKey, 'jobs', async (page) => {
      const reply = await api.matching.matched({ ...filters, ...page });
      // Off duty the server sends only counts, and the last list stays on show.
      return reply.online
        ? reply
        : { ...reply, jobs: page.cursor ? [] : rowsOf(queryClient.getQueryData(queryKey), 'jobs') };
    });
  }

  return {
    me: () => single(['me'], () => api.account.me()),
    passkeys: () => paged(['passkeys'], 'passkeys', api.account.passkeys),
    matched,
    offer: (jobId) => ({
      ...single(['offer', jobId], () => api.jobs.one(jobId)),
      ...seededFrom('matched', 'jobs', ({ id }) => id === jobId),
    }),
    usualRates: (point) => single(['usualRates', point], () => api.matching.usualRates(point)),
    bids: () => paged(['bids'], 'bids', api.matching.bids),
    myJobs: (tab) => paged(['myJobs', tab], 'jobs', (page) => api.jobs.mine({ tab, ...page })),
    job: (jobId) => ({
      ...single(['job', jobId], () => api.jobs.one(jobId)),
      ...seededFrom('myJobs', 'jobs', ({ id }) => id === jobId),
      gcTime: 0,
    }),
    chat: (jobId) => paged(['chat', jobId], 'messages', (page) => api.jobs.messages(jobId, page)),
    totals: () =>
      single(['totals'], async () => ({
        ...(await api.money.totals()),
        day: startOfIndianDay(clock.now()).getTime(),
      })),
    earningDays: (span) => single(['earningDays', span], () => api.money.days(span)),
    invoices: () => paged(['invoices'], 'invoices', api.money.invoices),
    invoice: (jobId) => ({
      ...single(['invoice', jobId], () => api.money.invoice(jobId)),
      ...seededFrom('invoices', 'invoices', (row) => row.jobId === jobId),
      gcTime: 0,
    }),
    payouts: () => paged(['payouts'], 'payouts', api.money.payouts),
    badges: () => single(['badges'], async () => (await api.badges.all()).badges),
    reviews: (skillId) =>
      paged(['reviews', skillId], 'reviews', (page) => api.badges.reviews({ skillId, ...page })),
    notifications,
    /** The newest page, asked for now and not before. The bell and the list get it too. */
    async latestNotifications() {
      await queryClient.cancelQueries(notifications(false));
      return (await queryClient.fetchInfiniteQuery({ ...notifications(false), staleTime: 0 })).pages[0];
    },
    tickets: () => paged(['tickets'], 'tickets', api.support.tickets),
    ticket: (ticketId) => ({
      ...single(['ticket', ticketId], () => api.support.ticket(ticketId)),
      ...seededFrom('tickets', 'tickets', ({ id }) => id === ticketId),
    }),
  };
}
