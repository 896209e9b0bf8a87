import { useSyncExternalStore } from 'react';

const CLOCK = new Intl.DateTimeFormat('en-IN', { timeStyle: 'short', timeZone: 'Asia/Kolkata' });

function everySecond(listener) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** The time on the phone's own clock, which the desk's moves of the server's clock leave alone. */
export const usePhoneTime = () => useSyncExternalStore(everySecond, () => CLOCK.format(Date.now()));
