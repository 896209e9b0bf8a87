import { bearingBetween, kmBetween, metersBetween } from '../../rules/geo.js';
import { instructionFor } from './directions.js';
import { findWay, kerbNear } from './findWay.js';
import { fromPlane, toPlane } from './plane.js';

const METERS_PER_SECOND = { walk: 1.35, cycle: 3.7, scooter: 6.2 };
// A real engine also refuses a route past its limit.
const LONGEST_KM = 100;
const SAME_SPOT_METERS = 0.5;
// This close, nobody walks out to the street and back in.
const NEXT_DOOR_METERS = 60;

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const lengthOf = (points) => sum(points.slice(1).map((point, index) => metersBetween(points[index], point)));
const sideOf = (before, after) => ((after - before + 360) % 360 < 180 ? 'right' : 'left');

/** The line from door to door, and each turn on it. */
function trace(from, to) {
  const [start, goal] = [from, to].map((point) => kerbNear(toPlane(point)));
  const isNextDoor = metersBetween(from, to) <= Math.min(start.gap + goal.gap, NEXT_DOOR_METERS);
  const points = isNextDoor ? [from] : [from, fromPlane(start.place)];
  const turns = [
    { turn: 'depart', pointIndex: 0, stretch: start.stretch, bearing: bearingBetween(from, to) },
  ];
  let last = null;

  for (const { stretch, end } of isNextDoor ? [] : findWay(start, goal)) {
    const point = fromPlane(end);
    if (metersBetween(points.at(-1), point) < SAME_SPOT_METERS) continue;
    const leg = { stretch, bearing: bearingBetween(points.at(-1), point) };
    if (!last) Object.assign(turns[0], leg);
    else if (stretch.runs !== last.stretch.runs) {
      turns.push({ turn: sideOf(last.bearing, leg.bearing), pointIndex: points.length - 1, ...leg });
    }
    points.push(point);
    last = leg;
  }

  points.push(to);
  turns.push({ ...turns.at(-1), turn: 'arrive', pointIndex: points.length - 1 });
  return { points, turns };
}

/** Stands in for the routing gateway, along the streets that the browser's map draws. */
export const streetRouting = {
  async route({ from, to, mode, language }) {
    if (!(kmBetween(from, to) <= LONGEST_KM)) throw new Error(`No route within ${LONGEST_KM} km`);
    const { points, turns } = trace(...[from, to].map(({ lat, lng }) => ({ lat, lng })));

    const steps = turns.map((step, index) => {
      const { turn, pointIndex } = step;
      const endIndex = turns[index + 1]?.pointIndex ?? pointIndex;
      const meters = Math.round(lengthOf(points.slice(pointIndex, endIndex + 1)));
      const seconds = Math.round(meters / METERS_PER_SECOND[mode]);
      return { instruction: instructionFor(step, language), turn, pointIndex, meters, seconds };
    });

    return {
      points,
      steps,
      meters: sum(steps.map((step) => step.meters)),
      seconds: sum(steps.map((step) => step.seconds)),
    };
  },
};
