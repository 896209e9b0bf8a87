// The matching rules by brute force. It shares no code with the product, so that a fault can't hide in both.

const INDIAN_CLOCK = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Asia/Kolkata',
  hourCycle: 'h23',
  weekday: 'short',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const HOUR = 3_600_000;

const readings = new Map();

function inIndia(time) {
  if (!readings.has(+time)) {
    const part = Object.fromEntries(INDIAN_CLOCK.formatToParts(time).map(({ type, value }) => [type, value]));
    readings.set(+time, {
      date: `${part.year}-${part.month}-${part.day}`,
      weekday: WEEKDAY_NAMES.indexOf(part.weekday),
      clock: `${part.hour}:${part.minute}`,
    });
  }
  return readings.get(+time);
}

function kmTo({ homeLat, homeLng }, lat, lng) {
  const radian = Math.PI / 180;
  const haversine = (degrees) => Math.sin((degrees * radian) / 2) ** 2;
  const sum =
    haversine(lat - homeLat) + Math.cos(lat * radian) * Math.cos(homeLat * radian) * haversine(lng - homeLng);
  return 2 * 6371.0088 * Math.atan2(Math.sqrt(sum), Math.sqrt(1 - sum));
}

function slotHolds({ weekday, start, end }, moment) {
  if (start < end) return moment.weekday === weekday && start <= moment.clock && moment.clock < end;
  if (moment.weekday === weekday) return start <= moment.clock;
  return moment.weekday === (weekday + 1) % 7 && moment.clock < end;
}

const ownRate = (worker, job) => worker.skills.find(({ skillId }) => skillId === job.skillId)?.hourlyRate;

// To the millimetre, so that a point placed exactly on the edge counts as inside.
const isInReach = (worker, job) => Math.round(kmTo(worker, job.lat, job.lng) * 1e6) <= worker.radiusKm * 1e6;

const fits = (worker, job) =>
  ownRate(worker, job) !== undefined &&
  isInReach(worker, job) &&
  worker.availability.some((slot) => slotHolds(slot, inIndia(job.startAt)));

export const workersToAlert = (workers, job) =>
  workers.filter((worker) => worker.online && fits(worker, job));

/** What the worker would be shown if online. */
export const jobsWaitingFor = (worker, jobs, now) =>
  jobs.filter(
    (job) => fits(worker, job) && job.startAt - now > HOUR / 2 && !worker.dismissed?.includes(job.id),
  );

export function dayOf(job, now) {
  const { date } = inIndia(job.startAt);
  if (date === inIndia(now).date) return 'today';
  return date === inIndia(+now + 24 * HOUR).date ? 'tomorrow' : 'later';
}

const kmToPin = (worker, job) =>
  kmTo(worker, ...[job.lat, job.lng].map((angle) => Math.round(angle / 0.002) * 0.002));

function score(worker, job) {
  const rate = ownRate(worker, job);
  const rateGap = (5 * Math.max(0, rate - job.offeredRate)) / rate;
  return kmToPin(worker, job) * 0.5 + (5 - (job.customer.rating ?? 4)) + rateGap;
}

const endOf = (job) => +job.startAt + job.hours * HOUR;
const clashes = (worker, job) =>
  worker.held?.some((held) => held.startAt < endOf(job) && job.startAt < endOf(held));

/** The ids that `GET /jobs/matched` must give over all its pages, in order. */
export function expectedList(worker, jobs, now, { sort, skillId, day }) {
  if (!worker.online) return [];
  const measure = sort === 'best' ? score : kmToPin;
  return jobsWaitingFor(worker, jobs, now)
    .filter((job) => (!skillId || job.skillId === skillId) && (!day || dayOf(job, now) === day))
    .filter((job) => sort !== 'best' || !clashes(worker, job))
    .map((job) => ({ id: job.id, startAt: job.startAt, rank: Math.round(measure(worker, job) * 1e6) }))
    .sort((a, b) => a.rank - b.rank || a.startAt - b.startAt || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}
