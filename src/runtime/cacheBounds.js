// Android cannot read back a stored row of 2 MB.
const CACHE_BYTES = 1_450_000;

/** What is stored for use without signal, most needed first, and how many of each kind. */
export const KEPT = {
  me: 1,
  myJobs: 3,
  totals: 1,
  invoices: 1,
  route: 4,
  badges: 1,
  matched: 12,
  bids: 1,
  notifications: 2,
  earningDays: 4,
  chat: 4,
  payouts: 1,
  reviews: 4,
  tickets: 1,
};
const PAGES_KEPT = 4;

const bytesOf = (value) => new TextEncoder().encode(JSON.stringify(value)).length;

function restorable({ state, ...query }) {
  const pages = query.queryKey[0] === 'myJobs' ? PAGES_KEPT : 1;
  const data = state.data.pages
    ? { pages: state.data.pages.slice(0, pages), pageParams: state.data.pageParams.slice(0, pages) }
    : state.data;
  // It comes back as good but stale data, so that a restart always asks again.
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null, fetchFailureReason: null, isInvalidated: true },
  };
}

/** The dehydrated queries that are worth storing, cut down to fit. */
export function boundedQueries(queries) {
  let bytesLeft = CACHE_BYTES;
  return Object.entries(KEPT)
    .flatMap(([root, most]) =>
      queries
        .filter(({ queryKey }) => queryKey[0] === root)
        .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
        .slice(0, most),
    )
    .map(restorable)
    .filter((query) => {
      const bytes = bytesOf(query);
      if (bytes > bytesLeft) return false;
      bytesLeft -= bytes;
      return true;
    });
}
