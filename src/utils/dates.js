import { clockMinutes } from '../../rules/availability.js';
import { DAY_MS, HOUR_MS, indianDayNumber, indianParts, MINUTE_MS } from '../../rules/indianTime.js';
import { i18n } from '../locales/i18n.js';

// Every date is shown in Indian time, whatever zone the phone is in.

export const twoDigits = (number) => String(number).padStart(2, '0');

function periodOf(hour) {
  if (hour < 4) return 'smallHours';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

const face = ({ hour, minute }) => ({
  clock: `${hour % 12 || 12}:${twoDigits(minute)}`,
  period: i18n.t(`dates.period.${periodOf(hour)}`),
});

export const timeText = (time) => i18n.t('dates.time', face(indianParts(time)));

/** A slot's "21:30". */
export const clockText = (clock) =>
  i18n.t(
    'dates.time',
    face({ hour: Math.floor(clockMinutes(clock) / 60), minute: clockMinutes(clock) % 60 }),
  );

export function timeSpanText(start, end) {
  const [from, to] = [start, end].map((time) => face(indianParts(time)));
  if (from.period !== to.period) return `${timeText(start)} – ${timeText(end)}`;
  return i18n.t('dates.time', { clock: `${from.clock} – ${to.clock}`, period: to.period });
}

export const monthName = (month) => i18n.t('dates.months').split(',')[month - 1];

export const weekdayName = (weekday, length = 'long') =>
  i18n.t(`dates.weekdays.${length}`).split(',')[weekday];

export function shortDateText(time) {
  const { day, month } = indianParts(time);
  return `${day} ${monthName(month)}`;
}

export const dateText = (time) => `${shortDateText(time)} ${indianParts(time).year}`;

export const dateTimeText = (time) => `${dateText(time)}, ${timeText(time)}`;

export function dayText(time, now) {
  const nearDay = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' }[
    indianDayNumber(time) - indianDayNumber(now)
  ];
  if (nearDay) return i18n.t(`dates.near.${nearDay}`);
  const { weekday, year } = indianParts(time);
  return year === indianParts(now).year
    ? `${weekdayName(weekday, 'short')} ${shortDateText(time)}`
    : dateText(time);
}

export const dayTimeText = (time, now) => `${dayText(time, now)}, ${timeText(time)}`;

/** For the middle of a sentence: only the time if it is today. */
export function whenText(time, now) {
  const daysAhead = indianDayNumber(time) - indianDayNumber(now);
  if (daysAhead === 0) return timeText(time);
  return daysAhead === 1 ? i18n.t('dates.tomorrowAt', { time: timeText(time) }) : dayTimeText(time, now);
}

export function ageText(ms) {
  if (ms < MINUTE_MS) return i18n.t('dates.justNow');
  if (ms < HOUR_MS) return i18n.t('dates.minutesAgo', { minutes: Math.floor(ms / MINUTE_MS) });
  if (ms < DAY_MS) return i18n.t('dates.hoursAgo', { count: Math.floor(ms / HOUR_MS) });
  return i18n.t('dates.daysAgo', { count: Math.floor(ms / DAY_MS) });
}

/** Whether a list's row is the first of its day, and so gets the day as a heading. */
export const startsDay = (rows, index, timeOf) =>
  index === 0 || indianDayNumber(timeOf(rows[index])) !== indianDayNumber(timeOf(rows[index - 1]));
