import { boundedQueries } from '../../../src/runtime/cacheBounds.js';

const list = (queryKey, pages, dataUpdatedAt = 1) => ({
  queryKey,
  state: { dataUpdatedAt, status: 'error', data: { pages, pageParams: pages.map(() => null) } },
});

test('however much was fetched, the stored cache is under 1.5 MB and keeps what matters most', () => {
  const fatPage = { text: 'क'.repeat(60_000) };
  const fetched = [
    ...Array.from({ length: 40 }, (_, age) => list(['matched', age], [fatPage, fatPage], 100 - age)),
    list(['invoices'], [fatPage]),
    list(['myJobs', 'active'], [fatPage]),
    list(['passkeys'], [{}]),
  ];
  const kept = boundedQueries(fetched);
  expect(new TextEncoder().encode(JSON.stringify(kept)).length).toBeLessThan(1_500_000);
  expect(kept.slice(0, 3).map(({ queryKey }) => queryKey)).toEqual([
    ['myJobs', 'active'],
    ['invoices'],
    ['matched', 0],
  ]);
  expect(kept.map(({ queryKey }) => queryKey[0])).not.toContain('passkeys');
  expect(new Set(kept.map(({ state }) => state.status))).toEqual(new Set(['success']));
});
