import polyline from '@mapbox/polyline';

/** A reply in Valhalla's shape. Each manoeuvre is `[type, instruction, pointIndex, km, seconds]`. */
export function valhallaTrip(points, manoeuvres) {
  const maneuvers = manoeuvres.map(([type, instruction, pointIndex, length, time]) => ({
    type,
    instruction,
    begin_shape_index: pointIndex,
    length,
    time,
  }));
  const total = (field) => maneuvers.reduce((sum, step) => sum + step[field], 0);
  const summary = { length: total('length'), time: total('time') };
  const legs = [{ maneuvers, summary, shape: polyline.encode(points, 6) }];
  return { trip: { legs, summary, status: 0, units: 'kilometers' } };
}
