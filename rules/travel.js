const KM_PER_HOUR = { walk: 4.8, cycle: 13, scooter: 22 };
// Streets are longer than the straight line.
const DETOUR = 1.3;

export const TRAVEL_MODES = Object.keys(KM_PER_HOUR);

/** Travel time for a straight-line distance, where no route is known. */
export const estimatedTravelSeconds = (km, mode) => Math.round(((km * DETOUR) / KM_PER_HOUR[mode]) * 3600);

export const estimatedTravelMinutes = (km, mode) =>
  Math.max(1, Math.round(estimatedTravelSeconds(km, mode) / 60));
