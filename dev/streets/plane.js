import { EARTH_RADIUS_KM } from '../../rules/geo.js';

// Streets are laid out on a Mercator plane, where circles stay round. A unit is a metre at the equator.
const RADIUS = EARTH_RADIUS_KM * 1000;
const RADIANS = Math.PI / 180;

export const toPlane = ({ lat, lng }) => ({
  x: RADIUS * lng * RADIANS,
  y: RADIUS * Math.asinh(Math.tan(lat * RADIANS)),
});

export const fromPlane = ({ x, y }) => ({
  lat: Math.atan(Math.sinh(y / RADIUS)) / RADIANS,
  lng: x / RADIUS / RADIANS,
});
