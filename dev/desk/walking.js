import { bearingBetween, kmBetween, pointAt } from '../../rules/geo.js';
import { phone } from '../phone/phoneState.js';

const STRIDES = 24;
const STRIDE_MS = 400;

let walk;

export function standAt(position) {
  clearInterval(walk);
  phone.set({ position });
}

/** Carries the phone along a route in about ten seconds, however long it is. */
export function walkAlong([start, ...ahead]) {
  standAt(start);
  const strideKm =
    ahead.reduce((km, point, index) => km + kmBetween(ahead[index - 1] ?? start, point), 0) / STRIDES;
  let position = start;
  walk = setInterval(() => {
    let kmLeft = strideKm;
    while (ahead.length > 0 && kmBetween(position, ahead[0]) <= kmLeft) {
      kmLeft -= kmBetween(position, ahead[0]);
      position = ahead.shift();
    }
    if (ahead.length === 0) return standAt(position);
    position = pointAt(position, kmLeft, bearingBetween(position, ahead[0]));
    phone.set({ position });
  }, STRIDE_MS);
}
