import { pointAt } from '../../../rules/geo.js';

const SMALLEST_SPAN_KM = 0.3;

/** Room left around a fitted view, in px. A lone point stays dead centre; outer pins need headroom. */
export const marginAround = ({ points }) =>
  points.length > 1
    ? { top: 52, right: 24, bottom: 24, left: 24 }
    : { top: 12, right: 12, bottom: 12, left: 12 };

function cornersOf(points) {
  const lats = points.map((point) => point.lat);
  const lngs = points.map((point) => point.lng);
  const southWest = { lat: Math.min(...lats), lng: Math.min(...lngs) };
  const northEast = { lat: Math.max(...lats), lng: Math.max(...lngs) };
  const center = { lat: (southWest.lat + northEast.lat) / 2, lng: (southWest.lng + northEast.lng) / 2 };
  return { southWest, northEast, center };
}

/** The box that holds a view's points and is at least `minSpanKm` each way. */
export function viewCorners({ points, minSpanKm = SMALLEST_SPAN_KM }) {
  const { center } = cornersOf(points);
  return cornersOf([
    ...points,
    ...[0, 90, 180, 270].map((bearing) => pointAt(center, minSpanKm / 2, bearing)),
  ]);
}
