import { DAY_MINUTES, minuteOfWeek, WEEK_MINUTES } from './indianTime.js';

export const MOST_SLOTS = 42;

/** In the order of a working week. Weekday 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

/** The parts of a day that a worker picks from. Together they cover all 24 hours. */
export const DAY_PARTS = {
  morning: { start: '06:00', end: '12:00' },
  afternoon: { start: '12:00', end: '17:00' },
  evening: { start: '17:00', end: '22:00' },
  night: { start: '22:00', end: '06:00' },
};

export const isSameSlot = (one, other) =>
  one.weekday === other.weekday && one.start === other.start && one.end === other.end;

export const clockMinutes = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));

function slotRanges({ weekday, start, end }) {
  const from = weekday * DAY_MINUTES + clockMinutes(start);
  // An end at or before the start runs into the next day.
  const to = from + ((clockMinutes(end) - clockMinutes(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES);
  if (to <= WEEK_MINUTES) return [[from, to]];
  return [
    [from, WEEK_MINUTES],
    [0, to - WEEK_MINUTES],
  ];
}

/** Slots as sorted, merged `[from, to)` minutes of the week, counted from Sunday 00:00. */
export function weekRanges(slots) {
  const merged = [];
  for (const [from, to] of slots.flatMap(slotRanges).sort((a, b) => a[0] - b[0])) {
    const last = merged.at(-1);
    if (last && from <= last[1]) last[1] = Math.max(last[1], to);
    else merged.push([from, to]);
  }
  return merged;
}

/** How long a worker stays free from `time` on: 0 outside their slots, Infinity if always free. */
export function freeMinutesFrom(ranges, time) {
  const minute = minuteOfWeek(time);
  const current = ranges.find(([from, to]) => from <= minute && minute < to);
  if (!current) return 0;
  const runsIntoNextWeek = current[1] === WEEK_MINUTES && ranges[0][0] === 0;
  if (!runsIntoNextWeek) return current[1] - minute;
  return current === ranges[0] ? Infinity : WEEK_MINUTES - minute + ranges[0][1];
}
