import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bidProblem, bidRange, isBiddingOpen, jobsOverlap } from '../../rules/bidding.js';
import { billableHours, minutesWorked, payInPaise, RATE } from '../../rules/pay.js';
import { formatPaise } from '../../rules/rupees.js';

const at = (clock) => `2027-01-07T${clock}+05:30`;

test('a 2 h job bills its booked hours at least, then quarter hours up to its cap', () => {
  const billed = [45, 120, 121, 135, 140, 240, 300].map((minutes) => billableHours({ hours: 2 }, minutes));
  assert.deepEqual(billed, [2, 2, 2.25, 2.25, 2.5, 4, 4]);
  assert.equal(billableHours({ hours: 2, overtimeHours: 1 }, 300), 5);
  assert.equal(payInPaise(200, 2.5), 500_00);
});

test('seconds are dropped from the minutes worked', () => {
  assert.equal(minutesWorked(at('10:00:00'), at('12:00:59')), 120);
  assert.equal(minutesWorked(at('10:00:00'), at('09:59:00')), 0);
});

test('pay is whole paise, covers the minutes worked within the cap, and never falls with more work', () => {
  fc.assert(
    fc.property(
      fc.integer(RATE),
      fc.integer({ min: 4, max: 48 }),
      fc.nat(1000),
      (rate, quarters, minutes) => {
        const job = { hours: quarters / 4 };
        const hours = billableHours(job, minutes);
        assert.ok(Number.isInteger(payInPaise(rate, hours)));
        assert.ok(hours >= job.hours && hours * 60 >= Math.min(minutes, (job.hours + 2) * 60));
        assert.ok(billableHours(job, minutes + 1) >= hours);
      },
    ),
    { seed: 5, numRuns: 2000 },
  );
});

test('amounts are grouped the Indian way', () => {
  assert.deepEqual([0, 5, 452_25, 125_000_00].map(formatPaise), ['₹0', '₹0.05', '₹452.25', '₹1,25,000']);
  const format = new Intl.NumberFormat('en-IN', {
    style: 'currency',
    currency: 'INR',
    trailingZeroDisplay: 'stripIfInteger',
  });
  fc.assert(
    fc.property(fc.nat(), (paise) => formatPaise(paise) === format.format(paise / 100)),
    { seed: 6, numRuns: 1000 },
  );
});

test('the bid range is inclusive, rounded inward and within the rate limits', () => {
  assert.deepEqual(bidRange(200), { min: 100, max: 300 });
  assert.deepEqual(bidRange(75), { min: 50, max: 112 });
  assert.deepEqual(bidRange(1501), { min: 751, max: 2000 });
  assert.equal(bidProblem(350, 200), 'bid_too_high');
  assert.equal(bidProblem(99, 200), 'bid_too_low');
  assert.equal(bidProblem(40, 75), 'bid_beyond_limits');
});

test('for every offer, the range that is shown is the range that is allowed', () => {
  for (let offer = RATE.min; offer <= RATE.max; offer++) {
    const { min, max } = bidRange(offer);
    const allowed = [min - 1, min, max, max + 1].map((rate) => bidProblem(rate, offer) === null);
    assert.deepEqual(allowed, [false, true, true, false], `₹${offer}`);
  }
});

test('bidding closes 30 minutes before the start', () => {
  const job = { status: 'open', startAt: at('10:00') };
  assert.equal(isBiddingOpen(job, at('09:29:59')), true);
  assert.equal(isBiddingOpen(job, at('09:30:00')), false);
});

test('jobs that only touch do not overlap', () => {
  const overlaps = (clock, hours) =>
    jobsOverlap({ startAt: at('10:00'), hours: 2 }, { startAt: at(clock), hours });
  assert.deepEqual([overlaps('12:00', 1), overlaps('09:00', 1)], [false, false]);
  assert.deepEqual([overlaps('11:00', 2), overlaps('09:00', 1.25), overlaps('09:00', 5)], [true, true, true]);
});
