import { AppState } from 'react-native';

/**
 * Keeps something native as it was last asked for. `apply(wanted)` runs one call at a time, and again
 * whenever the app comes to the front, which is the only time Android lets a service start.
 */
export function createStandingOrder(apply) {
  let wanted = null;
  let queue = Promise.resolve();

  function run() {
    const applied = queue.then(() => apply(wanted));
    // Whoever called `set` hears of a failure. The queue goes on, and the next resume tries again.
    queue = applied.catch(() => {});
    return applied;
  }

  function renew() {
    if (wanted) run();
    return queue;
  }

  AppState.addEventListener('change', (state) => state === 'active' && renew());

  return {
    renew,
    set(next) {
      wanted = next;
      return run();
    },
  };
}
