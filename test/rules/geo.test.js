import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  approximatePin,
  bearingBetween,
  kmBetween,
  metersBetween,
  pointAt,
  roundedKm,
} from '../../rules/geo.js';

const between = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map((millionths) => millionths / 1e6);
const inIndia = fc.record({ lat: between(8, 35), lng: between(68, 97) });

test('a degree of latitude is 111.2 km, and a degree of longitude shrinks to the north', () => {
  assert.equal(roundedKm({ lat: 12, lng: 77 }, { lat: 13, lng: 77 }), 111.2);
  assert.equal(roundedKm({ lat: 60, lng: 77 }, { lat: 60, lng: 78 }), 55.6);
});

test('a point placed at a distance and bearing is found there', () => {
  fc.assert(
    fc.property(inIndia, between(1, 25), between(1, 359), (from, km, bearing) => {
      const to = pointAt(from, km, bearing);
      return Math.abs(kmBetween(from, to) - km) < 1e-6 && Math.abs(bearingBetween(from, to) - bearing) < 1e-6;
    }),
    { seed: 8, numRuns: 500 },
  );
});

test('a pin lies on the 0.002° grid, within 160 m of its job', () => {
  assert.deepEqual(approximatePin({ lat: 12.9352, lng: 77.6245 }), { lat: 12.936, lng: 77.624 });
  fc.assert(
    fc.property(inIndia, (job) => {
      const pin = approximatePin(job);
      for (const angle of [pin.lat, pin.lng]) assert.match(angle.toFixed(9), /[02468]000000$/);
      assert.ok(metersBetween(job, pin) < 160);
    }),
    { seed: 9, numRuns: 500 },
  );
});
