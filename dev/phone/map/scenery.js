import {
  BLOCK_SIZE,
  RANKS,
  chance,
  cornersIn,
  farCornerOf,
  gridPositionOf,
  openGroundAt,
  placeOf,
  rankOf,
  stretchesIn,
} from '../../streets/streetPlan.js';
import { fromScreen, toScreen } from './camera.js';

// Streets that would lie closer together than this, in px, are left out.
const CLOSEST_STREETS = 11;
const OUTLINE_POINTS = 40;

function visibleArea(camera, { width, height }, margin) {
  const positions = [0, width / 2, width].flatMap((left) =>
    [0, height / 2, height].map((top) => gridPositionOf(fromScreen(camera, { left, top }))),
  );
  const columns = positions.map((position) => position.column);
  const rows = positions.map((position) => position.row);
  return {
    west: Math.min(...columns) - margin,
    east: Math.max(...columns) + margin,
    south: Math.min(...rows) - margin,
    north: Math.max(...rows) + margin,
  };
}

/** An SVG path through places on the plane. */
export const pathThrough = (camera, places) =>
  places
    .map((place) => toScreen(camera, place))
    .map(({ left, top }, index) => `${index ? 'L' : 'M'}${left.toFixed(1)} ${top.toFixed(1)}`)
    .join('');

// How far an outline lies from the middle of its square, where 1 touches a side.
const REACH = {
  park: (angle) => 0.86 / Math.max(Math.abs(Math.cos(angle)), Math.abs(Math.sin(angle))),
  lake: (angle, twist) => 0.79 + 0.1 * Math.sin(2 * angle + twist) + 0.07 * Math.sin(3 * (angle + twist)),
};

function outlineOf({ kind, column, row, blocks }) {
  const twist = chance(column, row) * 2 * Math.PI;
  return Array.from({ length: OUTLINE_POINTS }, (_, index) => {
    const angle = (index / OUTLINE_POINTS) * 2 * Math.PI;
    const reach = REACH[kind](angle, twist);
    return placeOf({
      column: column + (blocks / 2) * (1 + reach * Math.cos(angle)),
      row: row + (blocks / 2) * (1 + reach * Math.sin(angle)),
    });
  });
}

/** What the camera sees, as SVG paths: parks, lakes, and streets from the smallest rank up. */
export function sceneryFor(camera, size) {
  const gapBetween = (rank) => rank * BLOCK_SIZE * camera.scale;
  const ranks = Object.values(RANKS).filter((rank) => gapBetween(rank) >= CLOSEST_STREETS);
  const [step] = ranks;
  const area = visibleArea(camera, size, step);

  const grounds = new Map();
  for (const corner of cornersIn(area, step)) {
    const ground = openGroundAt(corner);
    if (ground?.blocks >= step) grounds.set(`${ground.column},${ground.row}`, ground);
  }
  const groundPath = (kind) =>
    [...grounds.values()]
      .filter((ground) => ground.kind === kind)
      .map((ground) => `${pathThrough(camera, outlineOf(ground))}Z`)
      .join('');

  const stretches = stretchesIn(area, step);
  const streets = ranks.map((rank) => ({
    rank,
    // Drawn wider than life from afar, as on any map.
    width: Math.min(0.62 * Math.sqrt(gapBetween(rank)) - 0.9, (11 + rank ** 0.55) * camera.scale ** 0.3),
    path: stretches
      .filter((stretch) => rankOf(stretch) === rank)
      .map((stretch) => pathThrough(camera, [stretch, farCornerOf(stretch, step)].map(placeOf)))
      .join(''),
  }));

  return { parks: groundPath('park'), lakes: groundPath('lake'), streets };
}
