import { marginAround, viewCorners } from '../../../src/services/map/viewCorners.js';
import { toPlane } from '../../streets/plane.js';

// A camera shows the plane's point `{ x, y }` at the screen's `anchor`, with `scale` px to a unit.
const SCALE = { min: 0.002, max: 2.5 };

const withinScale = (scale) => Math.min(SCALE.max, Math.max(SCALE.min, scale));

/** The middle of the part of the map that no overlay covers. */
export const anchorOf = (size, { top = 0, bottom = 0 }) => ({
  left: size.width / 2,
  top: (size.height + top - bottom) / 2,
});

export function fitView(view, size, { top = 0, bottom = 0 }) {
  const { southWest, northEast, center } = viewCorners(view);
  const [low, high, middle] = [southWest, northEast, center].map(toPlane);
  const margin = marginAround(view);
  const scale = withinScale(
    Math.min(
      (size.width - margin.left - margin.right) / (high.x - low.x),
      (size.height - top - bottom - margin.top - margin.bottom) / (high.y - low.y),
    ),
  );
  return { x: middle.x, y: middle.y + (margin.top - margin.bottom) / 2 / scale, scale };
}

export const toScreen = ({ x, y, scale, anchor }, place) => ({
  left: anchor.left + (place.x - x) * scale,
  top: anchor.top - (place.y - y) * scale,
});

export const fromScreen = ({ x, y, scale, anchor }, { left, top }) => ({
  x: x + (left - anchor.left) / scale,
  y: y - (top - anchor.top) / scale,
});

export const panned = (camera, right, down) => ({
  ...camera,
  x: camera.x - right / camera.scale,
  y: camera.y + down / camera.scale,
});

// Zooming keeps the centre still, so it never moves a place that is being picked.
export const zoomed = (camera, factor) => ({ ...camera, scale: withinScale(camera.scale * factor) });
