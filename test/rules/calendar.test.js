import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_PARTS, freeMinutesFrom, WEEKDAYS, weekRanges } from '../../rules/availability.js';
import {
  financialYearOf,
  indianParts,
  MINUTE_MS,
  startOfFinancialYear,
  startOfIndianDay,
  WEEK_MINUTES,
} from '../../rules/indianTime.js';

// Far from India, and with summer time: no rule may notice.
process.env.TZ = 'America/Los_Angeles';

const SUNDAY = '2027-01-10';
const at = (date, clock) => new Date(`${date}T${clock}+05:30`);
const isFree = (slots, time) => freeMinutesFrom(weekRanges(slots), time) > 0;

test('the Indian wall clock agrees with the time zone database', () => {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Kolkata',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  fc.assert(
    fc.property(fc.integer({ min: Date.UTC(2000, 0), max: Date.UTC(2100, 0) }), (time) => {
      const { year, month, day, hour, minute } = indianParts(time);
      assert.deepEqual([year, month, day, hour, minute], format.format(time).match(/\d+/g).map(Number));
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('a day and a financial year turn at Indian midnight', () => {
  assert.deepEqual(startOfIndianDay(at(SUNDAY, '23:59:59')), at(SUNDAY, '00:00'));
  assert.deepEqual(startOfIndianDay(at(SUNDAY, '00:00'), 1), at('2027-01-11', '00:00'));
  assert.equal(financialYearOf(at('2027-03-31', '23:59:59')), 2026);
  assert.equal(financialYearOf(at('2027-04-01', '00:00')), 2027);
  assert.deepEqual(startOfFinancialYear(2027), at('2027-04-01', '00:00'));
});

test('weekday 0 is Sunday, and a slot includes its start but not its end', () => {
  const slots = [{ weekday: 0, start: '09:00', end: '12:00' }];
  const clocks = ['08:59:59', '09:00', '11:59:59', '12:00'];
  assert.deepEqual(
    clocks.map((clock) => isFree(slots, at(SUNDAY, clock))),
    [false, true, true, false],
  );
});

test('Saturday 22:00–06:00 matches Sunday 01:00', () => {
  const ranges = weekRanges([{ weekday: 6, start: '22:00', end: '06:00' }]);
  assert.equal(freeMinutesFrom(ranges, at(SUNDAY, '01:00')), 5 * 60);
  assert.equal(freeMinutesFrom(ranges, at('2027-01-09', '23:00')), 7 * 60);
  assert.equal(freeMinutesFrom(ranges, at('2027-01-09', '01:00')), 0);
});

test('00:00–00:00 is the whole day, and every part of every day is the whole week', () => {
  assert.deepEqual(weekRanges([{ weekday: 1, start: '00:00', end: '00:00' }]), [[1440, 2880]]);
  const everyPart = WEEKDAYS.flatMap((weekday) =>
    Object.values(DAY_PARTS).map((part) => ({ weekday, ...part })),
  );
  assert.equal(freeMinutesFrom(weekRanges(everyPart), at(SUNDAY, '03:00')), Infinity);
});

test('any slots give the free time that walking the week hour by hour gives', () => {
  const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
  const slot = fc.record({ weekday: fc.nat(6), from: fc.nat(23), to: fc.nat(23) });
  fc.assert(
    fc.property(fc.array(slot, { maxLength: 6 }), fc.nat(WEEK_MINUTES - 1), (slots, minute) => {
      const freeHours = new Set();
      for (const { weekday, from, to } of slots) {
        let hour = weekday * 24 + from;
        do freeHours.add(hour % 168);
        while (++hour % 24 !== to);
      }
      let free = 0;
      while (freeHours.has(Math.floor((minute + free) / 60) % 168)) free++;

      const ranges = weekRanges(
        slots.map(({ weekday, from, to }) => ({ weekday, start: clock(from), end: clock(to) })),
      );
      assert.equal(freeMinutesFrom(ranges, at(SUNDAY, '00:00').getTime() + minute * MINUTE_MS), free);
    }),
    { seed: 4, numRuns: 2000 },
  );
});
