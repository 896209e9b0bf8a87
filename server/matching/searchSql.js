import sql, { empty } from 'sql-template-tag';
import { unseenList } from '../core/unseenList.js';

// A search is `{ lat, lng, radiusKm, rates, freeMinutes, dismissedIds, startsAfter, startsBefore, busyHours }`,
// where `rates` maps each skill sought to the worker's own rate. The last two are optional.

export const ownSkills = (rates) =>
  sql`unnest(${unseenList(Object.keys(rates), 'text')}, ${Object.values(rates)}::int[]) own (skill_id, rate)`;

/** How near a row's `x, y, z` is to a point, to be compared with `min_dot`. */
export const dotWith = ({ lat, lng }) =>
  sql`x * (select unit_x(${lat}, ${lng})) + y * (select unit_y(${lat}, ${lng})) + z * (select unit_z(${lat}))`;

/** The open jobs that a search matches, as `o`, with the worker's skill and rate as `own`. */
function matches({
  lat,
  lng,
  radiusKm,
  rates,
  freeMinutes,
  dismissedIds,
  startsAfter,
  startsBefore,
  busyHours,
}) {
  // `offset 0` keeps the planner to one index-only scan for each skill and band.
  return sql`
    search_windows(${lat}, ${lng}, ${radiusKm}) area,
    ${ownSkills(rates)},
    lateral (
      select job_id, x, y, z, pin_lat, pin_lng, start_at, start_minute, offered_rate, customer_rating from open_jobs
      where skill_id = own.skill_id and band = area.band and lng between area.west and area.east
        and ${dotWith({ lat, lng })} >= (select min_dot(${radiusKm}))
        and start_at > ${startsAfter} ${startsBefore ? sql`and start_at < ${startsBefore}` : empty}
        and start_minute <@ ${freeMinutes}::int4multirange
        and job_id <> all(${dismissedIds}::uuid[])
        ${busyHours ? sql`and not tstzrange(start_at, end_at) && ${busyHours}::tstzmultirange` : empty}
      offset 0
    ) o`;
}

// Rounded, so that what is equal on paper ties here too, and the start time decides.
const settled = (figure) => sql`round((${figure}) * 1e6::float8) / 1e6::float8`;

// A job with a rank of 1 has its pin at most `kmPerPoint` away.
const SORTS = {
  nearest: { kmPerPoint: 1, rank: (km) => km },
  best: {
    kmPerPoint: 2,
    rank: (km) => sql`${km} * 0.5::float8 + (5 - coalesce(o.customer_rating, 4))
      + 5::float8 * greatest(0, own.rate - o.offered_rate) / own.rate`,
  },
};

/** `candidates` as `job_id, rank, start_at`. Distance is to the pin, never to the true point. */
export const ranked = (candidates, { lat, lng }, sort) => sql`
  select o.job_id, ${settled(SORTS[sort].rank(sql`km_between(${lat}, ${lng}, o.pin_lat, o.pin_lng)`))} as rank, o.start_at
  from ${candidates} offset 0`;

const RING_RANKS = [1.5, 3, 6, 12];
// Half the diagonal of a cell of the pins' grid, rounded up.
const PIN_TO_TRUE_POINT_KM = 0.16;

/** Spans of rank, lowest first, each with a radius that holds every job of that span. */
function ringsOf(radiusKm, { sort, after }) {
  const kmFor = (rank) => Math.min(radiusKm, rank * SORTS[sort].kmPerPoint + PIN_TO_TRUE_POINT_KM);
  const lowest = after?.[0] ?? 0;
  const inner = RING_RANKS.filter((rank) => rank > lowest && kmFor(rank) < radiusKm);
  const ends = [...inner, Infinity];
  return sql`
    unnest(${unseenList([lowest, ...inner], 'float8')}, ${ends}::float8[], ${ends.map(kmFor)}::float8[]) ring (low, high, km)`;
}

/** One page of matches. It reads ring after ring outward, and stops at the one that fills the page. */
export function rankedMatches(search, page, candidatesOf = matches) {
  const { sort, after, limit } = page;
  // A lateral join takes the rings in their order. An outer `order by` would make it read them all.
  return sql`
    select job_id, rank, start_at from ${ringsOf(search.radiusKm, page)}, lateral (
      select * from (${ranked(candidatesOf({ ...search, radiusKm: sql`ring.km` }), search, sort)}) ranked
      where rank >= ring.low and rank < ring.high
        ${after ? sql`and (rank, start_at, job_id) > (${after[0]}, ${after[1]}, ${after[2]})` : empty}
      order by rank, start_at, job_id limit ${limit}
    ) page
    limit ${limit}`;
}

/** How many match in each skill, on each of `dayStarts`: day 0 is before the first of them. */
export const countBySkillAndDay = (db, search, dayStarts) =>
  db.rows(sql`
    select own.skill_id, width_bucket(o.start_at, ${dayStarts}::timestamptz[]) as day, count(*) as jobs
    from ${matches(search)} group by 1, 2`);

const TALLY = sql`count(*) as jobs, min(o.offered_rate) as lowest_rate, max(o.offered_rate) as highest_rate`;

export const tallyBeyond = (db, search, nearerKm) =>
  db.row(
    sql`select ${TALLY} from ${matches(search)} where ${dotWith(search)} < (select min_dot(${nearerKm}))`,
  );

export const tallyBySkill = (db, search) =>
  db.rows(sql`select own.skill_id, ${TALLY} from ${matches(search)} group by 1 order by 1`);

export const tallyByStartMinute = (db, search) =>
  db.rows(sql`select o.start_minute, ${TALLY} from ${matches(search)} group by 1`);

export const workersMatching = ({ skillId, lat, lng, startMinute }) => sql`
  select t.worker_id
  from unnest(reach_classes()) class (km), search_windows(${lat}, ${lng}, class.km) area,
    lateral (
      select worker_id from alert_targets
      where skill_id = ${skillId} and reach = class.km and band = area.band and lng between area.west and area.east
        and ${dotWith({ lat, lng })} >= min_dot
        and free_minutes @> ${startMinute}::int
      offset 0
    ) t`;
