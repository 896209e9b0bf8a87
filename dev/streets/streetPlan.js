// An endless town, the same on every run: a bent grid in which columns run north and rows run east.
// A stretch `{ column, row, runs }` is the piece of street from one corner to the next one north or east.

export const BLOCK_SIZE = 110;

/** Every 4th street is a main road, every 16th an avenue, every 64th a highway. */
export const RANKS = { lane: 1, main: 4, avenue: 16, highway: 64 };
const RANK_STEP = 4;

// Largest first. Each is a square of `blocks` a side, which no street enters.
const OPEN_GROUND = [
  { blocks: 16, lake: 0.012, park: 0.014 },
  { blocks: 8, lake: 0.016, park: 0.014 },
  { blocks: 4, lake: 0.01, park: 0.022 },
  { blocks: 1, lake: 0, park: 0.04 },
];

// Their slopes add up to well under 1, so streets never fold over each other.
const BENDS = [
  { blocks: 13, slope: 0.05 },
  { blocks: 47, slope: 0.08 },
  { blocks: 173, slope: 0.09 },
  { blocks: 613, slope: 0.1 },
];

const SEED = 7;

/** A repeatable number from 0 up to 1 for some whole numbers. */
export function chance(...keys) {
  let hash = SEED;
  for (const key of keys) {
    hash = Math.imul(hash ^ key, 0x9e3779b1);
    hash = Math.imul(hash ^ (hash >>> 15), 0x85ebca6b);
    hash ^= hash >>> 13;
  }
  return (hash >>> 0) / 2 ** 32;
}

const bend = (along, across, phase) =>
  BENDS.reduce((sum, { blocks, slope }) => {
    const radius = blocks / (2 * Math.PI);
    return sum + slope * radius * Math.sin((along + 0.7 * across) / radius + phase * blocks);
  }, 0);

// Makes some blocks wider than others.
const stagger = (index) => 0.13 * Math.sin(index * 2.1);

/** Where a grid position lies on the plane. It need not be a whole corner. */
export const placeOf = ({ column, row }) => ({
  x: (column + stagger(column) + bend(row, column, 1)) * BLOCK_SIZE,
  y: (row + stagger(row) + bend(column, -row, 2)) * BLOCK_SIZE,
});

/** The reverse of `placeOf`, found by stepping closer. */
export function gridPositionOf({ x, y }) {
  const position = { column: x / BLOCK_SIZE, row: y / BLOCK_SIZE };
  for (let step = 0; step < 24; step += 1) {
    const place = placeOf(position);
    position.column += (x - place.x) / BLOCK_SIZE;
    position.row += (y - place.y) / BLOCK_SIZE;
  }
  return position;
}

export const streetNumberOf = ({ column, row, runs }) => (runs === 'north' ? column : row);

// Between bigger roads, the streets of one direction all go through, so every corner can be reached.
// Those of the other direction often drop a rank, which for a lane means that houses stand there.
function dropsRank({ column, row, runs }, rank) {
  const square = (blocks) => [blocks, Math.floor(column / blocks), Math.floor(row / blocks)];
  const through = chance(0, ...square(rank * RANK_STEP)) < 0.5 ? 'north' : 'east';
  return rank < RANKS.highway && runs !== through && chance(-1, ...square(rank)) < 0.55;
}

export function rankOf(stretch) {
  const rank = Object.values(RANKS).findLast((every) => streetNumberOf(stretch) % every === 0);
  return dropsRank(stretch, rank) ? rank / RANK_STEP : rank;
}

export const farCornerOf = ({ column, row, runs }, blocks = 1) =>
  runs === 'north' ? { column, row: row + blocks } : { column: column + blocks, row };

/** The park or lake `{ kind, column, row, blocks }` at a grid position, or null where houses stand. */
export function openGroundAt(position) {
  for (const { blocks, lake, park } of OPEN_GROUND) {
    const column = Math.floor(position.column / blocks) * blocks;
    const row = Math.floor(position.row / blocks) * blocks;
    const draw = chance(blocks, column, row);
    if (draw < lake + park) return { kind: draw < lake ? 'lake' : 'park', column, row, blocks };
  }
  return null;
}

export function isStreet(stretch) {
  const ground = openGroundAt(stretch);
  if (ground && streetNumberOf(stretch) % ground.blocks !== 0) return false;
  return rankOf(stretch) >= RANKS.lane;
}

/** The corners of a grid area `{ west, east, south, north }`, one in every `step` each way. */
export function* cornersIn({ west, east, south, north }, step = 1) {
  for (let column = Math.floor(west / step) * step; column <= east; column += step) {
    for (let row = Math.floor(south / step) * step; row <= north; row += step) yield { column, row };
  }
}

/** The stretches of street that set out from those corners. */
export const stretchesIn = (area, step = 1) =>
  [...cornersIn(area, step)]
    .flatMap((corner) => ['north', 'east'].map((runs) => ({ ...corner, runs })))
    .filter(isStreet);
