import { BIDDING_CLOSES_MS } from '../../rules/bidding.js';
import { startOfIndianDay } from '../../rules/indianTime.js';
import { toPage } from '../core/paging.js';
import { findOpenings } from './openings.js';
import { explainer } from './reasons.js';
import { countBySkillAndDay, rankedMatches } from './searchSql.js';
import { findSeeker, rankedOffers } from './sql.js';

export const DAYS = ['today', 'tomorrow', 'later'];

const SHORT_LIST = 5;

export function searchOf({ lat, lng, radiusKm, rates, freeMinutes, dismissedIds }, now) {
  const startsAfter = new Date(now.getTime() + BIDDING_CLOSES_MS);
  return { lat, lng, radiusKm, rates, freeMinutes, dismissedIds, startsAfter };
}

function narrowed(search, seeker, { sort, skillId, day }, now) {
  const narrow = { ...search };
  if (sort === 'best') narrow.busyHours = seeker.busyHours;
  if (skillId) narrow.rates = skillId in search.rates ? { [skillId]: search.rates[skillId] } : {};
  if (day) {
    const daysAhead = DAYS.indexOf(day);
    narrow.startsAfter = new Date(Math.max(search.startsAfter, startOfIndianDay(now, daysAhead) - 1));
    if (day !== 'later') narrow.startsBefore = startOfIndianDay(now, daysAhead + 1);
  }
  return narrow;
}

/** The whole list's counts, whatever the filters, and what would lengthen it if it is short. */
async function overview(db, search, seeker, now) {
  const rows = await countBySkillAndDay(db, search, [startOfIndianDay(now, 1), startOfIndianDay(now, 2)]);
  const total = rows.reduce((sum, row) => sum + row.jobs, 0);
  return {
    total,
    counts: rows.map((row) => ({ ...row, day: DAYS[row.day] })),
    openings: seeker.online && total < SHORT_LIST ? await findOpenings(db, search, seeker.availability) : [],
  };
}

/** Off duty there are no jobs, only the counts of what is waiting. */
export async function listMatchedJobs({ db, clock }, workerId, query) {
  const now = clock.now();
  const seeker = await findSeeker(db, workerId);
  const search = searchOf(seeker, now);
  const page = { sort: query.sort, after: query.cursor, limit: query.limit + 1 };
  const [offers, counts] = await Promise.all([
    seeker.online
      ? rankedOffers(db, workerId, rankedMatches(narrowed(search, seeker, query, now), page))
      : [],
    query.sort === 'nearest' && !query.cursor && overview(db, search, seeker, now),
  ]);
  const { jobs, nextCursor } = toPage('jobs', offers, (job) => [job.rank, job.startAt, job.id], query.limit);
  return { jobs: jobs.map(explainer(seeker, now)), nextCursor, online: seeker.online, ...counts };
}
