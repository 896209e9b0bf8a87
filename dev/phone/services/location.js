import { createListeners } from '../../../src/utils/listeners.js';
import { phone } from '../phoneState.js';
import { askFor } from './permissions.js';

const FIX_EVERY_MS = 3000;
const ACCURACY_METERS = { granted: 8, approximate: 2000 };

function readFix() {
  const { position, mocked, gpsSignal, locationPermission } = phone.get();
  const accuracy = ACCURACY_METERS[locationPermission];
  if (!accuracy || !gpsSignal) return null;
  return { lat: position.lat, lng: position.lng, accuracy, mocked, at: Date.now() };
}

export function createLocation() {
  const listeners = createListeners();

  function emitFix() {
    const fix = phone.get().tracking && readFix();
    if (fix) listeners.emit(fix);
  }

  let seen = phone.get();
  phone.subscribe(() => {
    const before = seen;
    seen = phone.get();
    if (seen.position !== before.position || seen.tracking !== before.tracking) emitFix();
  });
  setInterval(emitFix, FIX_EVERY_MS);

  return {
    permission: async () => phone.get().locationPermission,
    requestPermission: () => askFor('locationPermission'),
    backgroundPermission: async () => phone.get().backgroundPermission,
    requestBackgroundPermission: () => askFor('backgroundPermission'),
    async currentFix() {
      const fix = readFix();
      if (!fix) throw new Error('The phone could not find its location');
      return fix;
    },
    async startTracking() {
      if (!ACCURACY_METERS[phone.get().locationPermission]) throw new Error('Location is not allowed');
      phone.set({ tracking: true });
    },
    stopTracking: async () => phone.set({ tracking: false }),
    onFix: listeners.add,
  };
}
