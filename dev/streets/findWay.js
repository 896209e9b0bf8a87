import {
  RANKS,
  farCornerOf,
  gridPositionOf,
  isStreet,
  openGroundAt,
  placeOf,
  rankOf,
  stretchesIn,
} from './streetPlan.js';

// In blocks. Bigger roads and fewer turns make directions that are easy to follow.
const TURN_COST = 1.5;
const costOf = (stretch) => (rankOf(stretch) === RANKS.lane ? 1.2 : 1);
// A little over 1, so that a long search heads for its goal and doesn't try every equal way.
const EAGERNESS = 1.1;

const nameOf = ({ column, row, runs }) => `${column},${row},${runs}`;

function footOn(stretch, place) {
  const [start, end] = [stretch, farCornerOf(stretch)].map(placeOf);
  const [east, north] = [end.x - start.x, end.y - start.y];
  const projected = ((place.x - start.x) * east + (place.y - start.y) * north) / (east ** 2 + north ** 2);
  const share = Math.min(1, Math.max(0, projected));
  const foot = { x: start.x + east * share, y: start.y + north * share };
  return { stretch, share, place: foot, gap: Math.hypot(foot.x - place.x, foot.y - place.y) };
}

/** The nearest spot on a street: `{ stretch, share, place, gap }`. */
export function kerbNear(place) {
  const { column, row } = gridPositionOf(place);
  const reach = (openGroundAt({ column, row })?.blocks ?? 0) + 2;
  return stretchesIn({ west: column - reach, east: column + reach, south: row - reach, north: row + reach })
    .map((stretch) => footOn(stretch, place))
    .reduce((nearest, kerb) => (kerb.gap < nearest.gap ? kerb : nearest));
}

// A move is a stretch taken in one direction: forward is north or east.
const cornerAfter = ({ stretch, forward }) => (forward ? farCornerOf(stretch) : stretch);
const shareBefore = (kerb, { forward }) => (forward ? kerb.share : 1 - kerb.share);

function movesAfter(move) {
  const { column, row } = cornerAfter(move);
  return [
    { stretch: { column, row, runs: 'north' }, forward: true },
    { stretch: { column, row, runs: 'east' }, forward: true },
    { stretch: { column, row: row - 1, runs: 'north' }, forward: false },
    { stretch: { column: column - 1, row, runs: 'east' }, forward: false },
  ].filter(({ stretch }) => nameOf(stretch) !== nameOf(move.stretch) && isStreet(stretch));
}

function retrace(last) {
  const way = [];
  for (let move = last; move; move = move.previous) {
    way.unshift({ stretch: move.stretch, end: placeOf(cornerAfter(move)) });
  }
  return way;
}

/** The stretches from one kerb to another, each with the place where it is left. An A* search. */
export function findWay(start, goal) {
  const goalPosition = farCornerOf(goal.stretch, goal.share);
  const isGoal = (move) => nameOf(move.stretch) === nameOf(goal.stretch);
  const tried = new Set();
  const waiting = [];

  function offer(move, cost, previous) {
    const { column, row } = cornerAfter(move);
    const blocksLeft = Math.abs(column - goalPosition.column) + Math.abs(row - goalPosition.row);
    const outlook = cost + (isGoal(move) ? 0 : blocksLeft * EAGERNESS);
    const place = waiting.findLastIndex((other) => other.outlook >= outlook) + 1;
    waiting.splice(place, 0, { ...move, cost, outlook, previous });
  }

  for (const forward of [true, false]) {
    offer({ stretch: start.stretch, forward }, 1 - shareBefore(start, { forward }));
  }

  while (!isGoal(waiting.at(-1))) {
    const move = waiting.pop();
    const key = `${nameOf(move.stretch)},${move.forward}`;
    if (tried.has(key)) continue;
    tried.add(key);
    for (const next of movesAfter(move)) {
      const length = isGoal(next) ? shareBefore(goal, next) : 1;
      const turn = next.stretch.runs === move.stretch.runs ? 0 : TURN_COST;
      offer(next, move.cost + turn + length * costOf(next.stretch), move);
    }
  }

  return [...retrace(waiting.at(-1).previous), { stretch: goal.stretch, end: goal.place }];
}
