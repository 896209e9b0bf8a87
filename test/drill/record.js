/** What the drill saw from outside, to hold against the database afterwards. */
export function createRecord() {
  const record = {
    figures: {},
    breaches: {},
    /** Every write that a server acknowledged, as a line that `checks.js` can rebuild from its table. */
    acknowledged: new Set(),
    count: (figure, by = 1) => void (record.figures[figure] = (record.figures[figure] ?? 0) + by),
    breach: (promise, evidence) => void (record.breaches[promise] ??= []).push(evidence),
    acknowledge: (...facts) => void record.acknowledged.add(facts.join(' ')),
  };
  return record;
}
