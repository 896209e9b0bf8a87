import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pointAt } from '../../rules/geo.js';
import { hasStrayed, routeProgress } from '../../rules/routeProgress.js';
import { estimatedTravelMinutes, leaveBy, TRAVEL_MODES } from '../../rules/travel.js';

const START = { lat: 12.9352, lng: 77.6245 };
const CORNER = pointAt(START, 0.6, 0);
const END = pointAt(CORNER, 0.4, 90);
const ROUTE = {
  askedFrom: pointAt(START, 0.1, 180),
  points: [START, CORNER, END],
  steps: ['depart', 'right', 'arrive'].map((turn, pointIndex) => ({ turn, pointIndex })),
  meters: 1000,
  seconds: 800,
};

test('estimated travel allows for streets, and is never no time at all', () => {
  assert.deepEqual(
    TRAVEL_MODES.map((mode) => estimatedTravelMinutes(4, mode)),
    [65, 24, 14],
  );
  assert.equal(estimatedTravelMinutes(0, 'scooter'), 1);
});

test('"leave by" keeps five minutes spare, and is a round time', () => {
  assert.equal(leaveBy({ startAt: '2027-01-07T10:00+05:30' }, 17 * 60), Date.parse('2027-01-07T09:35+05:30'));
});

test('distance and time fall along a route, and the next turn moves on', () => {
  function progressAt(position) {
    const { meters, seconds, nextTurn } = routeProgress(ROUTE, position);
    return [meters, seconds, nextTurn.turn, nextTurn.inMeters];
  }
  assert.deepEqual(progressAt(START), [1000, 800, 'right', 600]);
  assert.deepEqual(progressAt(pointAt(START, 0.5, 0)), [500, 400, 'right', 100]);
  assert.deepEqual(progressAt(pointAt(CORNER, 0.1, 90)), [300, 240, 'arrive', 300]);
  assert.deepEqual(progressAt(END), [0, 0, 'arrive', 0]);
});

test('a worker has strayed from 60 m off the route, but not where they asked for it', () => {
  const beside = (km) => pointAt(pointAt(START, 0.3, 0), km, 270);
  assert.deepEqual(
    [beside(0.055), beside(0.065), ROUTE.askedFrom].map((position) => hasStrayed(ROUTE, position)),
    [false, true, false],
  );
});
