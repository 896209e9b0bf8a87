import { focusManager } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS, SECOND_MS, startOfIndianDay } from '../../rules/indianTime.js';
import { minutesWorked } from '../../rules/pay.js';
import { useRuntime } from '../context/runtime.js';

function useClockReading(stepMs, read) {
  const { clock } = useRuntime();
  const subscribe = useCallback(
    (onChange) => {
      let timer;
      function tick() {
        clearTimeout(timer);
        // The foreground service keeps timers running with the screen off, where a tick only costs battery.
        if (focusManager.isFocused()) timer = setTimeout(tick, stepMs - (clock.now() % stepMs));
        onChange();
      }
      tick();
      const stops = [clock.subscribe(tick), focusManager.subscribe(tick)];
      return () => {
        clearTimeout(timer);
        for (const stop of stops) stop();
      };
    },
    [clock, stepMs],
  );
  return useSyncExternalStore(subscribe, () => read(clock.now()));
}

/** The server's time, rounded down to `stepMs`. The component redraws once a step. */
export const useNow = (stepMs = MINUTE_MS) =>
  useClockReading(stepMs, (now) => Math.floor(now / stepMs) * stepMs);

/** Whole minutes on a running job's clock. The component redraws as each one passes. */
export const useMinutesWorked = (job) =>
  useClockReading(SECOND_MS, (now) => minutesWorked(job.actualStart, now));

/** The start of the Indian day, for what needs to redraw only at midnight. */
export const useToday = () => useClockReading(MINUTE_MS, (now) => startOfIndianDay(now).getTime());
